import { technicianErrors } from '@repair/contract/technicians';
import type { Updateable } from 'kysely';

import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/tables';
import { Refusal } from '#platform/errors';
import type { Work } from '#platform/work';

import type { TechnicianRow } from './tables';

const byId = ({ db }: Context, id: string) =>
  db.selectFrom('technicians').selectAll().where('user_id', '=', id);

export const findTechnician = (context: Context, id: string) =>
  byId(context, id).executeTakeFirst();

/** Waits for any offer being made to them, and holds off new ones. */
export const lockTechnician = (work: Work, id: string) =>
  byId(work, id).forUpdate().executeTakeFirst();

/** For the caller's own row, which is missing until they have saved their details. */
export function withDetails<Row>(row: Row | undefined): Row {
  if (!row) throw new Refusal(technicianErrors.details_missing);
  return row;
}

export function updateTechnician(
  work: Work,
  id: string,
  changes: Updateable<Tables['technicians']>,
) {
  work.publish(id, { type: 'refresh', topic: 'technician' });
  return work.db
    .updateTable('technicians')
    .set(changes)
    .where('user_id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const positionOf = ({
  lat,
  lng,
  location_at,
}: Pick<TechnicianRow, 'lat' | 'lng' | 'location_at'>) =>
  lat === null || lng === null || location_at === null
    ? undefined
    : { point: { lat, lng }, at: location_at };
