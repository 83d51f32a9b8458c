import { isLive } from '@repair/contract/payments';

import { changeStatus } from '#features/dispatch/change-status';
import { lockRequest } from '#features/dispatch/rows';
import type { RequestRow } from '#features/dispatch/tables';
import { claimDue } from '#platform/claim-due';
import { MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import type { Sweep } from '#platform/deadlines';
import { found } from '#platform/errors';
import { type Budget, spend } from '#platform/limits';
import { transact, type Work } from '#platform/work';
import type { PaymentOutcome } from '#providers/payment-provider';

import { announceBill } from './announce';
import { askProvider, paymentProvider } from './ask-provider';
import { findPayment, nextCheck, updatePayment } from './rows';
import type { PaymentRow } from './tables';

const ASKED_AT_ONCE = 20;
const PROMPT_BUDGET: Budget = { name: 'payment_prompts', limit: 30, windowSeconds: MINUTE };

type Change = (work: Work, request: RequestRow, current: PaymentRow) => Promise<void>;

/** Reads the payment again under its request's lock, since others hear from the provider too. */
const changePayment = (context: Context, payment: PaymentRow, change: Change) =>
  transact(context, async (work) => {
    const request = found(await lockRequest(work, payment.request_id));
    await change(work, request, found(await findPayment(work, payment.id)));
  });

/** Nobody was given a page for it, so it can take no money. */
export const abandonIfPageless = (context: Context, payment: PaymentRow) =>
  changePayment(context, payment, async (work, request, current) => {
    if (current.provider_id || !isLive(current.status)) return;
    await updatePayment(work, current.id, { status: 'failed', check_at: null });
    announceBill(work, request);
  });

const applyOutcome = (context: Context, payment: PaymentRow, status: PaymentOutcome) =>
  changePayment(context, payment, async (work, request, { id, status: before }) => {
    if (!isLive(before) || before === status) return;
    if (isLive(status)) {
      await updatePayment(work, id, { status });
      announceBill(work, request);
    } else if (status === 'paid') {
      await updatePayment(work, id, { status, check_at: null, paid_at: work.now });
      await changeStatus(work, request, 'paid', { actorId: request.requester_id });
      announceBill(work, request, { technician: 'customer_paid' });
    } else {
      await updatePayment(work, id, { status, check_at: null });
      announceBill(work, request, { requester: status });
    }
  });

const applyRefund = (context: Context, payment: PaymentRow) =>
  changePayment(context, payment, async (work, request, { id, status }) => {
    if (status !== 'paid') return;
    await updatePayment(work, id, { status: 'refunded', check_at: null, refunded_at: work.now });
    announceBill(work, request, { requester: 'refunded', technician: 'customer_refunded' });
  });

/** The only way to paid or refunded: the provider's answer to the server's own question. */
export async function followPayment(context: Context, payment: PaymentRow) {
  const { provider_id: providerId, status } = payment;
  if (!providerId) return abandonIfPageless(context, payment);
  const provider = paymentProvider(context);
  if (isLive(status)) {
    const outcome = await askProvider(context, () => provider.getOutcome(providerId));
    if (outcome && outcome !== status) await applyOutcome(context, payment, outcome);
  } else if (status === 'paid' && payment.refund_asked_at) {
    const refunded = await askProvider(context, () => provider.refund(providerId).then(() => true));
    if (refunded) await applyRefund(context, payment);
  }
}

/** Anyone may prompt a check, so nothing that they send is believed. Gives the status after it. */
export async function promptCheck(context: Context, id: string) {
  const payment = found(await findPayment(context, id));
  if (!isLive(payment.status) || !payment.provider_id) return payment.status;
  await spend(context, PROMPT_BUDGET, id);
  await followPayment(context, payment);
  return found(await findPayment(context, id)).status;
}

const claimPayments = (context: Context) =>
  claimDue(context, {
    table: 'payments',
    deadline: 'check_at',
    limit: ASKED_AT_ONCE,
    putOff: nextCheck,
  });

export const followPayments: Sweep = {
  name: 'payments',
  everyMs: 5000,
  async run(context) {
    if (!context.providers.payments) return;
    const report = (err: unknown) => context.log.error({ err }, 'following a payment failed');
    const started = context.clock.now();
    let due: PaymentRow[];
    do {
      due = await claimPayments(context);
      await Promise.all(due.map((payment) => followPayment(context, payment).catch(report)));
      // A slow provider would make the first rows due again, and this turn endless.
    } while (due.length === ASKED_AT_ONCE && context.clock.now() < nextCheck(started));
  },
};
