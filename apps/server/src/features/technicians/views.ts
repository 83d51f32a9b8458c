import type { Technician } from '@repair/contract/technicians';

import { secondsBetween } from '#platform/clock';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/tables';

import { credentialsOf, insuranceExpired } from './credentials';
import type { TechnicianRow } from './tables';

/** For the technician and for support. */
export async function technicianView(
  { db, clock }: Context,
  row: TechnicianRow,
): Promise<Technician> {
  const now = clock.now();
  const documents = await db
    .selectFrom('technician_documents')
    .selectAll()
    .where('technician_id', '=', row.user_id)
    .orderBy('uploaded_at')
    .execute();
  return {
    ...credentialsOf(row),
    businessName: row.business_name,
    radiusKm: row.radius_km,
    callOutFeeMinor: row.call_out_fee_minor,
    hourlyRateMinor: row.hourly_rate_minor,
    vetting: row.vetting,
    vettingNote: row.vetting_note,
    pendingChange: row.pending_change,
    insuranceExpired: insuranceExpired(row, now),
    available: row.available,
    fixAgeSeconds: row.location_at && Math.floor(secondsBetween(row.location_at, now)),
    rating: row.rating_avg,
    ratingCount: row.rating_count,
    documents: documents.map(documentView),
  };
}

export const documentView = (row: Tables['technician_documents']) => ({
  id: row.id,
  name: row.name,
  contentType: row.content_type,
  uploadedAt: row.uploaded_at.toISOString(),
});
