import {
  MAX_FIX_ACCURACY_M,
  ON_JOB_FIX_INTERVAL_SECONDS,
  technicianRoutes,
  WAITING_FIX_INTERVAL_SECONDS,
} from '@repair/contract/technicians';

import { ApiError } from '@/api/api-error';
import { call } from '@/api/client';
import type { DeviceFix } from '@/lib/location/reading';
import { type Duty, useSharing } from '@/stores/sharing';

export const RETRY_MS = ON_JOB_FIX_INTERVAL_SECONDS * 1000;
/** The phone's own timer is not exact, and skipping an early fix would double the gap. */
const EARLY_MS = 1500;

export const paceMs = (duty: Duty | null) =>
  (duty === 'on_job' ? ON_JOB_FIX_INTERVAL_SECONDS : WAITING_FIX_INTERVAL_SECONDS) * 1000;

let dueAt = 0;
let dutyChanges = 0;

export const msUntilDue = () => dueAt - Date.now();
export const isFixDue = () => useSharing.getState().duty !== 'off' && msUntilDue() <= EARLY_MS;

export function makeFixDue() {
  dueAt = 0;
}

export function setDuty(duty: Duty | null) {
  if (duty === useSharing.getState().duty) return;
  dutyChanges++;
  useSharing.setState(duty === 'off' ? { duty, problem: null, sample: null } : { duty });
}

/** Posts a fix if one is due. A fix that fails is not queued: the next one is better. */
export async function reportFix(fix: DeviceFix) {
  if (!isFixDue()) return;
  const sentAt = Date.now();
  const changesBefore = dutyChanges;
  dueAt = sentAt + RETRY_MS;
  const isTooRough = (fix.accuracyM ?? 0) > MAX_FIX_ACCURACY_M;
  useSharing.setState({ problem: isTooRough ? 'too_rough' : null });
  if (isTooRough) return;
  try {
    const { duty } = await call(technicianRoutes.reportFix, { body: fix });
    useSharing.setState({ lastFixAt: sentAt - fix.ageMs });
    // A reply that was overtaken, as by accepting a job, must not slow the pace again.
    if (dutyChanges !== changesBefore) return;
    dueAt = sentAt + paceMs(duty);
    setDuty(duty);
  } catch (error) {
    if (error instanceof ApiError && [403, 404].includes(error.status ?? 0)) setDuty('off');
  }
}
