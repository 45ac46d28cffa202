import type {TextStyle} from './metrics';

// Advance widths in hundredths of an em. No font can be measured before printing, so these are
// estimates: close for Latin in Helvetica, Arial and Roboto, and generous for other scripts.

/** Each width holds from its UTF-16 code unit up to the next. */
const BY_RANGE: [from: number, width: number][] = [
  [0x0000, 56], // Small letters and digits
  [0x00c0, 74], // Accented capitals
  [0x00df, 62], // Other Latin
  [0x0300, 0], // Combining accents
  [0x0370, 76], // Greek capitals
  [0x03ac, 60],
  [0x0400, 76], // Cyrillic capitals
  [0x0430, 60], // Small Cyrillic, Armenian, Hebrew
  [0x0600, 52], // Arabic
  [0x0900, 62], // Devanagari
  [0x093a, 14], // Its vowel signs
  [0x0958, 80], // Other Indic scripts
  [0x0e00, 56], // Thai, Lao
  [0x0f00, 100],
  [0x1e00, 62], // Vietnamese, Greek with accents
  [0x2000, 56], // Dashes and quotation marks
  [0x2026, 100], // Symbols, Chinese, Japanese, Korean
  [0xd800, 68], // Each half of an emoji
  [0xe000, 100],
];

const BY_CHARACTER: [characters: string, width: number][] = [
  ['\u200b\u200c\u200d\u200e\u200f\ufe0f', 0],
  ["ijl'’‘", 24],
  [' !,.:;I[]|', 28],
  ['ftr()-"`{}', 33],
  ['/\\*°', 41],
  ['cksvxyzJ', 51],
  ['FLTZ#+<=>~', 61],
  ['ABEKPSVXY&', 67],
  ['CDHNRUw', 73],
  ['GOQ', 78],
  ['mM%', 88],
  ['W@—ÆŒæœЖШЩЮ', 100],
  ['\ufdfd', 1100], // A whole Arabic phrase in one character
];

const WIDTHS = new Uint16Array(0x10000);
BY_RANGE.forEach(([from, width], index) => WIDTHS.fill(width, from, BY_RANGE[index + 1]?.[0]));
for (const [characters, width] of BY_CHARACTER) {
  for (const character of characters) {
    WIDTHS[character.charCodeAt(0)] = width;
  }
}

const BOLD_WIDENING = 1.08;

/** About how wide the text prints on one line, in CSS pixels. */
export function measure(text: string, {size, bold}: TextStyle): number {
  let hundredths = 0;
  for (let index = 0; index < text.length; index++) {
    hundredths += WIDTHS[text.charCodeAt(index)] ?? 0;
  }
  return (hundredths / 100) * size * (bold ? BOLD_WIDENING : 1);
}
