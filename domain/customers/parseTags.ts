import { compact, uniq } from 'es-toolkit';

/** "Mayorista, barrio norte" gives "mayorista" and "barrio norte". */
export function parseTags(text: string): string[] {
  return uniq(compact(text.split(/[,;]/).map((tag) => tag.trim().toLowerCase())));
}
