import { commonErrors } from '@repair/contract/errors';
import { mediaRoutes } from '@repair/contract/media';
import { fillPath } from '@repair/contract/route';

import { findMembership, readableMessages, type Reader } from '#features/chat/membership';
import type { PhotoRow } from '#features/dispatch/tables';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { readStoredFile } from '#platform/files';
import { signedReader } from '#platform/signatures';

async function readerOfLink(context: Context, id: string, signature?: string) {
  const readerId = signedReader(context, fillPath(mediaRoutes.get, { id }), signature);
  if (!readerId) throw new Refusal(signature ? commonErrors.not_found : commonErrors.signed_out);
  return found(
    await context.db
      .selectFrom('users')
      .select(['id', 'role'])
      .where('id', '=', readerId)
      .where('deletion_requested_at', 'is', null)
      .executeTakeFirst(),
  );
}

async function isWithSupport({ db }: Context, requestId: string) {
  const item = await db
    .selectFrom('support_items')
    .select('id')
    .where('subject_id', '=', requestId)
    .where('closed_at', 'is', null)
    .executeTakeFirst();
  return item !== undefined;
}

/** Asked at every read, so a link stops working as soon as its reader leaves the job. */
async function maySee(context: Context, reader: Reader, photo: PhotoRow) {
  const member = await findMembership(context, reader, found(photo.request_id ?? photo.thread_id));
  if (photo.request_id) {
    if (member) return member.side === 'owner' || !member.closed;
    return reader.role === 'support' && isWithSupport(context, photo.request_id);
  }
  if (!member) return false;
  if (photo.uploader_id === reader.id) return true;
  const carrier = await readableMessages(context, member)
    .select('id')
    .where('photo_id', '=', photo.id)
    .executeTakeFirst();
  return carrier !== undefined;
}

export async function openPhoto(context: Context, id: string, caller?: Reader, signature?: string) {
  const reader = caller ?? (await readerOfLink(context, id, signature));
  const photo = await context.db
    .selectFrom('photos')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!photo || !(await maySee(context, reader, photo))) throw new Refusal(commonErrors.not_found);
  return readStoredFile(context, photo.file_id);
}
