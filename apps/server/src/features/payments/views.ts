import { type Bill, type DisputeAction, disputeAction } from '@repair/contract/payments';
import { sql } from 'kysely';

import type { Context } from '#platform/context';
import { found } from '#platform/errors';
import { maskContacts } from '#platform/masking/mask-contacts';

import { findBill, latestPayment } from './rows';
import type { PaymentRow } from './tables';

const paymentView = (row: PaymentRow): Bill['payment'] => ({
  id: row.id,
  status: row.status,
  paidAt: row.paid_at?.toISOString() ?? null,
  refundAskedAt: row.refund_asked_at?.toISOString() ?? null,
  refundedAt: row.refunded_at?.toISOString() ?? null,
});

export const latestDispute = ({ db }: Context, requestId: string) =>
  db
    .selectFrom('support_items')
    .select(['note', 'closed_at'])
    .where('subject_id', '=', requestId)
    .where('kind', '=', 'dispute')
    .orderBy(sql`closed_at desc nulls first`)
    .limit(1)
    .executeTakeFirst();

/** Oldest first. */
export const disputeActions = ({ db }: Context, requestId: string) =>
  db
    .selectFrom('support_actions')
    .innerJoin('users', 'users.id', 'agent_id')
    .select(['action', 'reason', 'at', 'display_name'])
    .$narrowType<{ action: DisputeAction }>()
    .where('subject_id', '=', requestId)
    .where('action', '=', sql<string>`any(${disputeAction.options})`)
    .orderBy('support_actions.id')
    .execute();

const findParties = ({ db }: Context, requestId: string) =>
  db
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requester_id')
    .leftJoin('technicians', 'user_id', 'technician_id')
    .select(['status', 'category', 'requests.created_at', 'requester_id', 'technician_id'])
    .select(['display_name', 'business_name'])
    .where('requests.id', '=', requestId)
    .executeTakeFirst();

/** For the request's two sides. Support, whose access is checked elsewhere, passes no reader. */
export async function billView(
  context: Context,
  requestId: string,
  readerId: string | null,
): Promise<Bill> {
  const row = await findParties(context, requestId);
  const mayRead = readerId === null || [row?.requester_id, row?.technician_id].includes(readerId);
  const request = found(mayRead ? row : undefined);
  const bill = await findBill(context, requestId);
  const payment = await latestPayment(context, requestId);
  const dispute = await latestDispute(context, requestId);
  const answer = dispute?.closed_at && (await disputeActions(context, requestId)).at(-1)?.reason;
  return {
    requestId,
    status: request.status,
    category: request.category,
    createdAt: request.created_at.toISOString(),
    requesterId: request.requester_id,
    requesterName: maskContacts(request.display_name),
    businessName: request.business_name && maskContacts(request.business_name),
    amount: bill
      ? { lines: bill.lines, totalMinor: bill.amount_minor, currency: bill.currency }
      : null,
    payment: payment ? paymentView(payment) : null,
    disputed: dispute?.closed_at === null,
    supportAnswer: answer ? maskContacts(answer) : null,
    paymentsAvailable: context.providers.payments !== undefined,
  };
}
