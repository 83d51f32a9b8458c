import type { AlertStatus } from '@repair/contract/alerts';
import type { CheckReply } from '@repair/contract/community';
import { sql } from 'kysely';

import type { Context } from '#platform/context';

import type { SafetyCheckRow } from './tables';

/** Units with their residents and those residents' latest alerts, without notes or places. */
export const unitsWithResidents = ({ db }: Context) =>
  db
    .selectFrom('units')
    .leftJoin('residents', 'unit_id', 'units.id')
    .leftJoin('safety_alerts as alert', (join) =>
      join.onRef('alert.user_id', '=', 'residents.user_id').on('is_latest', '=', sql.lit(true)),
    )
    .selectAll('units')
    .select([
      'joined_at',
      'answered_check_id',
      'told_at',
      'alert.status',
      'alert.created_at as alerted_at',
    ]);

export const unitsWithManagers = (context: Context) =>
  unitsWithResidents(context)
    .innerJoin('organisations', 'organisations.id', 'org_id')
    .innerJoin('users as manager', 'manager.id', 'manager_id')
    .select(['manager_id', 'display_name']);

interface Standing {
  joined_at: Date | null;
  answered_check_id: string | null;
  told_at: Date | null;
  status: AlertStatus | null;
  alerted_at: Date | null;
}

export const wasTold = ({ told_at, alerted_at }: Standing) =>
  told_at !== null && alerted_at !== null && told_at >= alerted_at;

/** An alert from before they joined is theirs alone, unless an answer has since repeated it. */
export function lastWordOf(standing: Standing) {
  const { status, alerted_at, told_at, joined_at } = standing;
  if (!status || !alerted_at || !joined_at) return null;
  if (told_at && wasTold(standing)) return { status, at: told_at };
  return alerted_at > joined_at ? { status, at: alerted_at } : null;
}

/** An answer counts, and so does an ordinary alert sent after the check began. */
export function replyTo(check: SafetyCheckRow, standing: Standing): CheckReply {
  const word = lastWordOf(standing);
  const counts = word && (word.at > check.started_at || standing.answered_check_id === check.id);
  return counts ? word.status : 'no_reply';
}
