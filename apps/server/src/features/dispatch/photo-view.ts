import type { Photo } from '@repair/contract/requests';

import type { Context } from '#platform/context';
import { signPath } from '#platform/signatures';

import type { PhotoRow } from './tables';

export const photoView = (
  context: Context,
  { id, width, height }: Pick<PhotoRow, 'id' | 'width' | 'height'>,
  readerId: string,
): Photo => ({ id, width, height, url: signPath(context, `/media/${id}`, readerId) });
