import {hasOnlyDots} from './drawing';

const buildStroke = (...xs) => xs.map(x => ({x, y: 100}));

test.each([
  ['a single tap', [buildStroke(50)]],
  ['a tap with jitter', [buildStroke(50, 53, 48, 54, 49, 53, 47, 52)]],
  ['taps far apart', [buildStroke(20), buildStroke(300)]],
])('%s counts as dots', (_name, strokes) => {
  expect(hasOnlyDots({strokes})).toBe(true);
});

test('small initials with full stops do not count as dots', () => {
  const strokes = [
    buildStroke(50, 60, 70),
    buildStroke(75),
    buildStroke(80, 100),
    buildStroke(105),
  ];

  expect(hasOnlyDots({strokes})).toBe(false);
});
