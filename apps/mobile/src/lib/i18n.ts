import { DEFAULT_LANGUAGE, type Language } from '@repair/contract/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { deviceRegion, wantedLanguage } from '@/lib/language';
import { translations } from '@/translations';
import { downloadableLanguages } from '@/translations/other-languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof translations.en;
  }
}

/** Numbers and dates keep the habits of the device's region in any language. */
const localeOf = (language: Language) => [language, deviceRegion()].filter(Boolean).join('-');

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: translations,
  lng: localeOf(wantedLanguage() in translations ? wantedLanguage() : DEFAULT_LANGUAGE),
  load: 'languageOnly',
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React already keeps text as text.
  interpolation: { escapeValue: false },
});

export const isWantedLanguageShown = () => i18n.language === localeOf(wantedLanguage());

/** Rejects when a browser cannot download the language. The one on show then stays. */
export async function showWantedLanguage() {
  const language = wantedLanguage();
  const download = downloadableLanguages[language];
  if (download && !i18n.hasResourceBundle(language, 'common')) {
    for (const [namespace, texts] of Object.entries(await download())) {
      i18n.addResourceBundle(language, namespace, texts);
    }
  }
  // The choice can change during a download.
  if (language === wantedLanguage() && !isWantedLanguageShown()) {
    await i18n.changeLanguage(localeOf(language));
  }
}

/** For keys known only at run time, such as those that a schema's issue names. */
export const translateKey = (key: string, values?: Record<string, unknown>): string =>
  i18n.t(key, { ...values, defaultValue: i18n.t('validation:invalid') });
