import { DEFAULT_LANGUAGE, LANGUAGES } from '@repair/contract/languages';
import { type Expression, sql } from 'kysely';

import { translate } from '#platform/texts';

/** What is stored in place of something erased, in the language of the user who will read it. */
export function erasedLabel(what: 'address' | 'contact' | 'name', readerId: Expression<unknown>) {
  const labels = LANGUAGES.map((language) => [
    language,
    translate(language, `deletion:erased.${what}`),
  ]);
  return sql<string>`${JSON.stringify(Object.fromEntries(labels))}::jsonb ->> coalesce(
    (select language from users reader where reader.id = ${readerId}), ${DEFAULT_LANGUAGE}
  )`;
}
