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

export interface Move extends Cause {
  /** Must be locked. */
  request: RequestRow;
  /** The statuses taken, in one instant. Each is an event; they share one notice. */
  path: RequestStatus[];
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

function checkPath({ request, path }: Move) {
  path.forEach((to, index) => {
    const from = path[index - 1] ?? request.status;
    if (canMove(from, to)) return;
    throw new Refusal(
      from === 'cancelled' ? requestErrors.request_cancelled : requestErrors.illegal_move,
    );
  });
}

const changesOf = ({ request, path, changes }: Move) => ({
  ...changes,
  status: path.at(-1) ?? request.status,
});

const rowAfter = (move: Move): RequestRow => ({ ...move.request, ...changesOf(move) });

async function store({ db, now }: Work, moves: Move[]) {
  const changes = Object.fromEntries(moves.map((move) => [move.request.id, changesOf(move)]));
  const names = [...new Set(Object.values(changes).flatMap(Object.keys))].sort();
  const columns = sql.join(names.map(sql.ref));
  const events = moves.flatMap(({ request, path, actorId, reason }) =>
    path.map((status) => ({ request_id: request.id, status, actor_id: actorId, reason })),
  );
  await sql`
    with events as (
      insert into request_events (request_id, status, at, actor_id, reason)
      select request_id, status, ${now}, actor_id, reason
      from json_populate_recordset(null::request_events, ${JSON.stringify(events)})
    )
    update requests set (${columns}) = (
      select ${columns}
      from jsonb_populate_record(requests, ${JSON.stringify(changes)}::jsonb -> requests.id::text)
    )
    where id = any(${Object.keys(changes)})`.execute(db);
}

function announce(work: Work, move: Move) {
  const request = rowAfter(move);
  if (move.path.length === 0)
    return work.publish(request.requester_id, { type: 'refresh', topic: 'requests' });
  const lostTechnician = isJob(move.request.status) && !request.technician_id;
  notifyRequester(work, request, lostTechnician ? `again_${request.status}` : request.status);
  for (const member of [request.requester_id, request.technician_id]) {
    if (member)
      for (const status of move.path)
        work.publish(member, { type: 'job.status', requestId: request.id, status });
  }
}

/** The one way in which a status changes. Gives the rows as they now stand. */
export async function changeStatuses(work: Work, moves: Move[]) {
  if (moves.length === 0) return [];
  moves.forEach(checkPath);
  await store(work, moves);
  for (const move of moves) announce(work, move);
  return moves.map(rowAfter);
}

export async function changeStatus(
  work: Work,
  request: RequestRow,
  status: RequestStatus,
  details: Omit<Move, 'request' | 'path'> = {},
) {
  const move = { ...details, request, path: [status] };
  await changeStatuses(work, [move]);
  return rowAfter(move);
}
