import { PAGE_SIZE } from '@repair/contract/fields';
import type { PublicReview, TechnicianProfile } from '@repair/contract/reviews';
import { sql } from 'kysely';

import { calendarDateOf } from '#platform/clock';
import type { Context } from '#platform/context';
import { found } from '#platform/errors';
import { maskContacts } from '#platform/masking/mask-contacts';
import { PAGE_PROBE } from '#platform/paging';

import type { ReviewRow } from './tables';

/** The name is masked whole, since a number's first word alone would not look like one. */
const publicView = (row: ReviewRow & { display_name: string }): PublicReview => ({
  id: row.id,
  firstName: maskContacts(row.display_name).split(/\s/)[0] ?? '',
  month: calendarDateOf(row.created_at).slice(0, 'YYYY-MM'.length),
  stars: row.stars,
  text: row.text,
});

export async function readProfile(
  { db }: Context,
  technicianId: string,
  afterId?: string,
): Promise<TechnicianProfile> {
  const technician = found(
    await db
      .selectFrom('technicians')
      .innerJoin('users', 'users.id', 'user_id')
      .select(['display_name', 'business_name', 'rating_avg', 'rating_count'])
      .where('user_id', '=', technicianId)
      .executeTakeFirst(),
  );
  const rows = await db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'author_id')
    .selectAll('reviews')
    .select('display_name')
    .where('technician_id', '=', technicianId)
    .$if(afterId !== undefined, (query) =>
      query.where(
        sql<boolean>`(reviews.created_at, reviews.id) < (select created_at, id from reviews where id = ${afterId})`,
      ),
    )
    .orderBy('reviews.created_at', 'desc')
    .orderBy('reviews.id', 'desc')
    .limit(PAGE_PROBE)
    .execute();
  const items = rows.slice(0, PAGE_SIZE).map(publicView);
  return {
    name: maskContacts(technician.display_name || technician.business_name),
    businessName: maskContacts(technician.business_name),
    rating: technician.rating_avg,
    ratingCount: technician.rating_count,
    items,
    nextCursor: rows.length > PAGE_SIZE ? items.at(-1)?.id : undefined,
  };
}
