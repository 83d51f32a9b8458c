export const bundledLanguages = {};

/** A browser downloads a language only when it is the one in use. */
export const downloadableLanguages = {
  es: async () => (await import('./es')).es,
};
