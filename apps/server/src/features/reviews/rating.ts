import { lockTechnician, updateTechnician } from '#features/technicians/rows';
import type { Work } from '#platform/work';

/** Call it after any change to their reviews. Matching breaks ties with the average. */
export async function recountRating(work: Work, technicianId: string) {
  // Locked first, so that the count sees a review that commits meanwhile.
  await lockTechnician(work, technicianId);
  const rating = await work.db
    .selectFrom('reviews')
    .select(({ fn }) => [
      fn.avg<number | null>('stars').as('rating_avg'),
      fn.countAll<number>().as('rating_count'),
    ])
    .where('technician_id', '=', technicianId)
    .executeTakeFirstOrThrow();
  await updateTechnician(work, technicianId, rating);
}
