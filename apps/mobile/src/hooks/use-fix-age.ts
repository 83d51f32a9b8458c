import { useTechnician } from '@/api/technician';
import { useNow } from '@/hooks/use-now';
import { useSharing } from '@/stores/sharing';

/** Seconds since the newest position that the server holds was measured; Infinity with none. */
export function useFixAge() {
  const { data, dataUpdatedAt } = useTechnician();
  const reportedAt = useSharing((sharing) => sharing.lastFixAt) ?? -Infinity;
  const knownAt = dataUpdatedAt - (data?.fixAgeSeconds ?? Infinity) * 1000;
  return Math.max(0, useNow() - Math.max(reportedAt, knownAt)) / 1000;
}
