import type { Stop } from './listeners';

/** Has the browser ask before a reload or a close, and turns its Back button into `onBack`. */
export function guardBrowserExits(onBack: () => void): Stop {
  const guard = new AbortController();
  const options = { capture: true, signal: guard.signal };
  let undoing = false;

  // The router answers Back by resetting all its screens, which no screen can refuse.
  function undoBack(event: Event) {
    event.stopImmediatePropagation();
    undoing = !undoing;
    if (undoing) history.forward();
    else onBack();
  }

  addEventListener('popstate', undoBack, options);
  addEventListener('beforeunload', (event) => event.preventDefault(), options);
  return () => guard.abort();
}
