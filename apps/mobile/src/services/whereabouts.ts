import { create } from 'zustand';

import { locate, type Located } from '@/lib/location/locate';
import { LOCATION_WAIT_MS } from '@/lib/requests/place';

const FRESH_MS = 2 * 60 * 1000;

/** Where the person raising a request is. Null while the phone is looking. */
export const useWhereabouts = create<{ located: Located | null }>(() => ({ located: null }));

let latest: { startedAt: number; result: Promise<Located> } | null = null;

export function locateAfresh() {
  const attempt = { startedAt: Date.now(), result: locate({ waitMs: LOCATION_WAIT_MS }) };
  latest = attempt;
  useWhereabouts.setState({ located: null });
  void attempt.result.then((located) => latest === attempt && useWhereabouts.setState({ located }));
  return attempt.result;
}

/** Joins the search that began when the flow opened, unless that was long ago. */
export const locateUnlessFresh = () =>
  latest && Date.now() - latest.startedAt < FRESH_MS ? latest.result : locateAfresh();
