import type { RequestStatus } from '@repair/contract/request-status';
import { type InferResult, sql } from 'kysely';

import type { TechnicianRow } from '#features/technicians/tables';
import type { Context } from '#platform/context';

import type { PhotoRow, RequestRow } from './tables';

type JoinedTechnician = Omit<TechnicianRow, 'location_at'> & {
  name: string;
  location_at: string | null;
};

/** Requests with all that their views need, in one statement. */
export const requestsInFull = ({ db }: Context) =>
  db
    .selectFrom('requests')
    .selectAll()
    .select([
      sql<string>`(select display_name from users where id = requester_id)`.as('requester_name'),
      sql<{ status: RequestStatus; at: string }[]>`(
        select json_agg(json_build_object('status', status, 'at', at) order by id)
        from request_events where request_id = requests.id
      )`.as('events'),
      sql<Pick<PhotoRow, 'id' | 'width' | 'height'>[]>`(
        select coalesce(json_agg(photos order by slot), '[]') from photos where request_id = requests.id
      )`.as('photos'),
      sql<JoinedTechnician | null>`(
        select to_jsonb(technicians) || jsonb_build_object('name', display_name)
        from technicians join users on users.id = user_id where user_id = technician_id
      )`.as('technician'),
      sql<boolean>`(
        select true from offers
        where request_id = requests.id and state = 'live' and offered_by is not null
      ) is not null`.as('offered_by_support'),
    ]);

export type FullRequest = InferResult<ReturnType<typeof requestsInFull>>[number];

/** What the query would give for a request made in this instant, which spares a dispatch the read. */
export const newInFull = (request: RequestRow, requesterName: string): FullRequest => ({
  ...request,
  requester_name: requesterName,
  events: (['submitted', 'matching', request.status] as const).map((status) => ({
    status,
    at: request.created_at.toISOString(),
  })),
  photos: [],
  technician: null,
  offered_by_support: false,
});
