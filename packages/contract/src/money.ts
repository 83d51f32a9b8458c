import { z } from 'zod';

import { MAX_AMOUNT_MINOR } from './fields';

export interface MoneyStyle {
  currency: string;
  /** Of the person typing. It decides only whether "1,200" and "1.200" mean thousands. */
  locale: string;
}

type AmountProblem = 'unreadable' | 'other_currency' | 'ambiguous' | 'too_precise';
type ParsedAmount = { minor: number; problem?: never } | { minor?: never; problem: AmountProblem };

const LONGEST_AMOUNT = 40;
const SIGNED_NUMBER = /^([^\d.,]*)([\d.,](?:[\d.,\s'’]*[\d.,])?)([^\d]*)$/;
const CURRENCY_SIGN = /\p{Sc}/u;
// Threes, or the Indian twos before a last three, with one kind of mark throughout.
const GROUPED = /^[1-9]\d{0,2}([.,\s'’])(?:\d{2,3}\1)*\d{3}$/;

const currencyFormat = ({ currency, locale }: MoneyStyle) =>
  new Intl.NumberFormat(locale, { style: 'currency', currency });

/** 2 for dollars, 0 for yen. */
export const minorDigits = (currency: string) =>
  currencyFormat({ currency, locale: 'en' }).resolvedOptions().maximumFractionDigits ?? 2;

/** Canadian dollars go by "CAD", "CA$" and "$". */
function namesCurrency(sign: string, style: MoneyStyle) {
  const known = [style.locale, 'en'].flatMap((locale) => {
    const symbol = currencyFormat({ ...style, locale })
      .format(0)
      .replace(/[\d.,\s]/g, '');
    const bare = CURRENCY_SIGN.exec(symbol)?.[0] ?? symbol;
    return [symbol, bare, style.currency.slice(0, 2) + bare];
  });
  return ['', style.currency, ...known].some(
    (name) => name.normalize('NFKC').toUpperCase() === sign,
  );
}

/** Null when the last mark could be either a decimal mark or a thousands mark. */
function splitAtDecimalMark(number: string, style: MoneyStyle) {
  const [, whole = number, mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  if (!mark || !GROUPED.test(number)) return { whole, mark, fraction };

  const digits = minorDigits(style.currency);
  const thousandsMark = /\D/.exec(new Intl.NumberFormat(style.locale).format(1_000_000))?.[0];
  if (digits === 0 || mark === thousandsMark || whole.includes(mark)) {
    return { whole: number, fraction: '' };
  }
  return digits === 3 ? { whole, mark, fraction } : null;
}

const isWholeNumber = ({ whole, mark }: { whole: string; mark?: string }) =>
  /^\d*$/.test(whole) || (GROUPED.test(whole) && !(mark && whole.includes(mark)));

/** Reads an amount as people type it: "150", "$1,250.50", "1 250,5 €", "USD 80". */
export function parseAmount(typed: string, style: MoneyStyle): ParsedAmount {
  const text = typed.trim().normalize('NFKC').toUpperCase();
  const parts = text.length > LONGEST_AMOUNT ? null : SIGNED_NUMBER.exec(text);
  const [, before = '', number = '', after = ''] = parts ?? [];
  if (!/\d/.test(number)) return { problem: 'unreadable' };

  const stranger = [before.trim(), after.trim()].find((sign) => !namesCurrency(sign, style));
  if (stranger) {
    return {
      problem: /^([A-Z]{3}|[A-Z]*\p{Sc})$/u.test(stranger) ? 'other_currency' : 'unreadable',
    };
  }

  const split = splitAtDecimalMark(number, style);
  if (!split) return { problem: 'ambiguous' };
  if (!isWholeNumber(split)) return { problem: 'unreadable' };

  const digits = minorDigits(style.currency);
  if (/[1-9]/.test(split.fraction.slice(digits))) return { problem: 'too_precise' };
  const fraction = split.fraction.slice(0, digits).padEnd(digits, '0');
  return { minor: Number(split.whole.replace(/\D/g, '') + fraction) };
}

/** What to put in a field so that `parseAmount` reads the same amount back. */
export function amountToText(minor: number, { currency, locale }: MoneyStyle) {
  const digits = minorDigits(currency);
  const options = { useGrouping: false, minimumFractionDigits: digits, numberingSystem: 'latn' };
  return new Intl.NumberFormat(locale, options).format(minor / 10 ** digits);
}

/** A form field: typed text in, minor units out, and null when it is left empty. */
export const typedAmount = (style: MoneyStyle) =>
  z.string().transform((typed, context) => {
    if (!typed.trim()) return null;
    const { minor, problem = 'too_big' } = parseAmount(typed, style);
    if (minor !== undefined && minor <= MAX_AMOUNT_MINOR) return minor;
    const params = {
      key: `amount.${problem}`,
      currency: style.currency,
      example: amountToText(1250 * 10 ** minorDigits(style.currency), style),
      limit: currencyFormat(style).format(MAX_AMOUNT_MINOR / 10 ** minorDigits(style.currency)),
    };
    context.issues.push({ code: 'custom', input: typed, params });
    return z.NEVER;
  });
