import fc from 'fast-check';
import {paragraphs} from './markup';
import {Type} from './metrics';
import {wrap, wrapName} from './wrap';

const linesOf = (text, width) => wrap(text, width, Type.body).map(line => line.text);

test('breaks between words, and inside one only when it is wider than the column', () => {
  expect(linesOf('Patch test and gyro calibration', 100)).toEqual([
    'Patch test and ',
    'gyro calibration',
  ]);
  expect(linesOf('a WWWWWWWWWW', 100)).toEqual(['a ', 'WWWWWWW', 'WWW']);
});

test('keeps blank lines, whichever line ending was typed', () => {
  expect(linesOf('one\r\n\ntwo\rthree', 100)).toEqual(['one', '', 'two', 'three']);
  expect(linesOf('', 100)).toEqual([]);
});

test('puts a name with line breaks on one line', () => {
  expect(wrapName('Chen\nWei', 100, Type.body).map(line => line.text)).toEqual(['Chen Wei']);
});

test.each(['👩🏽‍🔧', '🇳🇴', 'क्षे', 'e\u0301', '𠮷'])('never cuts through %s', cluster => {
  expect(linesOf(cluster.repeat(3), 1)).toEqual([cluster, cluster, cluster]);
});

test('a part of an Arabic paragraph that starts with a Latin word still reads from the right', () => {
  const lines = wrap('12 تم مسح multibeam\nDone', 70, Type.body);

  expect(paragraphs(lines.slice(1))).toBe('<p dir="rtl">multibeam</p><p dir="ltr">Done</p>');
});

test('loses no character of any text', () => {
  const texts = fc.array(fc.string({unit: 'grapheme'})).map(words => words.join(' '));
  fc.assert(
    fc.property(texts, fc.integer({min: 1, max: 700}), (text, width) => {
      expect(linesOf(text, width).join('')).toBe(text);
    }),
    {seed: 1},
  );
});
