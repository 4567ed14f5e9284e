import { sortBy, uniqBy } from 'es-toolkit';
import { tokenizeText } from '@persiana/domain/text/search';

const GROUP_SEPARATOR = '\n';

export interface Searchable {
  /** Starts with a space, so that `includes(' word')` matches the start of any word. */
  searchText: string;
}

function listWordPrefixes(query: string): string[] {
  return tokenizeText(query).map((word) => ` ${word}`);
}

/** Matches a record that has a word starting with each word of `query`, in any order. */
export function createWordMatcher(query: string) {
  const prefixes = listWordPrefixes(query);
  return ({ searchText }: Searchable) => prefixes.every((prefix) => searchText.includes(prefix));
}

/**
 * Returns a search that narrows `groups` to their matching records. Their text is joined into one
 * string, because `indexOf` skips through it many times faster than a loop over the records.
 */
export function createGroupSearch<Item extends Searchable>(groups: readonly Item[][]) {
  const groupsByOffset = new Map<number, Item[]>();
  let text = '';
  for (const group of groups) {
    groupsByOffset.set(text.length, group);
    text += GROUP_SEPARATOR + group.map((item) => item.searchText).join('');
  }

  function findMatches(substrings: string[], isMatch: (item: Item) => boolean, limit: number) {
    const matches: { offset: number; items: Item[] }[] = [];
    let offset = 0;
    while (offset !== -1 && matches.length < limit) {
      const positions = substrings.map((substring) => text.indexOf(substring, offset));
      if (positions.includes(-1)) break;
      // No group before the one with the farthest position can have every substring.
      const candidateOffset = text.lastIndexOf(GROUP_SEPARATOR, Math.max(...positions));
      if (candidateOffset > offset) {
        offset = candidateOffset;
        continue;
      }
      const items = groupsByOffset.get(offset)?.filter(isMatch) ?? [];
      if (items.length > 0) matches.push({ offset, items });
      offset = text.indexOf(GROUP_SEPARATOR, offset + 1);
    }
    return matches;
  }

  /** Groups whose text starts with one of the words come first. */
  return function searchGroups(query: string, limit: number): Item[][] {
    const prefixes = listWordPrefixes(query);
    const isMatch = createWordMatcher(query);
    const matches = prefixes.length > 0 ? findMatches(prefixes, isMatch, limit) : [];
    if (matches.length === 0) return [];
    const leadingMatches = prefixes.flatMap((prefix) =>
      findMatches([GROUP_SEPARATOR + prefix, ...prefixes], isMatch, limit),
    );
    return uniqBy([...sortBy(leadingMatches, ['offset']), ...matches], (match) => match.offset)
      .slice(0, limit)
      .map((match) => match.items);
  };
}
