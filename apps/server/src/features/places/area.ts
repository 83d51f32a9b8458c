import type { Point } from '@repair/contract/geo';

import type { Context } from '#platform/context';

import { loadZipCodes } from './zip-codes';

/** A name too coarse to find a home by, such as "Cambridge, MA 02139". */
export async function describeArea(_context: Context, point: Point): Promise<string | null> {
  const zip = (await loadZipCodes()).nearest(point);
  return zip ? `${zip.city}, ${zip.state} ${zip.code}` : null;
}
