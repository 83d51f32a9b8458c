import type { Stop } from '@/lib/listeners';

// netinfo ignores these two events in Chromium.
export function onNetworkChange(listener: (hasLink: boolean) => void): Stop {
  const listening = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: listening.signal });
  window.addEventListener('offline', () => listener(false), { signal: listening.signal });
  return () => listening.abort();
}
