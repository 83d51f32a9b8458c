import { uploadPhoto } from '@/api/photos';
import { refreshQueries } from '@/api/query-client';
import type { DraftPhoto } from '@/lib/photos/draft-photo';
import { releaseFile } from '@/lib/storage/kept-files';
import { defineUnsentKind } from '@/services/unsent';

export type { DraftPhoto };

export const unsentPhotos = defineUnsentKind<{ requestId: string }>(
  'request_photo',
  async ({ id, file, payload }, controls) => {
    await uploadPhoto(file, { id, requestId: payload.requestId }, controls);
    // Awaited, so that the photo is in its request before it leaves the queue.
    await refreshQueries('requests');
  },
);

/** The queue takes over the files. Queueing the same photos again is harmless. */
export function queueRequestPhotos(requestId: string, photos: DraftPhoto[]) {
  for (const { id, file } of photos) {
    unsentPhotos.enqueue({ id, file, lane: `photos:${requestId}`, payload: { requestId } });
  }
}

/** For a draft that is thrown away. */
export const discardPhotos = (photos: DraftPhoto[]) =>
  photos.forEach(({ file }) => releaseFile(file));
