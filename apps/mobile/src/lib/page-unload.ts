/** Has a browser ask before it closes or reloads the page. A phone has no such moment. */
export const warnBeforeUnload = (): (() => void) | undefined => undefined;
