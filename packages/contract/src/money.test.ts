import fc from 'fast-check';
import { expect, test } from 'vitest';

import { amountToText, minorDigits, parseAmount, typedAmount } from './money';

const dollars = { currency: 'USD', locale: 'en-US' };
const euros = { currency: 'EUR', locale: 'de-DE' };
const yen = { currency: 'JPY', locale: 'ja-JP' };
const dinars = { currency: 'KWD', locale: 'en-KW' };
const rupees = { currency: 'INR', locale: 'en-IN' };

test.each([
  ['150', dollars, 15000],
  [' $ 150. ', dollars, 15000],
  ['150.5', dollars, 15050],
  ['150,50', dollars, 15050],
  ['.99', dollars, 99],
  ['19.99 usd', dollars, 1999],
  ['US$1,200', dollars, 120000],
  ['1,200.00', dollars, 120000],
  ['1.200,00', dollars, 120000],
  ["1'200.10", dollars, 120010],
  ['１５０', dollars, 15000],
  ['1.200', euros, 120000],
  ['1 200,5 €', euros, 120050],
  ['¥1.200', yen, 1200],
  ['1.250', dinars, 1250],
  ['₹1,20,000', rupees, 12000000],
])('reads %j', (typed, style, minor) => {
  expect(parseAmount(typed, style)).toEqual({ minor });
});

test.each([
  ['1.200', dollars, 'ambiguous'],
  ['1,200', euros, 'ambiguous'],
  ['12.3456', dollars, 'too_precise'],
  ['0.125', dollars, 'too_precise'],
  ['150.50', yen, 'too_precise'],
  ['€150', dollars, 'other_currency'],
  ['150 CAD', dollars, 'other_currency'],
  ['-5', dollars, 'unreadable'],
  ['1e3', dollars, 'unreadable'],
  ['2k', dollars, 'unreadable'],
  ['100-150', dollars, 'unreadable'],
  ['150 50', dollars, 'unreadable'],
  ['1,2,3', dollars, 'unreadable'],
  ['1.200.50', dollars, 'unreadable'],
  ['$', dollars, 'unreadable'],
])('refuses %j', (typed, style, problem) => {
  expect(parseAmount(typed, style)).toEqual({ problem });
});

test('reads back any amount, as a field or a receipt shows it', () => {
  const styles = fc.constantFrom(dollars, euros, yen, dinars, rupees);
  const property = fc.property(fc.nat(2_000_000), styles, (minor, style) => {
    const { currency, locale } = style;
    const receipt = new Intl.NumberFormat(locale, { style: 'currency', currency });
    expect(parseAmount(amountToText(minor, style), style)).toEqual({ minor });
    const shown = receipt.format(minor / 10 ** minorDigits(currency));
    expect(parseAmount(shown, style)).toEqual({ minor });
  });
  fc.assert(property, { seed: 1 });
});

test('a field is null when empty, and names the limit when over it', () => {
  const field = typedAmount(dollars);
  expect(field.parse(' ')).toBeNull();
  expect(field.parse('20,000')).toBe(2_000_000);
  expect(field.safeParse('20000.01').error.issues[0].params).toMatchObject({
    key: 'amount.too_big',
    limit: '$20,000.00',
  });
});
