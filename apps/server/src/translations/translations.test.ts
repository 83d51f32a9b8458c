import { accountRoutes } from '@repair/contract/accounts';
import { alertRoutes } from '@repair/contract/alerts';
import { chatRoutes } from '@repair/contract/chat';
import { deletionRoutes } from '@repair/contract/deletion';
import { householdRoutes } from '@repair/contract/household';
import { SegmentedMessage } from 'sms-segments-calculator';
import { expect, test } from 'vitest';

import { DAY } from '#platform/clock';
import { addContact, family, linkIn, readAlert, sendAlert } from '#testing/alerts';
import { scriptedNotifier } from '#testing/scripted-notifier';
import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';
import { HOME } from '#testing/world';

import { translations } from './index';

const world = useTestServer();
const ADDRESS = '795 Massachusetts Avenue, Cambridge, MA 02139';
const asking = (languages) => ({ headers: { 'accept-language': languages } });
const IN_SPANISH = asking('es-MX,es;q=0.9,en;q=0.8');

const speakSpanish = (person) => person.call(accountRoutes.updateMe, { body: { language: 'es' } });
const textsTo = async (to) => (await world.sent(to)).map(({ text }) => text);

/** Each key with each of its blanks. A language has its own plural forms, so those count as one. */
const outline = (texts, path = '') =>
  Object.entries(texts).flatMap(([name, text]) => {
    const key = `${path}/${name.replace(/_(zero|one|two|few|many|other)$/, '_plural')}`;
    if (typeof text !== 'string') return outline(text, key);
    expect(text, 'nesting is not resolved').not.toContain('$t(');
    return [key, ...(text.match(/{{.*?}}/g) ?? []).map((blank) => `${key} ${blank}`)];
  });

test('both languages have the same keys and blanks', () => {
  expect(new Set(outline(translations.es))).toEqual(new Set(outline(translations.en)));
});

test('errors, pages and a sign-in code follow the language of the request', async () => {
  const ada = await world.person();
  const refusal = async (options) =>
    (await ada.attempt(accountRoutes.updateMe, { body: { displayName: '' }, ...options })).body
      .error.message;
  expect(await refusal(IN_SPANISH)).toBe('displayName: Complete este campo.');
  expect(await refusal(asking('fr, es-US;q=0.5'))).toBe('displayName: Complete este campo.');
  for (const other of ['en-US,es;q=0.9', 'fr', ';;q=', ''])
    expect(await refusal(asking(other))).toBe('displayName: Fill this in.');

  const socket = await openSocket({ ...ada, ...IN_SPANISH });
  socket.send('{');
  expect((await socket.next('error')).message).toMatch(/^Eso no llegó completo/);
  socket.close();

  await world.stranger.call(accountRoutes.startSignIn, { body: ada.user, ...IN_SPANISH });
  expect(await textsTo(ada.phone)).toEqual([expect.stringMatching(/^\d{6} es su código de/)]);

  const occupants = [
    { label: 'Rosa', ageBand: 'senior' },
    { label: 'Ben', ageBand: 'child' },
  ];
  const { qrUrl } = await ada.call(householdRoutes.save, {
    body: { address: ADDRESS, ...HOME, occupants },
  });
  const page = async (path) => (await world.stranger.fetch(path, IN_SPANISH)).text;
  expect(await page(qrUrl)).toMatch(
    /lang="es".*Aquí viven 2 personas.*Adulto mayor.*Actualizado el 6 de enero de 2027/s,
  );
  expect((await world.stranger.fetch(qrUrl)).text).toMatch(/lang="en".*2 people live here/s);
  expect(await page(`/responder/${'A'.repeat(22)}`)).toMatch(/lang="es".*llame al 911/s);
  expect(await page(`/a/${'A'.repeat(20)}`)).toMatch(/lang="es".*Este enlace ya no está activo/s);
});

test("an alert is in each contact's language, or its sender's if they have no account", async () => {
  const { ada, ben, mum } = await family(world);
  const withoutApp = await world.person();
  await addContact(ada, 'Cy', withoutApp.phone);
  await speakSpanish(ada);
  await ada.call(householdRoutes.save, { body: { address: ADDRESS, ...HOME } });
  const alert = await sendAlert(ada, 'help_needed', { ...HOME, note: 'Mamá se cayó' });

  const [text] = await textsTo(mum.phone);
  expect(text.split('\n')).toEqual([
    'Ada Rivera necesita ayuda',
    `Ubicacion actual: ${ADDRESS} / 42.36713, -71.10566`,
    '"Mama se cayo"',
    'No se ha llamado a emergencias.',
    expect.stringMatching(/^Responder o darse de baja: http/),
  ]);
  expect(new SegmentedMessage(text).segmentsCount).toBe(2);
  expect(await textsTo(withoutApp.phone)).toEqual([expect.stringMatching(/^Ada Rivera needs/)]);
  expect(await textsTo(ben.id)).toEqual([expect.stringMatching(/needs help.*Mamá se cayó/s)]);

  await world.advance(120);
  const { text: page } = await world.stranger.fetch(linkIn(text), IN_SPANISH);
  expect(page).toMatch(/lang="es".*Enviado hace 2 minutos.*Yo me encargo/s);
  await ben.call(alertRoutes.answer, { params: alert, body: { answer: 'on_it' } });
  expect((await textsTo(ada.id)).at(-1)).toMatch(/^Ben se encarga/);
});

test("a notice is in its reader's language, with the country's unit of distance", async () => {
  const notifier = Object.assign(scriptedNotifier(), { push: () => 'failed' });
  await world.restart({ env: { COUNTRY: 'CA' }, providers: { notifier } });
  const [ada, tom] = [await world.person({ language: 'es' }), await world.technician()];
  await speakSpanish(tom);
  await world.submit(ada);
  const [{ id }] = (await ada.call(chatRoutes.threads)).items;
  await ada.call(chatRoutes.send, { params: { id }, body: { body: 'Hola' } });
  await (await world.support()).call(chatRoutes.send, { params: { id }, body: { body: 'Diga' } });
  await world.advance(10);

  const offer = expect.stringContaining('Daños por agua: un trabajo a 3 km.');
  expect(notifier.textsTo(tom.id)).toContainEqual(offer);
  expect(notifier.textsTo(tom.phone)).toContainEqual(offer);
  expect(notifier.textsTo(ada.id)).toContain('Soporte\nDiga');
});

test('what stands in for erased details is in the language of whoever is left to read it', async () => {
  const { id, requester, technician } = await world.job({ status: 'completed' });
  await speakSpanish(technician);
  await addContact(technician, 'Ada', requester.phone);
  const alert = await sendAlert(technician, 'safe');
  await requester.call(deletionRoutes.deleteMe);
  expect(JSON.stringify(await readAlert(technician, alert))).toContain('Contacto anterior');
  await world.advance(30 * DAY);

  const stored = (table, column, key, value) =>
    world.db.selectFrom(table).select(`${column} as text`).where(key, '=', value).execute();
  expect([
    ...(await stored('users', 'display_name', 'id', requester.id)),
    ...(await stored('requests', 'address', 'id', id)),
  ]).toEqual([{ text: 'Cuenta eliminada' }, { text: 'Dirección borrada' }]);
});
