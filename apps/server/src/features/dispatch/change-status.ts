import { canMove, isJob, type RequestStatus } from '@repair/contract/request-status';
import { requestErrors } from '@repair/contract/requests';
import { sql } from 'kysely';

import { Refusal } from '#platform/errors';
import type { Work } from '#platform/work';

import type { RequestChanges, RequestRow } from './tables';

export interface Cause {
  actorId?: string;
  reason?: string;
}

interface Move extends Cause {
  /** Statuses passed through in the same instant. Each is an event; they share one notice. */
  via?: RequestStatus[];
  changes?: RequestChanges;
}

export const notifyRequester = (work: Work, request: RequestRow, notice: string) =>
  work.notify({
    userId: request.requester_id,
    sms: 'opted_in',
    message: `dispatch:notices.${notice}`,
    params: { category: request.category },
    link: `/requests/${request.id}`,
  });

/** The one way in which a status changes. `request` must be locked. */
export async function changeStatus(
  work: Work,
  request: RequestRow,
  status: RequestStatus,
  move: Move = {},
) {
  const path = [...(move.via ?? []), status];
  path.forEach((to, index) => {
    const from = path[index - 1] ?? request.status;
    if (canMove(from, to)) return;
    throw new Refusal(
      from === 'cancelled' ? requestErrors.request_cancelled : requestErrors.illegal_move,
    );
  });

  const changed = await work.db
    .with('events', (db) =>
      db
        .insertInto('request_events')
        .columns(['request_id', 'status', 'at', 'actor_id', 'reason'])
        .expression(
          sql`select ${request.id}, unnest(${path}::text[]), ${work.now}, ${move.actorId ?? null}, ${move.reason ?? null}`,
        ),
    )
    .updateTable('requests')
    .set({ ...move.changes, status })
    .where('id', '=', request.id)
    .returningAll()
    .executeTakeFirstOrThrow();

  const lostTechnician = isJob(request.status) && !changed.technician_id;
  notifyRequester(work, changed, lostTechnician ? `again_${status}` : status);
  for (const member of [changed.requester_id, changed.technician_id]) {
    if (member)
      for (const step of path)
        work.publish(member, { type: 'job.status', requestId: request.id, status: step });
  }
  return changed;
}
