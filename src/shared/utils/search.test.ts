import {searchMatcher} from './search';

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
