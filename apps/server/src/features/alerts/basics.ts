import { randomInt } from 'node:crypto';

import { DAY, secondsBetween } from '#platform/clock';
import type { Context } from '#platform/context';
import type { Work } from '#platform/work';

import type { AlertRow } from './tables';

/** How long an alert's links work, and so how long a call for help can stay open. */
export const ALERT_LIFE_SECONDS = 7 * DAY;

export const ageOf = ({ clock }: Context, alert: Pick<AlertRow, 'created_at'>) =>
  Math.max(0, secondsBetween(alert.created_at, clock.now()));

export const isOpen = (context: Context, alert: AlertRow) =>
  alert.status === 'help_needed' && alert.is_latest && ageOf(context, alert) < ALERT_LIFE_SECONDS;

// Nothing that is mistaken for another character when read out or copied.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomCode = (length: number) =>
  Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const nameOf = (user: { display_name: string; phone: string | null }) =>
  user.display_name || (user.phone ?? '');

/** Changes to one person's network and alerts take turns on this lock, before any other. */
export const lockSender = ({ db }: Work, id: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

export function refresh(work: Work, topic: 'alerts' | 'network', userIds: (string | null)[]) {
  for (const id of new Set(userIds)) if (id) work.publish(id, { type: 'refresh', topic });
}
