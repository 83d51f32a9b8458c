import type { NewAlert } from '@repair/contract/alerts';
import { communityErrors, type Invitation, type Residency } from '@repair/contract/community';
import { commonErrors } from '@repair/contract/errors';

import { lockSender } from '#features/alerts/basics';
import { contactsOf } from '#features/alerts/contacts';
import { deliverAlert } from '#features/alerts/deliver-alert';
import { latestAlertOf, recordAlert } from '#features/alerts/record-alert';
import { HOUR } from '#platform/clock';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { type Budget, spend } from '#platform/limits';
import { transact } from '#platform/work';

import { tellManager } from './calls-for-help';
import { refreshManager, refreshResidents, stopAsking } from './notices';
import { checkUnderWay } from './safety-checks';
import { replyTo, unitsWithManagers, wasTold } from './safety-status';

const GUESSES: Budget = { name: 'unit invites', limit: 30, windowSeconds: HOUR };

const homeOf = (context: Context, userId: string) =>
  unitsWithManagers(context).where('residents.user_id', '=', userId).executeTakeFirst();

async function findInvited(context: Context, code: string, { lock = false } = {}) {
  const unit = await unitsWithManagers(context)
    .where('invite_code', '=', code)
    .where('invite_expires_at', '>', context.clock.now())
    .$if(lock, (query) => query.forNoKeyUpdate('units'))
    .executeTakeFirst();
  if (!unit) throw new Refusal(communityErrors.unit_invite_unknown, { field: 'inviteCode' });
  return unit;
}

const invitationView = (unit: Awaited<ReturnType<typeof findInvited>>): Invitation => ({
  label: unit.label,
  address: unit.address,
  managerName: unit.display_name,
});

export async function readResidency(context: Context, userId: string): Promise<Residency | null> {
  const home = await homeOf(context, userId);
  if (!home) return null;
  const check = await checkUnderWay(context, home.org_id);
  return {
    ...invitationView(home),
    check: check
      ? { id: check.id, startedAt: check.started_at.toISOString(), reply: replyTo(check, home) }
      : null,
  };
}

export async function previewInvite(context: Context, userId: string, code: string) {
  await spend(context, GUESSES, userId);
  return invitationView(await findInvited(context, code));
}

export async function acceptInvite(context: Context, userId: string, code: string) {
  // Outside the transaction, so that a wrong guess still counts.
  await spend(context, GUESSES, userId);
  await transact(context, async (work) => {
    const user = await lockSender(work, userId);
    if (user.deletion_requested_at) throw new Refusal(commonErrors.signed_out);
    const { id, place, manager_id } = await findInvited(work, code, { lock: true });
    if (await homeOf(work, userId)) throw new Refusal(communityErrors.already_resident);
    await work.db
      .updateTable('units')
      .set({ invite_code: null, invite_expires_at: null })
      .where('id', '=', id)
      .execute();
    await work.db
      .insertInto('residents')
      .values({
        user_id: userId,
        unit_id: id,
        joined_at: work.now,
        place: place && JSON.stringify(place),
      })
      .execute();
    refreshResidents(work, [userId]);
    refreshManager(work, manager_id);
  });
}

/** Taken even if the check has just ended, or the plan has lapsed: it may be a call for help. */
export const answerCheck = (context: Context, userId: string, given: NewAlert) =>
  transact(context, async (work) => {
    const home = found(await homeOf(work, userId));
    const recorded = await recordAlert(work, userId, given);
    if (recorded instanceof Refusal) {
      // Within the minute, the contacts have just heard the same; the manager still needs it.
      if ((await latestAlertOf(work, userId))?.status !== given.status) throw recorded;
    } else if (recorded.isNew) {
      await deliverAlert(work, recorded.alert, await contactsOf(work, userId));
    } else return;

    const checkId = (await checkUnderWay(work, home.org_id))?.id ?? null;
    await work.db
      .updateTable('residents')
      .set({ answered_check_id: checkId, told_at: work.now })
      .where('user_id', '=', userId)
      .execute();
    await stopAsking(work, [userId]);
    refreshManager(work, home.manager_id);

    const isRepeat = recorded instanceof Refusal && home.status === given.status && wasTold(home);
    if (given.status === 'help_needed' && !isRepeat) tellManager(work, userId, home);
  });
