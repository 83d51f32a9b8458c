import type { RepairRequest } from '@repair/contract/requests';

import { createAccountStore } from '@/stores/account-store';

/** No address: a technician who is taken off a job must not keep it. */
export type HeldJob = Pick<RepairRequest, 'id' | 'category'>;

/** The technician's latest job. It outlasts the job, until they have been told how it ended. */
export const useHeldJob = createAccountStore<{ job: HeldJob | null }>('held-job', { job: null });

export const holdJob = ({ id, category }: HeldJob) =>
  useHeldJob.setState({ job: { id, category } });

export const forgetJob = () => useHeldJob.setState({ job: null });
