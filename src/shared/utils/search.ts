import deburr from 'lodash/deburr';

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
