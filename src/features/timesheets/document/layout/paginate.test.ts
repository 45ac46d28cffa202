import fc from 'fast-check';
import {Type} from './metrics';
import {paginate} from './paginate';

const LINE = Type.body.leading;
const header = {table: 'entries', height: LINE, html: 'H'};

/** Draws one letter for each line, so a page's length is its height. */
const block = (letter, lineCount, more = {}) => ({
  lineCount,
  frame: 0,
  draw: (from, to) => letter.repeat(to - from),
  ...more,
});

const onPagesOf = (lines, blocks) => paginate(blocks, () => lines * LINE);

test('moves a short block to the next page whole', () => {
  expect(onPagesOf(8, [block('a', 5), block('b', 4)])).toEqual(['aaaaa', 'bbbb']);
});

test('cuts a long block, leaving no line alone on either side', () => {
  expect(onPagesOf(8, [block('a', 2), block('b', 7)])).toEqual(['aabbbbb', 'bb']);
  expect(onPagesOf(7, [block('a', 6), block('b', 7)])).toEqual(['aaaaaa', 'bbbbbbb']);
});

test('repeats a header on each page and never leaves it alone at the foot', () => {
  const blocks = [block('a', 4), block('b', 1, {header}), block('c', 7, {header})];

  expect(onPagesOf(5, blocks)).toEqual(['aaaa', 'Hbccc', 'Hcccc']);
});

test('carries the end of a block over to stay with the next', () => {
  const closing = [block('t', 1, {keepWithNext: true}), block('s', 3)];

  expect(onPagesOf(9, [block('a', 8, {keepWithNext: true}), ...closing])).toEqual([
    'aaaaaa',
    'aatsss',
  ]);
});

test('gives a block that fits nowhere a page of its own', () => {
  expect(onPagesOf(3, [block('a', 1), block('b', 5), block('c', 1)])).toEqual(['a', 'bbbbb', 'c']);
});

test('prints every line once, in order, on pages that are neither empty nor overfull', () => {
  const shape = fc.record({
    lineCount: fc.integer({min: 1, max: 40}),
    header: fc.constantFrom(header, undefined),
    keepWithNext: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(shape, {minLength: 1}), fc.integer({min: 7, max: 50}), (shapes, room) => {
      const blocks = shapes.map((one, index) => block(String(index % 10), one.lineCount, one));
      const pages = onPagesOf(room, blocks);

      expect(pages.join('').replace(/H/g, '')).toBe(
        blocks.map(one => one.draw(0, one.lineCount)).join(''),
      );
      expect(pages.filter(page => !page || page.length > room)).toEqual([]);
    }),
    {seed: 1},
  );
});
