import { paymentErrors } from '@repair/contract/payments';

import { lockRequestAs } from '#features/dispatch/rows';
import { openSupportItem } from '#features/support-items/items';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { spend } from '#platform/limits';
import { maskContacts } from '#platform/masking/mask-contacts';
import { transact } from '#platform/work';

import { announceBill } from './announce';
import { BILLING_BUDGET, findBill, latestPayment } from './rows';

export const questionAmount = (context: Context, id: string, requesterId: string, reason: string) =>
  transact(context, async (work) => {
    const request = await lockRequestAs(work, id, 'requester_id', requesterId);
    if (!(await findBill(work, id))) throw new Refusal(paymentErrors.no_amount);
    if ((await latestPayment(work, id))?.refund_asked_at) {
      throw new Refusal(paymentErrors.already_refunded);
    }
    await spend(work, BILLING_BUDGET, requesterId);
    const opened = await openSupportItem(work, {
      kind: 'dispute',
      subjectId: id,
      userId: requesterId,
      category: request.category,
      note: maskContacts(reason),
    });
    if (!opened) throw new Refusal(paymentErrors.already_disputed);
    announceBill(work, request, { technician: 'questioned' });
  });
