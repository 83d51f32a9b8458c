import { UNIT_LIMITS } from '@repair/contract/community';
import { sql } from 'kysely';

import { claimDue } from '#platform/claim-due';
import { addSeconds, HOUR, MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import type { Sweep } from '#platform/deadlines';
import { transact, type Work } from '#platform/work';
import type { Billing, Subscription } from '#providers/billing';

import { refreshManager } from './notices';
import { organisationOf } from './organisations';
import type { OrganisationRow } from './tables';

const VERIFY_EVERY_SECONDS = HOUR;
const RETRY_AFTER_SECONDS = 5 * MINUTE;
const ASKED_AT_ONCE = 10;

export const subscriptionColumns = ({ now }: Work, { id, plan, status }: Subscription) => ({
  subscription_id: id,
  plan,
  unit_limit: UNIT_LIMITS[plan],
  sub_status: status,
  verify_at: addSeconds(now, VERIFY_EVERY_SECONDS),
});

/** Stores the store's word, and tells the manager of a lapse. `organisation` must be locked. */
export function applySubscription(
  work: Work,
  organisation: OrganisationRow,
  subscription: Subscription,
) {
  const { status, plan } = subscription;
  const statusChanged = status !== organisation.sub_status;
  if (statusChanged || plan !== organisation.plan) refreshManager(work, organisation.manager_id);
  if (statusChanged && status !== 'active') {
    work.notify({
      userId: organisation.manager_id,
      sms: 'opted_in',
      message: `community:notices.${status}`,
      link: '/community',
    });
  }
  return work.db
    .updateTable('organisations')
    .set({ ...subscriptionColumns(work, subscription), version: sql`version + 1` })
    .where('id', '=', organisation.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

const claimOrganisations = (context: Context) =>
  claimDue(context, {
    table: 'organisations',
    deadline: 'verify_at',
    limit: ASKED_AT_ONCE,
    putOff: (now) => addSeconds(now, RETRY_AFTER_SECONDS),
  });

/** A store that cannot be reached changes nothing: its outage must not lock a manager out. */
async function verify(context: Context, billing: Billing, claimed: OrganisationRow) {
  try {
    const standing = await billing.getPlan(claimed.id, claimed.subscription_id);
    await transact(context, async (work) => {
      const unchanged = await organisationOf(work, claimed.manager_id)
        .where('version', '=', claimed.version)
        .forNoKeyUpdate()
        .executeTakeFirst();
      if (!unchanged) return;
      await applySubscription(work, unchanged, { ...standing, id: claimed.subscription_id });
    });
    return true;
  } catch (err) {
    context.log.warn({ err }, 'subscription not verified');
    return false;
  }
}

export const verifySubscriptions: Sweep = {
  name: 'subscriptions',
  everyMs: 10_000,
  async run(context) {
    const { billing } = context.providers;
    if (!billing) return;
    for (let more = true; more;) {
      const due = await claimOrganisations(context);
      const verified = await Promise.all(due.map((claimed) => verify(context, billing, claimed)));
      more = due.length === ASKED_AT_ONCE && verified.includes(true);
    }
  },
};
