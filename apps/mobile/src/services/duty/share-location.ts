import type { Point } from '@repair/contract/geo';
import { isTravelling } from '@repair/contract/request-status';
import { QueryObserver } from '@tanstack/react-query';

import { queryClient } from '@/api/query-client';
import { technicianQuery } from '@/api/technician';
import { workQuery } from '@/api/work';
import { onResume } from '@/lib/foreground';
import { createListeners, type Stop, stopAll } from '@/lib/listeners';
import { locate, type Located } from '@/lib/location/locate';
import { createTimer } from '@/lib/timing';
import { doubtBackgroundUpdates, setBackgroundPace } from '@/services/duty/background-updates';
import {
  isFixDue,
  makeFixDue,
  msUntilDue,
  paceMs,
  reportFix,
  RETRY_MS,
  setDuty,
} from '@/services/duty/report-fix';
import { runWhile } from '@/services/while-signed-in';
import { onBackOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { type Duty, useSharing } from '@/stores/sharing';

const FIX_WAIT_MS = 8000;

const freshFixWanted = createListeners();
/** For a "Try again" button, and after location has been allowed. */
export const shareLocationNow = freshFixWanted.emit;

export function shareSamplePosition(sample: Point) {
  useSharing.setState({ sample });
  shareLocationNow();
}

async function takeFix(): Promise<Located> {
  const { sample } = useSharing.getState();
  return sample
    ? { fix: { ...sample, accuracyM: null, ageMs: 0 } }
    : locate({ waitMs: FIX_WAIT_MS, ask: false });
}

const cachedWork = () => queryClient.getQueryData(workQuery.queryKey);

function dutyFromQueries(): Duty | null {
  const technician = queryClient.getQueryData(technicianQuery.queryKey);
  const job = cachedWork()?.job;
  if (job && isTravelling(job.status)) return 'on_job';
  if (technician === undefined || job === undefined) return null;
  return technician?.available ? 'waiting' : 'off';
}

function updateBackgroundPace() {
  const { duty } = useSharing.getState();
  if (duty === null) return;
  // The pace can change only in the foreground, and an acceptance may be confirmed after the
  // technician has left for the maps app. So an offer already quickens it.
  void setBackgroundPace(duty === 'off' ? null : paceMs(cachedWork()?.offer ? 'on_job' : duty));
}

function followQueries({ isFetching } = { isFetching: false }) {
  const duty = dutyFromQueries();
  if (duty && !isFetching) setDuty(duty);
  updateBackgroundPace();
}

/** The phone's updates can pause, and a browser has none, so the app also asks on a timer. */
function askOnTimer(): Stop {
  const timer = createTimer();
  let round = 0;

  async function ask() {
    const thisRound = ++round;
    timer.clear();
    const { duty } = useSharing.getState();
    if (duty === null || duty === 'off') return;
    if (isFixDue()) {
      const { fix, reason } = await takeFix();
      if (thisRound !== round) return;
      if (fix) await reportFix(fix);
      else useSharing.setState({ problem: reason });
    }
    if (thisRound === round) timer.set(ask, msUntilDue() > 0 ? msUntilDue() : RETRY_MS);
  }

  function askNow() {
    makeFixDue();
    void ask();
  }

  askNow();
  return stopAll(
    useSharing.subscribe((now, before) => {
      if (now.duty !== before.duty) askNow();
    }),
    freshFixWanted.add(askNow),
    onBackOnline(askNow),
    () => {
      round++;
      timer.clear();
    },
  );
}

function shareAsTechnician(): Stop {
  const stop = stopAll(
    askOnTimer(),
    new QueryObserver(queryClient, technicianQuery).subscribe(followQueries),
    new QueryObserver(queryClient, workQuery).subscribe(followQueries),
    useSharing.subscribe((now, before) => {
      if (now.duty !== before.duty) updateBackgroundPace();
    }),
    freshFixWanted.add(() => {
      void doubtBackgroundUpdates();
      updateBackgroundPace();
    }),
    onResume(shareLocationNow),
  );
  void doubtBackgroundUpdates();
  followQueries();

  return () => {
    stop();
    setDuty(null);
    makeFixDue();
    useSharing.setState({ problem: null, sample: null, lastFixAt: null });
    // Android closes the screens when the app is swiped away; the technician is still on duty.
    if (useSession.getState().status !== 'starting') void setBackgroundPace(null);
  };
}

export const shareLocationOnDuty = () =>
  runWhile((user) => user.role === 'technician', shareAsTechnician);
