import type {Block} from './block';
import {Page, Type} from './metrics';

/** A block of up to this many lines moves to the next page whole. */
const NEVER_CUT = 6;
/** A cut leaves at least this many lines on either side. */
export const FEWEST_LINES = 2;
/** Keeping more than this together would leave too large a hole on the page before. */
const MOST_KEPT = Page.height * 0.6;

const heightOf = (block: Block, lines = block.lineCount) => block.frame + lines * Type.body.leading;

const headerBetween = (above: Block | undefined, block: Block) =>
  block.header?.table === above?.header?.table ? undefined : block.header;

/** The height of the blocks that must share a page with the end of this one. */
function keptAfter(blocks: readonly Block[], index: number): number {
  let height = 0;
  for (let at = index; height <= MOST_KEPT; at++) {
    const [block, next] = [blocks[at], blocks[at + 1]];
    if (!block?.keepWithNext || !next) {
      return height;
    }
    height += (headerBetween(block, next)?.height ?? 0) + heightOf(next);
  }
  return 0;
}

/** Deals the blocks onto pages of the given heights, and returns each page's markup. */
export function paginate(blocks: readonly Block[], roomOn: (page: number) => number): string[] {
  const pages: string[] = [];
  let html = '';
  let room = roomOn(0);
  let above: Block | undefined;

  const place = (block: Block, from: number, to: number) => {
    const header = headerBetween(above, block);
    html += (header?.html ?? '') + block.draw(from, to);
    room -= (header?.height ?? 0) + heightOf(block, to - from);
    above = block;
  };

  const turnPage = () => {
    pages.push(html);
    html = '';
    room = roomOn(pages.length);
    above = undefined;
  };

  blocks.forEach((block, index) => {
    const kept = keptAfter(blocks, index);
    const linesThatFit = (reserved: number) => {
      const taken = (headerBetween(above, block)?.height ?? 0) + block.frame + reserved;
      return Math.floor((room - taken) / Type.body.leading);
    };
    let from = 0;
    while (linesThatFit(kept) < block.lineCount - from) {
      const lines = Math.min(linesThatFit(0), block.lineCount - from - FEWEST_LINES);
      if (block.lineCount > NEVER_CUT && lines >= FEWEST_LINES) {
        place(block, from, from + lines);
        from += lines;
      } else if (!above) {
        // Another empty page would have no more room than this one.
        break;
      }
      turnPage();
    }
    place(block, from, block.lineCount);
  });
  return [...pages, html];
}
