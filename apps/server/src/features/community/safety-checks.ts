import { randomUUID } from 'node:crypto';

import { communityErrors } from '@repair/contract/community';

import { addSeconds, DAY, HOUR } from '#platform/clock';
import type { Context } from '#platform/context';
import { found } from '#platform/errors';
import { type Budget, spend } from '#platform/limits';
import type { Work } from '#platform/work';

import { questionTopic, stopAsking } from './notices';
import { manage } from './organisations';
import type { SafetyCheckRow } from './tables';

const CHECK_LIFE_SECONDS = 3 * DAY;
const ASK_WITHIN_SECONDS = 6 * HOUR;

const CHECKS: Budget = {
  name: 'safety checks',
  limit: 30,
  windowSeconds: DAY,
  error: communityErrors.too_many_checks,
};

export const checkUnderWay = ({ db, clock }: Context, orgId: string) =>
  db
    .selectFrom('safety_checks')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('closed_at', 'is', null)
    .where('started_at', '>', addSeconds(clock.now(), -CHECK_LIFE_SECONDS))
    .executeTakeFirst();

const findCheck = ({ db }: Context, id: string) =>
  db.selectFrom('safety_checks').selectAll().where('id', '=', id).executeTakeFirst();

const ownedBy = (orgId: string, check: SafetyCheckRow | undefined) =>
  found(check?.org_id === orgId ? check : undefined);

/** Ends whichever check is open, and gives the residents. */
async function closeOpenCheck(work: Work, orgId: string) {
  await work.db
    .updateTable('safety_checks')
    .set({ closed_at: work.now })
    .where('org_id', '=', orgId)
    .where('closed_at', 'is', null)
    .execute();
  const residents = await work.db
    .selectFrom('units')
    .innerJoin('residents', 'unit_id', 'units.id')
    .select(['user_id', 'label'])
    .where('org_id', '=', orgId)
    .execute();
  await stopAsking(
    work,
    residents.map(({ user_id }) => user_id),
  );
  return residents;
}

export const startCheck = (context: Context, managerId: string, id: string = randomUUID()) =>
  manage(context, managerId, async (work, { id: orgId }) => {
    const repeated = await findCheck(work, id);
    if (repeated) return void ownedBy(orgId, repeated);
    await spend(work, CHECKS, managerId);
    const residents = await closeOpenCheck(work, orgId);
    found(
      await work.db
        .insertInto('safety_checks')
        .values({ id, org_id: orgId, started_at: work.now })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('id')
        .executeTakeFirst(),
    );
    // At normal priority, so that 250 questions never hold up an offer or a call for help.
    for (const { user_id: userId, label } of residents) {
      work.notify({
        userId,
        aboutUserId: managerId,
        sms: 'either',
        message: 'community:notices.check',
        params: { label },
        link: '/',
        channel: 'alerts',
        topic: questionTopic(userId),
        expiresAt: addSeconds(work.now, ASK_WITHIN_SECONDS),
      });
    }
  });

export const endCheck = (context: Context, managerId: string, id: string) =>
  manage(context, managerId, async (work, { id: orgId }) => {
    const check = ownedBy(orgId, await findCheck(work, id));
    if (!check.closed_at) await closeOpenCheck(work, orgId);
  });
