/** Only a browser has a page whose language a screen reader must be told. */
export const setPageLanguage: (locale: string) => void = () => undefined;
