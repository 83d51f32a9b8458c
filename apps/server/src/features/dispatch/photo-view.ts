import { mediaRoutes } from '@repair/contract/media';
import type { Photo } from '@repair/contract/requests';
import { fillPath } from '@repair/contract/route';

import type { Context } from '#platform/context';
import { signPath } from '#platform/signatures';

import type { PhotoRow } from './tables';

export const photoLink = (context: Context, id: string, readerId: string) =>
  signPath(context, fillPath(mediaRoutes.get, { id }), readerId);

export const photoView = (
  context: Context,
  { id, width, height }: Pick<PhotoRow, 'id' | 'width' | 'height'>,
  readerId: string,
): Photo => ({ id, width, height, url: photoLink(context, id, readerId) });
