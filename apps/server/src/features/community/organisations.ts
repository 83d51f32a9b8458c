import { communityErrors, readOnlyReason, type Subscription } from '@repair/contract/community';
import pg from 'pg';

import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { transact, type Work } from '#platform/work';

import { refreshManager } from './notices';
import type { OrganisationRow } from './tables';

export const organisationOf = ({ db }: Context, managerId: string) =>
  db.selectFrom('organisations').selectAll().where('manager_id', '=', managerId);

export const loadOrganisation = async (context: Context, managerId: string) =>
  found(await organisationOf(context, managerId).executeTakeFirst());

export async function subscriptionView(
  { db }: Context,
  organisation: OrganisationRow,
): Promise<Subscription> {
  const { count } = await db
    .selectFrom('units')
    .select(db.fn.countAll().as('count'))
    .where('org_id', '=', organisation.id)
    .executeTakeFirstOrThrow();
  return {
    plan: organisation.plan,
    status: organisation.sub_status,
    unitLimit: organisation.unit_limit,
    unitCount: Number(count),
  };
}

export async function refuseIfReadOnly(
  context: Context,
  organisation: OrganisationRow,
  { evenOverLimit = false } = {},
) {
  const reason = readOnlyReason(await subscriptionView(context, organisation));
  if (!reason || (reason === 'over_limit' && evenOverLimit)) return;
  throw new Refusal(communityErrors[`plan_${reason}`], {
    values: { limit: organisation.unit_limit },
  });
}

/** A manager's changes take turns on their organisation's lock, and need a plan in good standing. */
export const manage = <Result>(
  context: Context,
  managerId: string,
  change: (work: Work, organisation: OrganisationRow) => Promise<Result>,
  options?: { evenOverLimit: boolean },
) =>
  transact(context, async (work) => {
    const organisation = found(
      await organisationOf(work, managerId).forNoKeyUpdate().executeTakeFirst(),
    );
    await refuseIfReadOnly(work, organisation, options);
    refreshManager(work, managerId);
    return change(work, organisation);
  });

/** For `catch`: says what the database refused in words, and lets any other fault through. */
export const refuseOn = (constraint: string, refusal: Refusal) => (error: unknown) => {
  throw error instanceof pg.DatabaseError && error.constraint === constraint ? refusal : error;
};
