import { sql } from 'kysely';

import { SESSION_IDLE_SECONDS } from '#features/accounts/sessions';
import { addSeconds, DAY, HOUR } from '#platform/clock';
import type { Context } from '#platform/context';
import type { Sweep } from '#platform/deadlines';

const ALERT_PLACE_SECONDS = 30 * DAY;
const SCAN_SECONDS = 90 * DAY;

const EXPIRING = [
  'sign_in_codes',
  'provider_nonces',
  'provider_tickets',
  'network_invites',
] as const;

async function prune({ db, clock }: Context) {
  const now = clock.now();
  const ago = (seconds: number) => addSeconds(now, -seconds);
  for (const table of EXPIRING) await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  await db.deleteFrom('sessions').where('last_used_at', '<=', ago(SESSION_IDLE_SECONDS)).execute();
  await db
    .updateTable('safety_alerts')
    // The place could be guessed from the hash.
    .set({ place: null, content_hash: '' })
    .where('place', 'is not', null)
    .where('created_at', '<=', ago(ALERT_PLACE_SECONDS))
    .execute();
  const oldestScan = ago(SCAN_SECONDS);
  await sql`
    update households set
      scanned_at = array(select at from unnest(scanned_at) at where at > ${oldestScan} order by at desc),
      scan_notified_at = case when scan_notified_at > ${oldestScan} then scan_notified_at end
    where ${oldestScan} >= any(scanned_at)`.execute(db);
}

export const pruneOldData: Sweep = { name: 'old data', everyMs: HOUR * 1000, run: prune };
