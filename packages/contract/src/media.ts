import { z } from 'zod';

import { defineErrors } from './errors';
import { id, idParams, text } from './fields';
import { photo } from './requests';
import { defineRoutes } from './route';

export const MAX_PHOTO_SIDE = 1600;
export const MAX_PHOTO_MEGAPIXELS = 64;

export const mediaErrors = defineErrors('media', {
  photo_target_unclear: 400,
  photo_damaged: 400,
  requester_adds_photos: 403,
  photo_limit: 409,
  too_many_pixels: 413,
  not_a_jpeg: 415,
});

export const mediaRoutes = defineRoutes({
  upload: {
    method: 'POST',
    path: '/media',
    summary: 'Add a JPEG to a request, or upload one to send in a thread',
    access: 'signed_in',
    query: z.object({ id: id.optional(), requestId: id.optional(), threadId: id.optional() }),
    upload: true,
    output: photo,
  },
  get: {
    method: 'GET',
    path: '/media/:id',
    summary: "A photo, for a member's token or a signature made for a member",
    access: 'public',
    params: idParams,
    query: z.object({ signature: text(200).optional() }),
    output: 'file',
  },
});
