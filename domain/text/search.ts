/** Lower case, no accents, single spaces: the form in which text is indexed and queried. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** The alphanumeric words of `text`, normalized: "GELAT.Royal" gives "gelat" and "royal". */
export function tokenizeText(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The indexed text of a record, from its searchable fields. */
export function buildSearchText(fields: (string | null)[]): string {
  return tokenizeText(fields.join(' ')).join(' ');
}
