import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { translations } from '@/translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof translations.en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: translations,
  lng: getLocales()[0].languageCode ?? undefined,
  supportedLngs: Object.keys(translations),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React already keeps text as text.
  interpolation: { escapeValue: false },
});

/** For keys known only at run time, such as those that a schema's issue names. */
export const translateKey = (key: string, values?: Record<string, unknown>): string =>
  i18n.t(key, { ...values, defaultValue: i18n.t('validation:invalid') });
