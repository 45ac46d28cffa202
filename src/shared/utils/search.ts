import deburr from 'lodash/deburr';
import once from 'lodash/once';

// Decomposing frees any accent from its letter; `deburr` also knows ø, ł and ß, which have none.
const fold = (text: string) => deburr(text.normalize('NFKD')).toLowerCase();

/** Makes a test for whether every word of the query occurs somewhere in a record's texts. */
export function searchMatcher(query: string) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return (...texts: (string | null | undefined)[]): boolean => {
    if (words.length === 0) {
      return true;
    }
    const content = fold(texts.join(' '));
    return words.every(word => content.includes(word));
  };
}

/**
 * Returns a function that searches `items` as `searchMatcher` does. It normalises their texts once,
 * at the first non-blank query, instead of on every keystroke.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => (string | undefined)[],
) {
  const getEntries = once(() =>
    items.map(item => ({item, content: fold(getTexts(item).join(' '))})),
  );

  return function searchItems(query: string): readonly Item[] {
    if (query.trim() === '') {
      return items;
    }
    const words = fold(query).split(/\s+/);
    return getEntries()
      .filter(({content}) => words.every(word => content.includes(word)))
      .map(({item}) => item);
  };
}
