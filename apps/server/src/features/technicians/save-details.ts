import type { Credentials, TechnicianDetails } from '@repair/contract/technicians';

import { closeSupportItems, refreshSupport } from '#features/support-items/items';
import type { Context } from '#platform/context';
import { transact, type Work } from '#platform/work';

import { credentialsOf, sameCredentials, toColumns } from './credentials';
import { lockTechnician, updateTechnician, withDetails } from './rows';
import type { TechnicianRow } from './tables';
import { askForReview } from './vetting';

export const saveDetails = (context: Context, id: string, details: TechnicianDetails) =>
  transact(context, async (work) => {
    const { licenceNo, insuranceExpiry } = details;
    const asked = { licenceNo, insuranceExpiry, categories: [...new Set(details.categories)] };
    const unvetted = {
      business_name: details.businessName,
      radius_km: details.radiusKm,
      call_out_fee_minor: details.callOutFeeMinor,
      hourly_rate_minor: details.hourlyRateMinor,
    };
    await work.db
      .insertInto('technicians')
      .values({ user_id: id, ...unvetted, ...toColumns(asked) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const current = withDetails(await lockTechnician(work, id));
    const vetted =
      current.vetting === 'pending'
        ? await apply(work, id, asked)
        : await amend(work, current, asked);
    refreshSupport(work);
    return updateTechnician(work, id, { ...unvetted, ...vetted });
  });

async function apply(work: Work, id: string, asked: Credentials) {
  await askForReview(work, id);
  return { ...toColumns(asked), vetting_note: null };
}

/** What was approved keeps working while anything new waits for support. */
async function amend(work: Work, current: TechnicianRow, asked: Credentials) {
  const categories = asked.categories.filter((category) =>
    current.vetted_categories.includes(category),
  );
  if (sameCredentials(asked, { ...credentialsOf(current), categories })) {
    if (current.pending_change) await closeSupportItems(work, current.user_id, ['vetting']);
    return { categories, pending_change: null };
  }
  await askForReview(work, current.user_id);
  const vetting_note = current.vetting === 'suspended' ? current.vetting_note : null;
  return { categories, pending_change: JSON.stringify(asked), vetting_note };
}
