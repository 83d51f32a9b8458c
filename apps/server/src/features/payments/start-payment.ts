import { isLive, paymentErrors, paymentRoutes } from '@repair/contract/payments';
import { fillPath } from '@repair/contract/route';

import { lockRequest, lockRequestAs } from '#features/dispatch/rows';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { spend } from '#platform/limits';
import { transact, type Work } from '#platform/work';

import { announceBill } from './announce';
import { askProvider, paymentProvider } from './ask-provider';
import { abandonIfPageless } from './follow-payments';
import {
  BILLING_BUDGET,
  findBill,
  findPayment,
  latestPayment,
  nextCheck,
  updatePayment,
} from './rows';
import type { PaymentRow } from './tables';

interface Order {
  requestId: string;
  payerId: string;
  expectedMinor?: number;
}

/** The live payment, or a new one. Either way the amount is frozen from here. */
async function reservePayment(work: Work, { requestId, payerId, expectedMinor }: Order) {
  const request = await lockRequestAs(work, requestId, 'requester_id', payerId);
  if (request.status === 'paid') throw new Refusal(paymentErrors.already_paid);
  if (request.status !== 'completed') throw new Refusal(paymentErrors.not_completed);
  const bill = await findBill(work, requestId);
  if (!bill) throw new Refusal(paymentErrors.no_amount);
  if (expectedMinor !== undefined && expectedMinor !== bill.amount_minor) {
    throw new Refusal(paymentErrors.amount_changed);
  }
  paymentProvider(work);
  const latest = await latestPayment(work, requestId);
  if (latest && isLive(latest.status)) return latest;

  await spend(work, BILLING_BUDGET, payerId);
  announceBill(work, request);
  return work.db
    .insertInto('payments')
    .values({
      ...bill,
      lines: JSON.stringify(bill.lines),
      status: 'open',
      attempt: (latest?.attempt ?? 0) + 1,
      created_at: work.now,
      check_at: nextCheck(work.now),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Only the first page stored is ever shown, so two taps at once cannot pay twice. */
async function withPage(context: Context, payment: PaymentRow) {
  const { id, request_id: requestId, currency } = payment;
  const page = await askProvider(context, () =>
    paymentProvider(context).createPayment(requestId, payment.amount_minor, {
      id,
      currency,
      returnUrl: context.publicUrl() + fillPath(paymentRoutes.returnPage, { id }),
      callbackUrl: context.publicUrl() + fillPath(paymentRoutes.callback, { id }),
    }),
  );
  if (!page) {
    await abandonIfPageless(context, payment);
    return found(await findPayment(context, id));
  }
  return transact(context, async (work) => {
    await lockRequest(work, requestId);
    const current = found(await findPayment(work, id));
    if (current.provider_id || !isLive(current.status)) return current;
    return updatePayment(work, id, { provider_id: page.providerId, page_url: page.url });
  });
}

export async function startPayment(context: Context, order: Order) {
  const reserved = await transact(context, (work) => reservePayment(work, order));
  const { id, page_url: page } = reserved.page_url ? reserved : await withPage(context, reserved);
  if (!page) throw new Refusal(paymentErrors.provider_unreachable);
  return page.startsWith('/')
    ? { id, url: context.publicUrl() + page, path: page }
    : { id, url: page };
}
