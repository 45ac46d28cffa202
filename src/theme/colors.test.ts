import {Palettes} from './colors';

const TONES = ['action', 'neutral', 'info', 'waiting', 'done', 'refused'];

const PAIRS = [
  ...['text', 'secondary', ...TONES].flatMap(ink =>
    ['page', 'card', 'pressed'].map(ground => [ink, ground]),
  ),
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ['secondary', 'neutralTint'],
  ['onAction', 'action'],
  ['onAction', 'refused'],
  ['onHeader', 'header'],
  ['onHeader', 'stage'],
  ['onHeaderSecondary', 'header'],
  ['onInverse', 'inverse'],
  ['ink', 'paper'],
];

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.entries(Palettes))('%s text keeps a contrast of 4.5', (_name, colors) => {
  expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});
