import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { maskContacts } from './mask-contacts';

const read = (name) => JSON.parse(readFileSync(join(process.env.REAL_DATA_DIR, name), 'utf8'));

test('hides the contact in every contact line, and leaves every clean line alone', () => {
  const wrong = read('chat-lines.json').filter(({ text, mask, secret }) =>
    mask ? maskContacts(text).includes(secret) : maskContacts(text) !== text,
  );
  expect(wrong).toEqual([]);
});

test('hides the example numbers of every region in international form', () => {
  const written = read('phone-examples.json').flatMap((row) => [row.e164, row.international]);
  expect(written.filter((number) => /\d/.test(maskContacts(`it is ${number}`)))).toEqual([]);
});

test('hides at least 95% of national forms of seven digits or more', () => {
  const numbers = read('phone-examples.json')
    .map((row) => row.national)
    .filter((number) => number.replace(/\D/g, '').length >= 7);
  const shown = numbers.filter((number) => /\d/.test(maskContacts(`call me on ${number}`)));
  expect(shown.length / numbers.length).toBeLessThan(0.05);
});
