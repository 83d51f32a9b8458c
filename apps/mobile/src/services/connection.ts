import { serviceRoutes } from '@repair/contract/service';

import { call } from '@/api/client';
import { onResume } from '@/lib/foreground';
import { type Stop, stopAll } from '@/lib/listeners';
import { onNetworkChange } from '@/lib/network';
import { backoffMs, createTimer } from '@/lib/timing';
import { onRecheckWanted, setOnline } from '@/stores/connection';

/** One failed call proves little, so `/health` decides, and is asked until it answers. */
export function watchConnection(): Stop {
  const retry = createTimer();
  let probing: AbortController | null = null;
  let failures = 0;

  function stopProbing() {
    retry.clear();
    probing?.abort();
    probing = null;
  }

  async function probe() {
    stopProbing();
    const own = (probing = new AbortController());
    const answered = await call(serviceRoutes.health, { signal: own.signal }).then(
      () => true,
      () => false,
    );
    if (own.signal.aborted) return;
    probing = null;
    setOnline(answered);
    if (answered) failures = 0;
    else retry.set(probe, backoffMs(failures++));
  }

  setOnline(true);
  return stopAll(
    onRecheckWanted(() => void (probing ?? probe())),
    onResume(probe),
    onNetworkChange((hasLink) => {
      if (!hasLink) setOnline(false);
      failures = 0;
      void probe();
    }),
    stopProbing,
  );
}
