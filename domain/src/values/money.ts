import {data as iso4217} from 'currency-codes';
import {Limits} from '../limits';
import type {ProblemCode} from '../problems';

interface Money {
  amount: number;
  currency: string;
}

export const CURRENCIES = iso4217.map(({code, currency}) => ({code, name: currency}));

const decimalsByCode = new Map(iso4217.map(({code, digits}) => [code, digits]));

export const isCurrency = (code: string) => decimalsByCode.has(code);

/** A card limit has no currency, and takes two. */
export const decimalsOf = (currency = '') => decimalsByCode.get(currency) ?? 2;

const unitsIn = (currency?: string) => 10 ** decimalsOf(currency);

export function amountProblem(amount: number, currency?: string): ProblemCode | undefined {
  if (!(amount > 0 && amount <= Limits.amount)) {
    return 'amount_range';
  }
  const units = unitsIn(currency);
  if (Math.round(amount * units) / units === amount) {
    return undefined;
  }
  return units === 1 ? 'amount_whole' : 'amount_decimals';
}

/** Exact totals, added in minor units, in the order of their codes. */
export function totalsByCurrency(items: readonly Money[]): Money[] {
  const minorUnits = new Map<string, number>();
  for (const {amount, currency} of items) {
    const sum = minorUnits.get(currency) ?? 0;
    minorUnits.set(currency, sum + Math.round(amount * unitsIn(currency)));
  }
  return [...minorUnits]
    .map(([currency, sum]) => ({currency, amount: sum / unitsIn(currency)}))
    .sort((a, b) => (a.currency < b.currency ? -1 : 1));
}

/** `1,284.50`, with the currency's own decimals. `readAmount` reads it back unchanged. */
export function formatAmount(amount: number, currency?: string): string {
  return amount
    .toFixed(decimalsOf(currency))
    .replace(/^\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export const formatMoney = ({amount, currency}: Money) =>
  `${currency} ${formatAmount(amount, currency)}`;
