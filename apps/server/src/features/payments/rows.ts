import { addSeconds } from '#platform/clock';
import type { Context } from '#platform/context';
import type { Budget } from '#platform/limits';
import type { Work } from '#platform/work';

import type { PaymentChanges } from './tables';

/** Shared by new amounts, payment attempts and disputes, each of which notifies or calls out. */
export const BILLING_BUDGET: Budget = { name: 'billing', limit: 60, windowSeconds: 600 };

const CHECK_EVERY_SECONDS = 30;

export const nextCheck = (now: Date) => addSeconds(now, CHECK_EVERY_SECONDS);

export const findBill = ({ db }: Context, requestId: string) =>
  db.selectFrom('bills').selectAll().where('request_id', '=', requestId).executeTakeFirst();

export const findPayment = ({ db }: Context, id: string) =>
  db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst();

/** Every attempt before the latest has failed or expired. */
export const latestPayment = ({ db }: Context, requestId: string) =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('request_id', '=', requestId)
    .orderBy('attempt', 'desc')
    .limit(1)
    .executeTakeFirst();

/** The payment's request must be locked. */
export const updatePayment = ({ db }: Work, id: string, changes: PaymentChanges) =>
  db
    .updateTable('payments')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
