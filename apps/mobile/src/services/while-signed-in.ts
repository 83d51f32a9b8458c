import type { User } from '@repair/contract/accounts';

import { type Stop, stopAll } from '@/lib/listeners';
import { useSession } from '@/stores/session';

/** Keeps a service running for as long as a signed-in user meets a condition, such as a role. */
export function runWhile(applies: (user: User) => boolean, start: () => Stop): Stop {
  let isRunning = false;
  let stop: Stop | undefined;

  function setRunning(shouldRun: boolean) {
    if (shouldRun === isRunning) return;
    isRunning = shouldRun;
    if (shouldRun) stop = start();
    else stop?.();
  }

  function follow() {
    const { user } = useSession.getState();
    setRunning(user !== null && applies(user));
  }

  follow();
  return stopAll(useSession.subscribe(follow), () => setRunning(false));
}
