/** Only a browser has a tab to name. */
export const setPageTitle: (title: string) => void = () => undefined;
