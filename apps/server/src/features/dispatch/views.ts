import { isJob, isTravelling, isWaiting } from '@repair/contract/request-status';
import type { AssignedTechnician, RepairRequest } from '@repair/contract/requests';

import { homeNotesForJob } from '#features/household/job-notes';
import { estimateEta } from '#features/places/eta';
import { secondsBetween } from '#platform/clock';
import type { Context } from '#platform/context';
import { maskContacts } from '#platform/masking/mask-contacts';

import { photoView } from './photo-view';
import type { FullRequest } from './request-query';

const NOT_SHARED = { position: null, positionAgeSeconds: null, etaSeconds: null, etaSource: null };

/** Someone may cancel because they no longer want this technician to know where they live. */
const withoutTheHome = (row: FullRequest): FullRequest => ({
  ...row,
  address: '',
  lat: 0,
  lng: 0,
  description: '',
  photos: [],
});

async function approachOf(context: Context, row: FullRequest) {
  const { lat = null, lng = null, location_at: fixedAt } = row.technician ?? {};
  if (!isTravelling(row.status) || lat === null || lng === null || !fixedAt) return NOT_SHARED;
  const eta = await estimateEta(context, { lat, lng }, row);
  return {
    position: { lat, lng },
    positionAgeSeconds: Math.floor(secondsBetween(new Date(fixedAt), context.clock.now())),
    etaSeconds: eta.seconds,
    etaSource: eta.source,
  };
}

async function technicianCard(
  context: Context,
  row: FullRequest,
  isMember: boolean,
): Promise<AssignedTechnician | null> {
  const { technician } = row;
  if (!technician) return null;
  return {
    id: technician.user_id,
    name: maskContacts(technician.name || technician.business_name),
    businessName: maskContacts(technician.business_name),
    licenceNo: technician.licence_no,
    insuredUntil: technician.insurance_expiry,
    callOutFeeMinor: technician.call_out_fee_minor,
    hourlyRateMinor: technician.hourly_rate_minor,
    rating: technician.rating_avg,
    ratingCount: technician.rating_count,
    ...(isMember ? await approachOf(context, row) : NOT_SHARED),
  };
}

const homeNotesOf = (context: Context, row: FullRequest) =>
  row.household_id === null
    ? null
    : homeNotesForJob(context, {
        householdId: row.household_id,
        point: row,
        withAccessNote: row.share_access_note,
      });

/** A request as its requester, its technician or (for anyone else) a support agent sees it. */
export async function requestView(
  context: Context,
  stored: FullRequest,
  readerId: string,
): Promise<RepairRequest> {
  const isTechnician = readerId === stored.technician_id;
  const row = isTechnician && stored.status === 'cancelled' ? withoutTheHome(stored) : stored;
  const isRequester = readerId === row.requester_id;
  const isWorkingOnIt = isTechnician && isJob(row.status);
  const isMember = isRequester || isWorkingOnIt;
  const shown = (text: string) => (isRequester ? text : maskContacts(text));
  return {
    id: row.id,
    status: row.status,
    category: row.category,
    description: shown(row.description),
    address: shown(row.address),
    accessDetails: isMember ? shown(row.access_details) : '',
    lat: row.lat,
    lng: row.lng,
    precision: row.precision,
    threadId: row.id,
    createdAt: row.created_at.toISOString(),
    requesterId: row.requester_id,
    requesterName: shown(row.requester_name),
    events: row.events.map(({ status, at }) => ({ status, at: new Date(at).toISOString() })),
    photos: row.photos.map((photo) => photoView(context, photo, readerId)),
    technician: await technicianCard(context, row, isMember),
    doorCode: isMember && isJob(row.status) ? row.door_code : null,
    offersMade: row.offers_made,
    offeredBySupport: row.offered_by_support,
    stalled: row.stall === 'stalled',
    tryElsewhere: row.try_elsewhere && isWaiting(row.status),
    home: isWorkingOnIt ? await homeNotesOf(context, row) : null,
  };
}
