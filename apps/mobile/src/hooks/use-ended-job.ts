import { useWork } from '@/api/work';
import { useHeldJob } from '@/stores/held-job';

/** The job that the technician no longer has, until they dismiss the news. */
export function useEndedJob() {
  const held = useHeldJob((state) => state.job);
  return useWork().data?.job === null ? held : null;
}
