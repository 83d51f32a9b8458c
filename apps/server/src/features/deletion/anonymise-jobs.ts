import { sql } from 'kysely';

import { recountRating } from '#features/reviews/rating';
import type { Work } from '#platform/work';

import { erasedLabel } from './erased-label';

const among = (ids: string[]) => sql<string>`any(${ids})`;

const WITHOUT_LABELS = sql<string>`(
  select jsonb_agg(line || '{"label": ""}' order by place)
  from jsonb_array_elements(lines) with ordinality as listed (line, place)
)`;

async function anonymiseOwnRequests({ db }: Work, userId: string) {
  const requests = await db
    .updateTable('requests')
    .set({
      description: '',
      address: erasedLabel('address', sql.ref('requests.technician_id')),
      precision: 'address',
      access_details: '',
      lat: 0,
      lng: 0,
      content_hash: '',
      household_id: null,
      unit_id: null,
    })
    .where('requester_id', '=', userId)
    .returning('id')
    .execute();
  const ids = requests.map(({ id }) => id);
  await db
    .updateTable('payments')
    .set({ page_url: null })
    .where('request_id', '=', among(ids))
    .execute();
  return ids;
}

/** Gives the jobs that they left as a technician, and those that they finished. */
async function anonymiseOffers({ db }: Work, userId: string) {
  const offers = await db
    .updateTable('offers')
    .set({ distance_m: 0 })
    .where('technician_id', '=', userId)
    .returning(['request_id', 'state'])
    .execute();
  const inState = (wanted: string) =>
    offers.filter(({ state }) => state === wanted).map(({ request_id }) => request_id);
  return { left: inState('left'), finished: inState('finished') };
}

async function eraseReviews(work: Work, userId: string) {
  const erased = await work.db
    .deleteFrom('reviews')
    .where((is) => is.or([is('author_id', '=', userId), is('technician_id', '=', userId)]))
    .returning('technician_id')
    .execute();
  const technicians = new Set(erased.map(({ technician_id }) => technician_id));
  for (const id of [...technicians].sort()) await recountRating(work, id);
}

/** Jobs, their times and their amounts stay for the other side. What was typed about them goes. */
export async function anonymiseJobs(work: Work, userId: string) {
  const { db } = work;
  const own = await anonymiseOwnRequests(work, userId);
  const { left, finished } = await anonymiseOffers(work, userId);
  const jobs = [...own, ...finished];
  for (const table of ['bills', 'payments'] as const) {
    await db
      .updateTable(table)
      .set({ lines: WITHOUT_LABELS })
      .where('request_id', '=', among(jobs))
      .execute();
  }
  await db
    .updateTable('request_events')
    .set({ reason: null })
    .where('request_id', '=', among([...jobs, ...left]))
    .where('reason', 'is not', null)
    .execute();
  await db
    .updateTable('support_items')
    .set({ note: '' })
    .where((is) => is.or([is('user_id', '=', userId), is('subject_id', '=', among(jobs))]))
    .execute();
  await db
    .updateTable('support_actions')
    .set({ reason: null })
    .where('subject_id', '=', among([userId, ...jobs]))
    .execute();
  await eraseReviews(work, userId);
}
