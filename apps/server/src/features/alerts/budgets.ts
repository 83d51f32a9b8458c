import { alertErrors } from '@repair/contract/alerts';

import { DAY } from '#platform/clock';
import { Refusal } from '#platform/errors';
import { spend } from '#platform/limits';
import type { Work } from '#platform/work';

import type { AlertRow } from './tables';

type Budgeted = Pick<AlertRow, 'user_id' | 'status' | 'all_clear'>;

// Each kind has its own room, so no amount of "safe" can crowd out a call for help or its end.
// One sender has only a share of a number's room, so they cannot silence that person's family.
const DAILY = {
  help_needed: { alerts: 100, textsFromSender: 40, textsToNumber: 200 },
  all_clear: { alerts: 200, textsFromSender: 40, textsToNumber: 200 },
  safe: { alerts: 50, textsFromSender: 20, textsToNumber: 60 },
};

export const kindOf = (alert: Budgeted) => (alert.all_clear ? 'all_clear' : alert.status);

function budget(alert: Budgeted, counted: keyof typeof DAILY.safe) {
  const kind = kindOf(alert);
  return {
    name: `${kind} ${counted}`,
    limit: DAILY[kind][counted],
    windowSeconds: DAY,
    error: alertErrors.too_many_alerts,
  };
}

export const spendAlert = (work: Work, alert: Budgeted) =>
  spend(work, budget(alert, 'alerts'), alert.user_id);

/** Counts a text, or says that there is no room for it. The alert goes on to the others. */
export async function spendText(work: Work, alert: Budgeted, phone: string) {
  try {
    await spend(work, budget(alert, 'textsFromSender'), `${alert.user_id} ${phone}`);
    await spend(work, budget(alert, 'textsToNumber'), phone);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}
