import {preventBreaksInFacts, sortByLabel} from './text';

test.each([
  ['Petrol card · 14 Oct 2026', 'Petrol card_· 14_Oct_2026'],
  ['22–27 Dec 2026', '22–27_Dec_2026'],
  ['28 Dec 2026 – 1 Jan 2027', '28_Dec_2026 – 1_Jan_2027'],
  ['1 open since 7 Jan', '1 open since 7_Jan'],
  ['Berth 7 Dredging', 'Berth 7 Dredging'],
])('preventBreaksInFacts turns %s into %s, where _ is a no-break space', (text, expected) => {
  expect(preventBreaksInFacts(text).replaceAll('\u00a0', '_')).toBe(expected);
});

test('sortByLabel orders accented and lower-case labels alphabetically', () => {
  const options = ['Zara', 'Łukasz', 'de Vries', 'Émile', 'Amira'].map(label => ({label}));
  const labels = sortByLabel(options).map(({label}) => label);
  expect(labels).toEqual(['Amira', 'de Vries', 'Émile', 'Łukasz', 'Zara']);
});
