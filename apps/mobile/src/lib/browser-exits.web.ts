import type { Stop } from './listeners';

let interceptBack: ((event: Event) => void) | undefined;

// The app's entry loads this first, so that it hears Back before the router does. The router
// answers by resetting all its screens, which no screen can refuse.
addEventListener('popstate', (event) => interceptBack?.(event));

/** Has the browser ask before a reload or a close, and turns its Back button into `onBack`. */
export function guardBrowserExits(onBack: () => void): Stop {
  const warn = (event: Event) => event.preventDefault();
  let undoing = false;
  interceptBack = (event) => {
    event.stopImmediatePropagation();
    undoing = !undoing;
    if (undoing) history.forward();
    else onBack();
  };
  addEventListener('beforeunload', warn);
  return () => {
    interceptBack = undefined;
    removeEventListener('beforeunload', warn);
  };
}
