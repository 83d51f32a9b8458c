import { alertErrors } from '@repair/contract/alerts';

import { DAY } from '#platform/clock';
import { isAllowed } from '#platform/errors';
import { type Budget, spend, spendEach } from '#platform/limits';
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

/** Counts them all in one statement, and asks after each only if one of them was past the limit. */
async function withinLimit(work: Work, limit: Budget, phones: string[], prefix = '') {
  const subjects = phones.map((phone) => prefix + phone);
  if (phones.length === 0 || (await isAllowed(spendEach(work, limit, subjects)))) return phones;
  const allowed = [];
  for (const phone of phones)
    if (await isAllowed(spend(work, limit, prefix + phone, 0))) allowed.push(phone);
  return allowed;
}

/** Counts a text to each number, and gives those that had room. The alert goes on to them. */
export async function spendTexts(work: Work, alert: Budgeted, phones: string[]) {
  const fromSender = budget(alert, 'textsFromSender');
  const allowed = await withinLimit(work, fromSender, phones, `${alert.user_id} `);
  return withinLimit(work, budget(alert, 'textsToNumber'), allowed);
}
