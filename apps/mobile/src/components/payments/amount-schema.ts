import { MAX_AMOUNT_MINOR } from '@repair/contract/fields';
import { amountToText, type MoneyStyle, typedAmount } from '@repair/contract/money';
import { type BillLine, billLine, isWithinLimit, lineLabel } from '@repair/contract/payments';
import { z } from 'zod';

import { formatMoney } from '@/lib/format';

export const EMPTY_LINE = { label: '', amountMinor: '' };

const typedLine = (money: MoneyStyle) =>
  z
    .object({ label: lineLabel, amountMinor: typedAmount(money) })
    .refine(({ amountMinor }) => amountMinor !== 0, {
      path: ['amountMinor'],
      params: { key: 'payments:form.zero' },
    })
    .transform((line) => (line.label || line.amountMinor ? line : null))
    .pipe(billLine.nullable());

/** The contract's rules, for amounts typed as text. A line left empty is dropped. */
export const amountSchema = (money: MoneyStyle) =>
  z.object({
    lines: z
      .array(typedLine(money))
      .transform((lines) => lines.filter((line) => line !== null))
      .refine((lines) => lines.length > 0, { params: { key: 'payments:form.no_lines' } })
      .refine(isWithinLimit, {
        params: {
          key: 'payments:form.total_too_big',
          limit: formatMoney(MAX_AMOUNT_MINOR, money.currency),
        },
      }),
  });

export const linesAsTyped = (lines: BillLine[] | undefined, money: MoneyStyle) =>
  lines?.map(({ label, amountMinor }) => ({
    label,
    amountMinor: amountToText(amountMinor, money),
  })) ?? [EMPTY_LINE];
