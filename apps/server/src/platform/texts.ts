import { localDistance } from '@repair/contract/distance';
import { DEFAULT_LANGUAGE, type Language } from '@repair/contract/languages';
import { createInstance } from 'i18next';

import { translations } from '#translations/index';

type Values = Record<string, unknown>;

/** A text whose reader is not known yet. It fills a `{{blank, phrase}}`, in that reader's language. */
export interface Phrase {
  key: string;
  values?: Values;
}

const i18n = createInstance();
void i18n.init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: translations,
  initAsync: false,
  // Texts go to JSON and SMS; pages escape them in `html`.
  interpolation: { escapeValue: false },
});

/** Only for arguments that have few possible values: nothing is ever forgotten. */
function remembered<Args extends unknown[], Result>(make: (...args: Args) => Result) {
  const results = new Map<string, Result>();
  return (...args: Args) => {
    const id = args.join(' ');
    const result = results.get(id) ?? make(...args);
    results.set(id, result);
    return result;
  };
}

// Finding a key is most of what i18next spends on a text.
const templateOf = remembered((lng: Language, key: string | string[], count?: number) =>
  i18n.t(key, { lng, skipInterpolation: true, ...(count !== undefined && { count }) }),
);

/** With several keys, the first that exists is used. */
export function translate(language: Language, key: string | string[], values: Values = {}): string {
  const count = typeof values.count === 'number' ? values.count : undefined;
  const template = templateOf(language, key, count);
  return template.includes('{{')
    ? i18n.services.interpolator.interpolate(template, values, language, {})
    : template;
}

export type Say = (key: string, values?: Values) => string;

/** Translates keys that all start with `prefix`. */
export const textsUnder =
  (language: Language, prefix: string): Say =>
  (key, values) =>
    translate(language, prefix + key, values);

// i18next's own formats are cached by the text's values, so each new value would make and keep one.
const numberFormat = remembered((locale: string) => new Intl.NumberFormat(locale));
const unitFormat = remembered(
  (locale: string, unit: string) => new Intl.NumberFormat(locale, { style: 'unit', unit }),
);
const dateFormat = remembered(
  (locale: string) => new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' }),
);

function addFormat<Value>(
  name: string,
  format: (value: Value, language: Language, values: Values) => string,
) {
  i18n.services.formatter?.add(name, (value: Value, language, values: Values) =>
    format(value, language as Language, values),
  );
}

addFormat('category', (code: string, language) => translate(language, `categories:${code}`));
addFormat('date', (date: Date, language) => dateFormat(language).format(date));
addFormat('number', (value: number, language) => numberFormat(language).format(value));
addFormat('phrase', (phrase: Phrase | string, language) =>
  typeof phrase === 'string' ? phrase : translate(language, phrase.key, phrase.values),
);
addFormat('distance', (km: number, language, { country }) => {
  const { length, unit } = localDistance(km, String(country));
  return unitFormat(`${language}-${String(country)}`, unit).format(length);
});
