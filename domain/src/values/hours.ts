import type {ProblemCode} from '../problems';
import {plainDigits, type Reading} from './typed';

export const toHundredths = (hours: number) => Math.round(hours * 100);

/** Adds as integers, so that 7.1 and 8.2 make exactly 15.3. */
export function sumHours(items: readonly {hours: number}[]): number {
  return items.reduce((total, {hours}) => total + toHundredths(hours), 0) / 100;
}

export function hoursProblem(hours: number): ProblemCode | undefined {
  if (hours < 0 || hours > 24) {
    return 'hours_range';
  }
  return toHundredths(hours) / 100 === hours ? undefined : 'hours_decimals';
}

const UNIT = / ?(h|hrs?|hours?)$/;
const CLOCK = /^(\d+) ?[:h] ?(\d+) ?(?:m|min)?$/;
const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads `7.5`, `7,5`, `7:30`, `7h30` and `7.5 h` alike. */
export function readHours(typed: string): Reading {
  const text = plainDigits(typed).toLowerCase().replace(UNIT, '');
  const [, whole, minutes] = CLOCK.exec(text) ?? [];
  if (minutes && (minutes.length !== 2 || Number(minutes) > 59)) {
    return {ok: false, problem: 'hours_minutes'};
  }
  if (!minutes && !DECIMAL.test(text)) {
    return {ok: false, problem: text ? 'hours_unreadable' : 'required'};
  }
  const value = minutes
    ? toHundredths(Number(whole) + Number(minutes) / 60) / 100
    : Number(text.replace(',', '.'));
  const problem = hoursProblem(value);
  return problem ? {ok: false, problem} : {ok: true, value: Math.abs(value)};
}
