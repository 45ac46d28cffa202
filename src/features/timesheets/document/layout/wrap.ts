import {measure} from './measure';
import type {TextStyle} from './metrics';

export interface Line {
  text: string;
  /** Its paragraph's, so that a part carried to the next page still reads the same way. */
  direction: 'ltr' | 'rtl';
  endsParagraph: boolean;
}

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const WORD_OR_GAP = /[^ ]+| +/g;
const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** A flag, or a character with its marks and whatever a joiner or a virama ties to it. */
const CLUSTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\u094d?\u200d.|\u094d.|\p{M}|[\u{1f3fb}-\u{1f3ff}])*/gu;

function breakParagraph(paragraph: string, width: number, style: TextStyle): string[] {
  if (measure(paragraph, style) <= width) {
    return [paragraph];
  }
  const lines: string[] = [];
  let line = '';
  let used = 0;
  const add = (piece: string, advance: number, startsLine: boolean) => {
    if (startsLine && line) {
      lines.push(line);
      line = '';
      used = 0;
    }
    line += piece;
    used += advance;
  };

  for (const word of paragraph.match(WORD_OR_GAP) ?? []) {
    const advance = measure(word, style);
    if (word[0] === ' ') {
      add(word, advance, false);
    } else if (advance <= width) {
      add(word, advance, used + advance > width);
    } else {
      word.match(CLUSTER)?.forEach((cluster, index) => {
        const step = measure(cluster, style);
        add(cluster, step, index === 0 || used + step > width);
      });
    }
  }
  return [...lines, line];
}

/** The lines that the text is expected to take: they give its height and where it may be cut. */
export function wrap(text: string, width: number, style: TextStyle): Line[] {
  return (text ? text.split(LINE_BREAK) : []).flatMap(paragraph => {
    const direction = RIGHT_TO_LEFT.test(LETTER.exec(paragraph)?.[0] ?? '') ? 'rtl' : 'ltr';
    return breakParagraph(paragraph, width, style).map((line, index, lines) => ({
      text: line,
      direction,
      endsParagraph: index === lines.length - 1,
    }));
  });
}

/** A name is one paragraph, whatever was pasted into it. */
export const wrapName = (name: string, width: number, style: TextStyle) =>
  wrap(name.split(LINE_BREAK).join(' '), width, style);
