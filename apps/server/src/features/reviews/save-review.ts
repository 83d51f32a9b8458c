import { type OwnReview, REVIEW_EDIT_DAYS, reviewErrors } from '@repair/contract/reviews';

import { lockRequestAs } from '#features/dispatch/rows';
import { lockTechnician } from '#features/technicians/rows';
import { addSeconds, DAY } from '#platform/clock';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { maskContacts } from '#platform/masking/mask-contacts';
import { transact } from '#platform/work';

import { recountRating } from './rating';
import type { ReviewRow } from './tables';

function ownView({ clock }: Context, row: ReviewRow): OwnReview {
  const until = addSeconds(row.created_at, REVIEW_EDIT_DAYS * DAY);
  return {
    stars: row.stars,
    text: row.text,
    editableUntil: until.toISOString(),
    editable: clock.now() < until,
  };
}

async function findReview(context: Context, requestId: string) {
  const row = await context.db
    .selectFrom('reviews')
    .selectAll()
    .where('request_id', '=', requestId)
    .executeTakeFirst();
  return row ? ownView(context, row) : null;
}

export async function readOwnReview(context: Context, requestId: string, authorId: string) {
  found(
    await context.db
      .selectFrom('requests')
      .select('id')
      .where('id', '=', requestId)
      .where('requester_id', '=', authorId)
      .executeTakeFirst(),
  );
  return findReview(context, requestId);
}

export const saveReview = (
  context: Context,
  requestId: string,
  authorId: string,
  { stars, text = '' }: { stars: number; text?: string },
) =>
  transact(context, async (work) => {
    const request = await lockRequestAs(work, requestId, 'requester_id', authorId);
    const { technician_id: technicianId } = request;
    if (request.status !== 'paid' || !technicianId) throw new Refusal(reviewErrors.review_unpaid);
    if ((await findReview(work, requestId))?.editable === false) {
      throw new Refusal(reviewErrors.review_locked, { values: { days: REVIEW_EDIT_DAYS } });
    }
    // Before the insert, whose own weaker lock would deadlock with another review's.
    await lockTechnician(work, technicianId);
    const content = { stars, text: maskContacts(text) };
    const row = await work.db
      .insertInto('reviews')
      .values({
        ...content,
        request_id: requestId,
        technician_id: technicianId,
        author_id: authorId,
        created_at: work.now,
      })
      .onConflict((conflict) => conflict.column('request_id').doUpdateSet(content))
      .returningAll()
      .executeTakeFirstOrThrow();
    await recountRating(work, technicianId);
    return ownView(work, row);
  });
