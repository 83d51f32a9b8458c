import { randomUUID } from 'node:crypto';

import { communityErrors, type NewUnit, type NewUnitRequest } from '@repair/contract/community';
import { commonErrors } from '@repair/contract/errors';
import { INVITE_CODE_LENGTH } from '@repair/contract/network';
import type { Place } from '@repair/contract/places';

import { randomCode } from '#features/alerts/basics';
import { submitRequest } from '#features/dispatch/submit-request';
import { requestView } from '#features/dispatch/views';
import { geocode } from '#features/places/geocode';
import { addSeconds, DAY } from '#platform/clock';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import type { Work } from '#platform/work';

import { unitViews } from './dashboard';
import { leaveUnit } from './forget';
import { refreshResidents } from './notices';
import { loadOrganisation, manage, refuseIfReadOnly, refuseOn } from './organisations';
import type { OrganisationRow, UnitRow } from './tables';

const INVITE_LIFE_SECONDS = 14 * DAY;

/** An address that is not found is saved all the same, and the dashboard says so. */
async function findPlace(
  context: Context,
  { address, lat, lng, precision = 'address' }: NewUnit,
): Promise<Place | null> {
  if (lat !== undefined && lng !== undefined) return { lat, lng, precision };
  return geocode(context, address).catch((error: unknown) => {
    if (error instanceof Refusal) return null;
    throw error;
  });
}

const unitOf = ({ db }: Context, organisation: OrganisationRow, id: string) =>
  db.selectFrom('units').selectAll().where('id', '=', id).where('org_id', '=', organisation.id);

async function viewOf(work: Work, organisation: OrganisationRow, unitId: string) {
  const { units } = await unitViews(work, organisation, unitId);
  return found(units[0]);
}

const residentOf = async ({ db }: Work, unitId: string) =>
  (await db.selectFrom('residents').select('user_id').where('unit_id', '=', unitId).execute())[0]
    ?.user_id;

/** Locks the unit, which accepting its invite does too. */
const changeUnit = <Result>(
  context: Context,
  { managerId, unitId }: UnitRef,
  change: (work: Work, unit: UnitRow, organisation: OrganisationRow) => Promise<Result>,
  options?: { evenOverLimit: boolean },
) =>
  manage(
    context,
    managerId,
    async (work, organisation) => {
      const unit = await unitOf(work, organisation, unitId).forNoKeyUpdate().executeTakeFirst();
      return change(work, found(unit), organisation);
    },
    options,
  );

export interface UnitRef {
  managerId: string;
  unitId: string;
}

export async function addUnit(context: Context, managerId: string, given: NewUnit) {
  const { id = randomUUID(), label, address } = given;
  const place = await findPlace(context, given);
  return manage(context, managerId, async (work, organisation) => {
    const full = new Refusal(communityErrors.unit_limit_reached, {
      values: { limit: organisation.unit_limit },
    });
    await work.db
      .insertInto('units')
      .values({
        id,
        org_id: organisation.id,
        label,
        address,
        place: place && JSON.stringify(place),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute()
      .catch(refuseOn('units_within_limit', full));
    const unit = await viewOf(work, organisation, id);
    if (unit.label !== label || unit.address !== address) throw new Refusal(commonErrors.id_reused);
    return unit;
  });
}

export async function editUnit(context: Context, ref: UnitRef, given: NewUnit) {
  const { label, address } = given;
  const located = await findPlace(context, given);
  return changeUnit(context, ref, async (work, unit, organisation) => {
    const keepsPin =
      address === unit.address && given.lat === undefined && unit.place?.precision === 'address';
    const place = keepsPin ? unit.place : located;
    await work.db
      .updateTable('units')
      .set({ label, address, place: place && JSON.stringify(place) })
      .where('id', '=', unit.id)
      .execute();
    const resident = await residentOf(work, unit.id);
    if (resident) refreshResidents(work, [resident]);
    return viewOf(work, organisation, unit.id);
  });
}

async function vacate(work: Work, { id, label }: UnitRow, organisation: OrganisationRow) {
  const userId = await residentOf(work, id);
  if (!userId) return;
  await leaveUnit(work, userId);
  // Otherwise they would go on believing that their manager sees a call for help.
  work.notify({
    userId,
    aboutUserId: organisation.manager_id,
    message: 'community:notices.removed',
    params: { label },
    link: '/network',
  });
}

export const removeResident = (context: Context, ref: UnitRef) => changeUnit(context, ref, vacate);

export const removeUnit = (context: Context, ref: UnitRef) =>
  changeUnit(
    context,
    ref,
    async (work, unit, organisation) => {
      await vacate(work, unit, organisation);
      await work.db.deleteFrom('units').where('id', '=', unit.id).execute();
    },
    { evenOverLimit: true },
  );

export const inviteResident = (context: Context, ref: UnitRef) =>
  changeUnit(context, ref, async (work, unit, organisation) => {
    if (await residentOf(work, unit.id)) throw new Refusal(communityErrors.unit_occupied);
    await work.db
      .updateTable('units')
      .set({
        invite_code: randomCode(INVITE_CODE_LENGTH),
        invite_expires_at: addSeconds(work.now, INVITE_LIFE_SECONDS),
      })
      .where('id', '=', unit.id)
      .execute();
    return viewOf(work, organisation, unit.id);
  });

export async function raiseRequest(
  context: Context,
  { managerId, unitId }: UnitRef,
  given: NewUnitRequest,
) {
  const organisation = await loadOrganisation(context, managerId);
  await refuseIfReadOnly(context, organisation);
  const { address, label, place } = found(
    await unitOf(context, organisation, unitId).executeTakeFirst(),
  );
  const request = await submitRequest(context, managerId, {
    ...given,
    ...place,
    address,
    accessDetails: label,
    unitId,
  }).catch(refuseOn('requests_unit_id_fkey', new Refusal(commonErrors.not_found)));
  return requestView(context, request, managerId);
}
