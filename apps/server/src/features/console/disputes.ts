import {
  type Dispute,
  type DisputeAction,
  disputeRoutes,
  paymentErrors,
} from '@repair/contract/payments';

import { lockRequest } from '#features/dispatch/rows';
import type { RequestRow } from '#features/dispatch/tables';
import { announceBill } from '#features/payments/announce';
import { paymentProvider } from '#features/payments/ask-provider';
import { followPayment } from '#features/payments/follow-payments';
import { latestPayment, nextCheck, updatePayment } from '#features/payments/rows';
import { billView, disputeActions, latestDispute } from '#features/payments/views';
import { recordSupportAction } from '#features/support-items/actions';
import { closeSupportItems } from '#features/support-items/items';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import type { Feature } from '#platform/registry';
import { transact, type Work } from '#platform/work';

interface Decision {
  action: DisputeAction;
  agentId: string;
  subjectId: string;
  reason: string;
}

/** Support sees the bills of questioned requests only. */
async function readDispute(context: Context, requestId: string): Promise<Dispute> {
  const { note } = found(await latestDispute(context, requestId));
  const actions = await disputeActions(context, requestId);
  return {
    bill: await billView(context, requestId, null),
    reason: note,
    actions: actions.map(({ action, display_name, reason, at }) => ({
      action,
      agentName: display_name,
      reason: reason ?? '',
      at: at.toISOString(),
    })),
  };
}

const decide = <Result>(
  context: Context,
  decision: Decision,
  act: (work: Work, request: RequestRow, isOpen: boolean) => Promise<Result>,
) =>
  transact(context, async (work) => {
    const request = found(await lockRequest(work, decision.subjectId));
    const dispute = found(await latestDispute(work, request.id));
    const result = await act(work, request, dispute.closed_at === null);
    await closeSupportItems(work, request.id, ['dispute']);
    await recordSupportAction(work, decision);
    return result;
  });

async function closeWithoutRefund(work: Work, request: RequestRow, isOpen: boolean) {
  if (!isOpen) throw new Refusal(paymentErrors.dispute_closed);
  announceBill(work, request, { requester: 'answered', technician: 'answered' });
}

/** Written down before the provider is asked, so that a sweep finishes it whatever happens. */
async function orderRefund(work: Work, request: RequestRow) {
  const payment = await latestPayment(work, request.id);
  if (payment?.refund_asked_at) throw new Refusal(paymentErrors.already_refunded);
  if (payment?.status !== 'paid') throw new Refusal(paymentErrors.not_paid);
  paymentProvider(work);
  announceBill(work, request);
  return updatePayment(work, payment.id, {
    refund_asked_at: work.now,
    check_at: nextCheck(work.now),
  });
}

export const disputes: Feature = ({ context, route }) => {
  route(disputeRoutes.get, ({ params }) => readDispute(context, params.id));

  route(disputeRoutes.close, async ({ caller, params: { id }, body: { reason } }) => {
    const decision = { agentId: caller.id, subjectId: id, reason };
    await decide(context, { ...decision, action: 'close_dispute' }, closeWithoutRefund);
    return readDispute(context, id);
  });

  route(disputeRoutes.refund, async ({ caller, params: { id }, body: { reason } }) => {
    const decision = { agentId: caller.id, subjectId: id, reason };
    const payment = await decide(context, { ...decision, action: 'refund' }, orderRefund);
    await followPayment(context, payment);
    return readDispute(context, id);
  });
};
