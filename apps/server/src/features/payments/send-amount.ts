import { isDeepStrictEqual } from 'node:util';

import {
  type BillLine,
  isBillable,
  isLive,
  paymentErrors,
  totalOf,
} from '@repair/contract/payments';

import { lockRequestAs, updateRequest } from '#features/dispatch/rows';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { spend } from '#platform/limits';
import { maskContacts } from '#platform/masking/mask-contacts';
import { transact } from '#platform/work';

import { announceBill } from './announce';
import { BILLING_BUDGET, findBill, latestPayment } from './rows';

export function sendAmount(context: Context, id: string, technicianId: string, typed: BillLine[]) {
  const lines = typed.map((line) => ({ ...line, label: maskContacts(line.label) }));
  return transact(context, async (work) => {
    const request = await lockRequestAs(work, id, 'technician_id', technicianId);
    if (request.status === 'paid') throw new Refusal(paymentErrors.already_paid);
    if (!isBillable(request.status)) throw new Refusal(paymentErrors.not_billable);
    const earlier = await findBill(work, id);
    if (isDeepStrictEqual(earlier?.lines, lines)) return;
    if (isLive((await latestPayment(work, id))?.status)) {
      throw new Refusal(paymentErrors.amount_frozen);
    }
    await spend(work, BILLING_BUDGET, technicianId);

    const bill = {
      lines: JSON.stringify(lines),
      amount_minor: totalOf(lines),
      currency: work.settings.currency,
    };
    await work.db
      .insertInto('bills')
      .values({ request_id: id, ...bill })
      .onConflict((conflict) => conflict.column('request_id').doUpdateSet(bill))
      .execute();
    await updateRequest(work, request, { billed_at: work.now });
    work.publish(technicianId, { type: 'refresh', topic: 'work' });
    announceBill(work, request, { requester: earlier ? 'amount_changed' : 'amount_sent' });
  });
}
