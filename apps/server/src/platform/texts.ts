import { createInstance } from 'i18next';

import { english } from '#translations/index';

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: english },
  initAsync: false,
  // Texts go to JSON and SMS; pages escape them in `html`.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('category', (code: string) => i18n.t(`categories:${code}`));

/** With several keys, the first that exists is used. */
export const translate = (key: string | string[], values: Record<string, unknown> = {}): string =>
  i18n.t(key, {
    replace: values,
    ...(typeof values.count === 'number' && { count: values.count }),
  });
