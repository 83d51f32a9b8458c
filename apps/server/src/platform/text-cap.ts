import { DAY } from './clock';
import type { Context } from './context';
import type { OutboxTable } from './database/tables';
import { isAllowed } from './errors';
import { spend } from './limits';

export const DAILY_TEXTS = { normal: 200, urgent: 500 };

// These are counted when they are queued, so that no run of other texts can crowd them out.
const HAS_OWN_BUDGET = /^(accounts|alerts):/;

type Text = Pick<OutboxTable, 'recipient' | 'priority' | 'message'>;

/** Counts a text to a number, so that raising and cancelling requests cannot run up a bill. */
export async function hasRoomForText(context: Context, { recipient, priority, message }: Text) {
  if (HAS_OWN_BUDGET.test(message)) return true;
  const budget = { name: `${priority} texts`, limit: DAILY_TEXTS[priority], windowSeconds: DAY };
  return isAllowed(spend(context, budget, recipient));
}
