import {amountProblem, decimalsOf} from './money';
import {plainDigits, type Reading} from './typed';

/** The value if `decimalMark` starts the decimals and the other mark, or spaces, group thousands. */
function valueWith(decimalMark: '.' | ',', text: string): number | undefined {
  const [whole = '', decimals = '', ...rest] = text.split(decimalMark);
  // Groups of two allow for lakhs, as in 1,00,000.
  const isWhole = /^(\d*|[1-9]\d{0,2}([., ]\d{2,3})*[., ]\d{3})$/.test(whole);
  if (!isWhole || !/^\d*$/.test(decimals) || rest.length > 0 || !(whole || decimals)) {
    return undefined;
  }
  return Number(`${whole.replace(/\D/g, '')}.${decimals}`);
}

/** What `1,250` or `1.250` means: a lone mark before three digits can be either kind. */
function readLoneMark(text: string, currency?: string): number | number[] {
  const thousands = Number(text.replace(/\D/g, ''));
  const fraction = thousands / 1000;
  const decimals = decimalsOf(currency);
  const isPoint = text.includes('.');
  if (decimals >= 3 && isPoint) {
    return fraction;
  }
  if (decimals === 0 || (!isPoint && amountProblem(fraction, currency))) {
    return thousands;
  }
  const readings = [fraction, thousands].filter(value => !amountProblem(value, currency));
  return readings.length > 0 ? readings : fraction;
}

/** Reads an amount in either convention, and never guesses between two. */
export function readAmount(typed: string, currency?: string): Reading {
  const text = plainDigits(typed)
    .toUpperCase()
    .replace(currency ?? '', '')
    .replace(/^[$€£¥₹]|[$€£¥₹]$/, '')
    .replace(/['’]/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
  if (!text || text.startsWith('-')) {
    return {ok: false, problem: text ? 'amount_range' : 'required'};
  }
  const withPoint = valueWith('.', text);
  const withComma = valueWith(',', text);
  const isUnclear = withPoint !== undefined && withComma !== undefined && withPoint !== withComma;
  const value = isUnclear ? readLoneMark(text, currency) : (withPoint ?? withComma);
  if (value === undefined) {
    return {ok: false, problem: 'amount_unreadable'};
  }
  if (Array.isArray(value)) {
    return {ok: false, problem: 'amount_ambiguous', readings: value};
  }
  const problem = amountProblem(value, currency);
  return problem ? {ok: false, problem} : {ok: true, value};
}
