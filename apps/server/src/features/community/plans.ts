import { communityErrors, type Plan, type PlanOverview } from '@repair/contract/community';
import { commonErrors } from '@repair/contract/errors';

import { lockSender } from '#features/alerts/basics';
import { standDown } from '#features/dispatch/duty';
import { readWork } from '#features/dispatch/read-requests';
import { MINUTE } from '#platform/clock';
import type { Caller, Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { type Budget, spend } from '#platform/limits';
import { transact, type Work } from '#platform/work';
import type { Billing, Buyer, Subscription } from '#providers/billing';

import { refreshManager } from './notices';
import { organisationOf, refuseOn, subscriptionView } from './organisations';
import { applySubscription, subscriptionColumns } from './subscriptions';

const STORE_CALLS: Budget = { name: 'store calls', limit: 30, windowSeconds: 10 * MINUTE };

async function hasUnfinishedWork(context: Context, { id, role }: Caller) {
  if (role !== 'technician') return false;
  const { job, unbilled } = await readWork(context, id);
  return job !== null || (unbilled.length > 0 && context.providers.payments !== undefined);
}

export async function readPlan(context: Context, caller: Caller): Promise<PlanOverview> {
  const organisation = await organisationOf(context, caller.id).executeTakeFirst();
  return {
    onSale: context.providers.billing !== undefined,
    unfinishedWork: await hasUnfinishedWork(context, caller),
    subscription: organisation ? await subscriptionView(context, organisation) : null,
  };
}

async function askStore(
  context: Context,
  { userId }: Buyer,
  ask: (billing: Billing) => Promise<Subscription | null>,
) {
  const { billing } = context.providers;
  if (!billing) throw new Refusal(communityErrors.plans_not_sold);
  await spend(context, STORE_CALLS, userId);
  try {
    return await ask(billing);
  } catch (err) {
    context.log.warn({ err }, 'billing failed');
    throw new Refusal(communityErrors.store_unreachable);
  }
}

async function makeManager(work: Work, userId: string) {
  const user = await lockSender(work, userId);
  if (user.deletion_requested_at) throw new Refusal(commonErrors.signed_out);
  if (user.role === 'manager') return;
  await standDown(work, userId);
  await work.db.updateTable('users').set({ role: 'manager' }).where('id', '=', userId).execute();
  work.publish(userId, { type: 'refresh', topic: 'me' });
}

const adopt = (context: Context, userId: string, subscription: Subscription) =>
  transact(context, async (work) => {
    await makeManager(work, userId);
    const held = await organisationOf(work, userId).forNoKeyUpdate().executeTakeFirst();
    // A lapsed subscription neither opens a dashboard nor takes the place of another.
    if (subscription.status !== 'active' && subscription.id !== held?.subscription_id) {
      throw new Refusal(communityErrors.nothing_to_restore);
    }
    if (held) return subscriptionView(work, await applySubscription(work, held, subscription));
    const created = await work.db
      .insertInto('organisations')
      .values({ manager_id: userId, ...subscriptionColumns(work, subscription) })
      .returningAll()
      .executeTakeFirstOrThrow();
    refreshManager(work, userId);
    return subscriptionView(work, created);
  }).catch(
    refuseOn('organisations_one_per_subscription', new Refusal(communityErrors.subscription_taken)),
  );

/** The plan stored is the one that the store names, whichever was asked for. */
export async function buyPlan(context: Context, buyer: Buyer, plan: Plan) {
  const bought = await askStore(context, buyer, (billing) => billing.startPurchase(plan, buyer));
  if (bought?.status !== 'active') throw new Refusal(communityErrors.purchase_not_confirmed);
  return adopt(context, buyer.userId, bought);
}

export async function restorePlan(context: Context, buyer: Buyer) {
  const restored = await askStore(context, buyer, (billing) => billing.restore(buyer));
  if (!restored) throw new Refusal(communityErrors.nothing_to_restore);
  return adopt(context, buyer.userId, restored);
}
