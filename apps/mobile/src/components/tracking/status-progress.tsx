import { JOB_STATUSES, type RequestStatus } from '@repair/contract/request-status';

import { statusTones } from '@/components/requests/status-pill';
import { Segments } from '@/components/ui/segments';

/** The stages that follow the search for a technician. */
export const MILESTONES: readonly RequestStatus[] = [...JOB_STATUSES, 'completed'];

export function StatusProgress({ status }: { status: RequestStatus }) {
  if (status === 'cancelled') return null;
  const reached = status === 'paid' ? MILESTONES.length : MILESTONES.indexOf(status) + 1;
  return <Segments total={1 + MILESTONES.length} filled={1 + reached} tone={statusTones[status]} />;
}
