import { INSURANCE_WARNING_DAYS } from '@repair/contract/technicians';

import { addSeconds, calendarDateOf, DAY, secondsBetween } from '#platform/clock';
import { handleDueRows, type Sweep, SWEEP_BATCH } from '#platform/deadlines';

import { updateTechnician } from './rows';

// The last is the day after expiry, when cover has lapsed.
const LATER_WARNING_DAYS = [7, 1, -1];

const daysBefore = (date: string, days: number) =>
  calendarDateOf(addSeconds(new Date(date), -days * DAY));

export const firstWarningDate = (expiry: string) => daysBefore(expiry, INSURANCE_WARNING_DAYS);

/** Only tells. Matching reads the expiry date itself, so a lapse needs no sweep to take effect. */
export const warnOfInsuranceExpiry: Sweep = {
  name: 'insurance warnings',
  everyMs: 60_000,
  run: (context) =>
    handleDueRows(context, {
      find: (now) =>
        context.db
          .selectFrom('technicians')
          .select('user_id')
          .where('insurance_warn_on', '<=', calendarDateOf(now))
          .limit(SWEEP_BATCH)
          .execute(),
      async handle(work, { user_id: id }) {
        const today = calendarDateOf(work.now);
        const due = await work.db
          .selectFrom('technicians')
          .select('insurance_expiry as expiry')
          .where('user_id', '=', id)
          .where('insurance_warn_on', '<=', today)
          .forNoKeyUpdate()
          .skipLocked()
          .executeTakeFirst();
        if (!due) return false;
        const daysLeft = secondsBetween(new Date(today), new Date(due.expiry)) / DAY;
        const next = LATER_WARNING_DAYS.find((days) => days < daysLeft);
        await updateTechnician(work, id, {
          insurance_warn_on: next === undefined ? null : daysBefore(due.expiry, next),
        });
        work.notify({
          userId: id,
          sms: 'opted_in',
          message: `technicians:notices.${daysLeft < 0 ? 'insurance_lapsed' : 'insurance_ending'}`,
          params: { count: daysLeft },
          link: '/work',
        });
        return true;
      },
    }),
};
