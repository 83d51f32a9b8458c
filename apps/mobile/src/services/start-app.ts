import { startCrashReports } from '@/lib/crash-reports';
import { onResume } from '@/lib/foreground';
import { type Stop, stopAll } from '@/lib/listeners';
import { watchConnection } from '@/services/connection';
import { retryEndedSessions } from '@/services/ended-sessions';
import { SIGNED_IN_SERVICES } from '@/services/features';
import { refreshAfterAbsence } from '@/services/live-data';
import { restoreSession, suspendSession } from '@/services/session';
import { runWhile } from '@/services/while-signed-in';
import { useSession } from '@/stores/session';

const startSignedInServices = () => stopAll(...SIGNED_IN_SERVICES.map((start) => start()));

/** Starts everything that works outside React. On return it is known who is signed in. */
export function startApp(): Stop {
  void startCrashReports();
  let stored = restoreSession();
  if (stored !== 'restored') useSession.setState({ status: 'signed_out' });

  return stopAll(
    onResume(() => {
      if (stored === 'unreadable') stored = restoreSession();
    }),
    watchConnection(),
    refreshAfterAbsence(),
    retryEndedSessions(),
    // In this order the signed-in services can tell a closing app from a sign-out.
    suspendSession,
    runWhile(() => true, startSignedInServices),
  );
}
