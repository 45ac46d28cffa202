import {createSearchIndex, searchMatcher} from './search';

const TEXTS = ['MS-014', null, 'Tromsø harbour (north)', 'José Nguyễn', 'Łukasz', '佐藤'];

test.each([
  '',
  '  ',
  ' ms-014 ',
  'HARBOUR   ms',
  'tromso',
  'jose nguyen',
  'JOSÉ',
  'lukasz',
  '佐',
  '(north',
])('finds "%s"', query => {
  expect(searchMatcher(query)(...TEXTS)).toBe(true);
});

test.each(['harbour south', 'null', '.*'])('does not find "%s"', query => {
  expect(searchMatcher(query)(...TEXTS)).toBe(false);
});

describe('createSearchIndex', () => {
  const names = ['Łukasz Nowak', 'Amira Haddad'];

  test('ignores letter case, accents, word order and stray spaces', () => {
    const searchNames = createSearchIndex(names, name => [name]);
    expect(searchNames(' NOWAK  lukasz ')).toEqual(['Łukasz Nowak']);
  });

  test('reads the texts of each item once for any number of queries', () => {
    const getTexts = jest.fn(name => [name]);
    const searchNames = createSearchIndex(names, getTexts);
    ['a', 'am', 'ami'].forEach(query => searchNames(query));
    expect(getTexts).toHaveBeenCalledTimes(names.length);
  });
});
