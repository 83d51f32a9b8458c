import { type CheckReply, checkReply, type Dashboard, type Unit } from '@repair/contract/community';

import { ageOf } from '#features/alerts/basics';
import type { Context } from '#platform/context';

import { loadOrganisation, subscriptionView } from './organisations';
import { checkUnderWay } from './safety-checks';
import { lastWordOf, replyTo, unitsWithResidents } from './safety-status';
import type { OrganisationRow } from './tables';
import { openRequestsOf } from './unit-requests';

// "Flat 2" comes before "Flat 10".
const labelOrder = new Intl.Collator('en', { numeric: true });

const rankOf = ({ reply }: Unit) => (reply ? checkReply.options.indexOf(reply) : 0);
const needsHelp = ({ safety }: Unit) => Number(safety?.status === 'help_needed');
const hasRequests = ({ openRequests }: Unit) => Number(openRequests.length > 0);

const byUrgency = (one: Unit, other: Unit) =>
  rankOf(one) - rankOf(other) ||
  needsHelp(other) - needsHelp(one) ||
  hasRequests(other) - hasRequests(one) ||
  labelOrder.compare(one.label, other.label) ||
  labelOrder.compare(one.id, other.id);

/** All that a manager may know of their units, or of one. */
export async function unitViews(context: Context, organisation: OrganisationRow, unitId?: string) {
  const check = await checkUnderWay(context, organisation.id);
  const all = unitsWithResidents(context)
    .leftJoin('users', 'users.id', 'residents.user_id')
    .select('display_name')
    .where('org_id', '=', organisation.id);
  const rows = await (unitId ? all.where('units.id', '=', unitId) : all).execute();
  const requests = await openRequestsOf(
    context,
    organisation.manager_id,
    rows.map(({ id }) => id),
  );

  const now = context.clock.now();
  const units = rows.map((row): Unit => {
    const { id, label, address, place, invite_code: code, invite_expires_at: expiry } = row;
    const word = lastWordOf(row);
    return {
      id,
      label,
      address,
      place,
      resident: row.display_name === null ? null : { name: row.display_name },
      invite: code && expiry && expiry > now ? { code, expiresAt: expiry.toISOString() } : null,
      safety: word && {
        status: word.status,
        at: word.at.toISOString(),
        ageSeconds: Math.floor(ageOf(context, { created_at: word.at })),
      },
      reply: check ? replyTo(check, row) : null,
      openRequests: requests.get(id) ?? [],
    };
  });
  return { check, units: units.sort(byUrgency) };
}

export async function readDashboard(context: Context, managerId: string): Promise<Dashboard> {
  const organisation = await loadOrganisation(context, managerId);
  const { check, units } = await unitViews(context, organisation);
  const count = (wanted: CheckReply) => units.filter(({ reply }) => reply === wanted).length;
  const counts = {
    help_needed: count('help_needed'),
    no_reply: count('no_reply'),
    safe: count('safe'),
  };
  return {
    subscription: await subscriptionView(context, organisation),
    check: check ? { id: check.id, startedAt: check.started_at.toISOString(), counts } : null,
    units,
  };
}
