import { type Credentials, technicianErrors } from '@repair/contract/technicians';

import { closeSupportItems, openSupportItem, refreshSupport } from '#features/support-items/items';
import { Refusal } from '#platform/errors';
import type { Work } from '#platform/work';

import { credentialsOf, sameCredentials, toColumns } from './credentials';
import { firstWarningDate } from './insurance-warnings';
import { updateTechnician } from './rows';
import type { TechnicianRow } from './tables';

export const askForReview = (work: Work, id: string) =>
  openSupportItem(work, { kind: 'vetting', subjectId: id, userId: id });

async function announce(work: Work, id: string, decision: string, reason?: string) {
  await closeSupportItems(work, id, ['vetting']);
  refreshSupport(work);
  work.notify({
    userId: id,
    sms: 'opted_in',
    message: `technicians:notices.${decision}`,
    params: { reason },
    link: '/work',
  });
}

export async function approve(work: Work, row: TechnicianRow, reviewed?: Credentials) {
  const id = row.user_id;
  const asked = row.pending_change ?? credentialsOf(row);
  if (reviewed && !sameCredentials(reviewed, asked))
    throw new Refusal(technicianErrors.details_changed);
  const document = await work.db
    .selectFrom('technician_documents')
    .select('id')
    .where('technician_id', '=', id)
    .executeTakeFirst();
  if (!document) throw new Refusal(technicianErrors.document_missing);
  if (row.vetting === 'approved' && !row.pending_change) return row;

  await announce(work, id, 'approved');
  return updateTechnician(work, id, {
    ...toColumns(asked),
    vetted_categories: [...new Set([...row.vetted_categories, ...asked.categories])],
    pending_change: null,
    vetting: 'approved',
    vetting_note: null,
    insurance_warn_on: firstWarningDate(asked.insuranceExpiry),
  });
}

export async function refuse(work: Work, row: TechnicianRow, reason: string) {
  if (row.vetting !== 'pending' && !row.pending_change)
    throw new Refusal(technicianErrors.nothing_to_review);
  await announce(work, row.user_id, row.pending_change ? 'change_refused' : 'refused', reason);
  return updateTechnician(work, row.user_id, { pending_change: null, vetting_note: reason });
}

export async function markSuspended(work: Work, row: TechnicianRow, reason?: string) {
  if (row.vetting !== 'suspended') await announce(work, row.user_id, 'suspended');
  return updateTechnician(work, row.user_id, {
    vetting: 'suspended',
    available: false,
    vetting_note: reason || null,
    insurance_warn_on: null,
  });
}
