import { LANGUAGES } from '@repair/contract/languages';

import { translations } from '.';

/** Each text as its key and its placeholders, such as "home.calm.greeting {{name}}". */
const outline = (texts, path = []) =>
  typeof texts === 'string'
    ? [[path.join('.'), ...(texts.match(/{{.*?}}/g) ?? []).sort()].join(' ')]
    : Object.entries(texts).flatMap(([key, inner]) => outline(inner, [...path, key]));

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has every English text, with the same placeholders',
  (language) => {
    expect(outline(translations[language]).sort()).toEqual(outline(translations.en).sort());
  },
);
