import { accountErrors } from '@repair/contract/accounts';
import { isJob } from '@repair/contract/request-status';

import { lockTechnician, updateTechnician, withDetails } from '#features/technicians/rows';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { transact, type Work } from '#platform/work';

import type { Cause } from './change-status';
import { offerNext } from './offer-next';
import { releaseTechnician } from './release';
import { ENGAGED, lockRequest } from './rows';
import type { RequestRow } from './tables';

/** Locks a technician, and the request that they have been offered or are working on. */
export async function lockDuty(work: Work, technicianId: string) {
  const engagement = work.db
    .selectFrom('offers')
    .select('request_id')
    .where('technician_id', '=', technicianId)
    .where(ENGAGED);
  const lockTheirRequest = async () => {
    const offer = await engagement.executeTakeFirst();
    return offer && lockRequest(work, offer.request_id);
  };
  await lockTheirRequest();
  const technician = await lockTechnician(work, technicianId);
  // An offer may have been made, or have ended, while each lock was awaited.
  const request = await lockTheirRequest();
  return {
    technician,
    request: request && (await engagement.executeTakeFirst()) ? request : undefined,
  };
}

/** Matches a request again without its technician, unless they are already on site. */
export async function passOn(work: Work, request: RequestRow | undefined, cause: Cause = {}) {
  if (!request || request.status === 'on_site') return;
  await releaseTechnician(work, request, 'job_reassigned');
  await offerNext(work, request, cause);
}

/** Going off duty passes a live offer on at once. A job already accepted stays theirs. */
export const setAvailability = (context: Context, id: string, available: boolean) =>
  transact(context, async (work) => {
    const { technician, request } = await lockDuty(work, id);
    withDetails(technician);
    if (!available && request && !isJob(request.status)) await passOn(work, request);
    // A fix from before going on duty earns no warning; the next one resets the count.
    return updateTechnician(work, id, { available, ...(!available && { fix_warnings: 2 }) });
  });

/** Takes someone off duty before they stop being a technician. Refuses during a job. */
export async function standDown(work: Work, userId: string) {
  const { technician, request } = await lockDuty(work, userId);
  if (request && isJob(request.status)) throw new Refusal(accountErrors.job_in_progress);
  if (technician) await updateTechnician(work, userId, { available: false });
  await passOn(work, request);
}
