import type { Point } from '@repair/contract/geo';

import type { Context } from '#platform/context';

import { loadZipDirectory } from './zip-codes';

/** A name too coarse to find a home by, such as "Cambridge, MA 02139". */
export async function describeArea({ settings }: Context, point: Point): Promise<string | null> {
  const zip = (await loadZipDirectory(settings.country)).nearest(point);
  return zip ? `${zip.city}, ${zip.state} ${zip.code}` : null;
}
