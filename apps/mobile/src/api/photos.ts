import { mediaRoutes } from '@repair/contract/media';
import type { RouteInput } from '@repair/contract/route';

import { ApiError } from '@/api/api-error';
import { call } from '@/api/client';
import { i18n } from '@/lib/i18n';
import { keptFileUri } from '@/lib/storage/kept-files';

export async function uploadPhoto(
  keptFile: string | null,
  query: RouteInput<typeof mediaRoutes.upload>['query'],
  controls: { signal: AbortSignal; onProgress: (fraction: number) => void },
) {
  const uri = keptFile && keptFileUri(keptFile);
  if (!uri) throw new ApiError('refused', { status: 400, message: i18n.t('photos:problems.gone') });
  const file = { uri, name: 'photo.jpg', type: 'image/jpeg' };
  return call(mediaRoutes.upload, { query, file, ...controls });
}
