import {div} from './markup';

export interface Piece {
  height: number;
  html: string;
}

/** A band across the page that may be cut between its lines of body text. */
export interface Block {
  lineCount: number;
  /** The height of everything but those lines, which each part of a cut block has again. */
  frame: number;
  draw(fromLine: number, toLine: number): string;
  /** Drawn when the block is the first of its table on a page. */
  header?: Piece & {table: string};
  keepWithNext?: boolean;
}

/** A row of pieces that is never cut. */
export function sideBySide(className: string, pieces: Piece[], spaceAbove = 0): Block {
  const html = pieces.map(piece => piece.html);
  return {
    lineCount: 0,
    frame: spaceAbove + Math.max(...pieces.map(piece => piece.height)),
    draw: () => div(`row ${className}`, html),
  };
}
