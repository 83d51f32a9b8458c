import { DAY } from './clock';
import type { Context } from './context';
import type { OutboxTable } from './database/tables';
import { Refusal } from './errors';
import { spend } from './limits';

export const DAILY_TEXTS = { normal: 200, urgent: 500 };

type Text = Pick<OutboxTable, 'recipient' | 'priority' | 'message'>;

/** Each feature has its own room at a number, so no run of status texts crowds out an alert. */
export async function hasRoomForText(context: Context, { recipient, priority, message }: Text) {
  const name = `${priority} texts from ${message.split(':')[0]}`;
  try {
    await spend(context, { name, limit: DAILY_TEXTS[priority], windowSeconds: DAY }, recipient);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}
