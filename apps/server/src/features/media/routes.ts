import { mediaRoutes } from '@repair/contract/media';

import type { Feature } from '#platform/registry';

import { addPhoto } from './add-photo';
import { openPhoto } from './open-photo';

export const media: Feature = ({ context, route }) => {
  route(mediaRoutes.upload, ({ caller, query, readFile }) =>
    addPhoto(context, caller, query, readFile),
  );

  route(mediaRoutes.get, async ({ caller, params, query, reply }) => {
    const file = await openPhoto(context, params.id, caller, query.signature);
    return reply.type('image/jpeg').header('cache-control', 'private, max-age=600').send(file);
  });
};
