import type { Thread } from '@repair/contract/chat';

import type { Caller, Context } from '#platform/context';

export type Reader = Pick<Caller, 'id' | 'role'>;

/** One person's place in one thread. */
export interface Membership {
  threadId: string;
  kind: Thread['kind'];
  readerId: string;
  side: 'owner' | 'technician' | 'agent';
  /** The requester, or the person whom support is helping. */
  ownerId: string;
  technicianId: string | null;
  acceptedAt: Date | null;
  closed: boolean;
}

/**
 * Undefined for anyone who is not a member now. With `lock`, the job's technician cannot change
 * until the transaction ends.
 */
export async function findMembership(
  { db }: Context,
  reader: Reader,
  threadId: string,
  { lock = false } = {},
): Promise<Membership | undefined> {
  const place = { threadId, readerId: reader.id };
  const support = await db
    .selectFrom('threads')
    .select('owner_id')
    .where('id', '=', threadId)
    .where('kind', '=', 'support')
    .executeTakeFirst();
  if (support) {
    const isOwner = support.owner_id === reader.id;
    if (!isOwner && reader.role !== 'support') return undefined;
    return {
      ...place,
      kind: 'support',
      side: isOwner ? 'owner' : 'agent',
      ownerId: support.owner_id,
      technicianId: null,
      acceptedAt: null,
      closed: false,
    };
  }

  const job = await db
    .selectFrom('requests')
    .select(['requester_id', 'technician_id', 'accepted_at', 'status'])
    .where('id', '=', threadId)
    .where((is) => is.or([is('requester_id', '=', reader.id), is('technician_id', '=', reader.id)]))
    .$if(lock, (query) => query.forShare())
    .executeTakeFirst();
  return (
    job && {
      ...place,
      kind: 'job',
      side: job.requester_id === reader.id ? 'owner' : 'technician',
      ownerId: job.requester_id,
      technicianId: job.technician_id,
      acceptedAt: job.accepted_at,
      closed: job.status === 'cancelled',
    }
  );
}

/** Compares acceptances, not times, so that no two clocks need agree. */
export const readableMessages = ({ db }: Context, member: Membership) =>
  db
    .selectFrom('messages')
    .where('messages.thread_id', '=', member.threadId)
    .$if(member.side === 'technician', (query) =>
      query
        .where('messages.technician_id', '=', member.readerId)
        .where('messages.accepted_at', '=', member.acceptedAt),
    );
