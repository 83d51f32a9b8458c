import type { Stop } from './listeners';

/** A phone has no way out that the navigator does not see. */
export const guardBrowserExits: (onBack: () => void) => Stop = () => () => undefined;
