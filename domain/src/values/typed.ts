import type {ProblemCode} from '../problems';

/** A number as someone typed it. When it is ambiguous, `readings` holds what it could mean. */
export type Reading =
  {ok: true; value: number} | {ok: false; problem: ProblemCode; readings?: number[]};

/** Turns what Arabic, Persian and East Asian keypads type into ASCII, and trims it. */
export function plainDigits(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, wide => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\s\u066c]+/g, ' ')
    .replace(/\u2212/g, '-')
    .trim();
}
