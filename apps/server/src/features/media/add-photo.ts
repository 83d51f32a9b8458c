import { createHash, randomUUID } from 'node:crypto';

import { chatErrors } from '@repair/contract/chat';
import { commonErrors } from '@repair/contract/errors';
import { mediaErrors } from '@repair/contract/media';
import { MAX_PHOTOS } from '@repair/contract/requests';

import { findMembership, type Reader } from '#features/chat/membership';
import { photoView } from '#features/dispatch/photo-view';
import { MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { removeStoredFile, storeFile } from '#platform/files';
import type { Upload } from '#platform/http/upload';
import { type Budget, spend } from '#platform/limits';
import { transact, type Work } from '#platform/work';

import { cleanPhoto } from './clean-photo';

const UPLOADS: Budget = { name: 'photos', limit: 60, windowSeconds: 10 * MINUTE };
const SLOTS = Array.from({ length: MAX_PHOTOS }, (_, index) => index + 1);

interface Target {
  id?: string;
  requestId?: string;
  threadId?: string;
}

interface Identity {
  id: string;
  uploader_id: string;
  content_hash: string;
}

async function admitUploader(context: Context, reader: Reader, { requestId, threadId }: Target) {
  const targetId = requestId ?? threadId;
  if (!targetId || (requestId && threadId)) throw new Refusal(mediaErrors.photo_target_unclear);
  const member = found(await findMembership(context, reader, targetId));
  if (requestId && member.kind !== 'job') throw new Refusal(commonErrors.not_found);
  if (requestId && member.side !== 'owner') throw new Refusal(mediaErrors.requester_adds_photos);
  return member;
}

async function earlierUpload({ db }: Context, { id, uploader_id, content_hash }: Identity) {
  const row = await db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
  if (row && row.uploader_id !== uploader_id) throw new Refusal(commonErrors.not_found);
  if (row && row.content_hash !== content_hash) throw new Refusal(commonErrors.id_reused);
  return row;
}

/** Undefined when the request is full. Its lock keeps two uploads from taking the same slot. */
async function claimSlot(work: Work, requestId: string) {
  const request = await work.db
    .selectFrom('requests')
    .select(['requester_id', 'technician_id'])
    .where('id', '=', requestId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  for (const userId of [request.requester_id, request.technician_id]) {
    if (userId) work.publish(userId, { type: 'refresh', topic: 'requests' });
  }
  if (request.technician_id)
    work.publish(request.technician_id, { type: 'refresh', topic: 'work' });
  const taken = await work.db
    .selectFrom('photos')
    .select('slot')
    .where('request_id', '=', requestId)
    .execute();
  return SLOTS.find((slot) => !taken.some((photo) => photo.slot === slot));
}

export async function addPhoto(
  context: Context,
  reader: Reader,
  target: Target,
  readFile: () => Promise<Upload>,
) {
  const { id = randomUUID(), requestId, threadId } = target;
  const member = await admitUploader(context, reader, target);
  const upload = await readFile();
  const hash = createHash('sha256').update(`${requestId} ${threadId}`).update(upload.content);
  const identity = { id, uploader_id: reader.id, content_hash: hash.digest('base64url') };
  const earlier = await earlierUpload(context, identity);
  if (earlier) return photoView(context, earlier, reader.id);
  if (threadId && member.closed) throw new Refusal(chatErrors.thread_closed);
  await spend(context, UPLOADS, reader.id);

  const { content, ...size } = await cleanPhoto(upload.content);
  const fileId = randomUUID();
  const record = async (work: Work) => {
    const slot = requestId ? await claimSlot(work, requestId) : null;
    if (slot !== undefined) {
      const place = { request_id: requestId ?? null, thread_id: threadId ?? null, slot };
      await work.db
        .insertInto('photos')
        .values({ ...identity, ...place, ...size, file_id: fileId, uploaded_at: work.now })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .execute();
    }
    // This row, or that of a repeat which got there first.
    const row = await earlierUpload(work, identity);
    if (!row) throw new Refusal(mediaErrors.photo_limit, { values: { limit: MAX_PHOTOS } });
    return row;
  };

  await storeFile(context, fileId, content);
  const row = await transact(context, record).catch(async (error: unknown) => {
    // After any other failure the commit may have gone through, and its file must stay.
    if (error instanceof Refusal) await removeStoredFile(context, fileId);
    throw error;
  });
  if (row.file_id !== fileId) await removeStoredFile(context, fileId);
  return photoView(context, row, reader.id);
}
