import { randomUUID } from 'node:crypto';

import { alertRoutes } from '@repair/contract/alerts';
import { householdRoutes } from '@repair/contract/household';
import { networkRoutes } from '@repair/contract/network';
import { SegmentedMessage } from 'sms-segments-calculator';
import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '#platform/clock';
import { addContact, family, linkIn, readAlert, sendAlert } from '#testing/alerts';
import { hang, unreachable, withScriptedNotifier } from '#testing/scripted-notifier';
import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';
import { HOME, north } from '#testing/world';

const world = useTestServer();
const ADDRESS = '795 Massachusetts Avenue, Cambridge, MA 02139';

async function deliveriesOf(sender, alert) {
  await world.sent();
  const { deliveries } = await readAlert(sender, alert);
  return deliveries.map(({ channel, state, reason }) => [channel, state, reason].join(' ').trim());
}
const tryToSend = (sender, body) => sender.outcome(alertRoutes.send, { body });

test('"We Are Safe" is one push and one text, and the sender hears of it live', async () => {
  const { ada, ben, mum } = await family(world);
  const socket = await openSocket(ada);
  const alert = await sendAlert(ada, 'safe');
  expect(await deliveriesOf(ada, alert)).toEqual(['push sent', 'sms sent']);
  expect((await world.sent()).map(({ to }) => to).sort()).toEqual([ben.id, mum.phone].sort());
  expect(await socket.all('refresh')).toContainEqual({ type: 'refresh', topic: 'alerts' });
  expect(await ben.outcome(alertRoutes.get, { params: alert })).toBe('404 not_found');
  expect((await ada.call(alertRoutes.list)).items).toMatchObject([{ id: alert.id }]);
  socket.close();
});

test('an id is one alert, and a refused alert leaves no trace', async () => {
  const { ada, ben } = await family(world);
  const body = { id: randomUUID(), status: 'help_needed', note: 'Upstairs', ...HOME };
  expect(await tryToSend(ben, body)).toBe('409 no_contacts');
  expect(await tryToSend(ada, { ...body, lng: undefined })).toBe('400 invalid_input');
  expect(await tryToSend(ada, body)).toBe('200');
  expect(await tryToSend(ada, { ...body, ageMs: 9000 })).toBe('200');
  expect(await tryToSend(ada, { ...body, note: 'Downstairs' })).toBe('409 id_reused');
  expect(await tryToSend(ben, body)).toBe('404 not_found');
  expect(await world.sent()).toHaveLength(2);
});

test('a text gives the facts first and the link last, and says what its place is', async () => {
  const { ada, mum } = await family(world);
  async function linesOf(fields) {
    await world.advance(MINUTE);
    await sendAlert(ada, 'help_needed', fields);
    return (await world.sent(mum.phone)).at(-1).text.split('\n');
  }
  expect((await linesOf({}))[1]).toBe('Location unknown.');
  await ada.call(householdRoutes.save, { body: { address: ADDRESS, ...HOME } });
  expect(await linesOf({ ...HOME, note: 'We’re {{link}}\n$t(a)' })).toEqual([
    'Ada Rivera needs help',
    `Current location: ${ADDRESS} / 42.36713, -71.10566`,
    `"We're {{link}} $t(a)"`,
    'Emergency services have not been called.',
    expect.stringMatching(/^Answer or stop texts: http:\S+\/a\/\w{20}$/),
  ]);
  expect((await linesOf({ ...north(1), accuracyM: 2000 })).slice(1, 3)).toEqual([
    'Current location: 42.37612, -71.10566 (+/- 2000 m)',
    `Home address: ${ADDRESS}`,
  ]);
  expect((await linesOf({}))[1]).toBe(`Home address: ${ADDRESS}`);
  expect((await linesOf({ ...north(1), ageMs: 750_000 }))[1]).toMatch(
    /^Last known location, 12 minutes ago: Cambridge, MA \d{5} \/ 42.37612, -71.10566$/,
  );
});

test('a home known only by its postcode is named beside a fix nearby, and never pinned', async () => {
  const { ada, mum } = await family(world);
  await ada.call(householdRoutes.save, { body: { address: ADDRESS } });
  expect((await sendAlert(ada, 'safe')).place).toMatchObject({ source: 'home', point: null });
  await sendAlert(ada, 'help_needed', HOME);
  const { text } = (await world.sent(mum.phone)).at(-1);
  expect(text).toContain(`Current location: 42.36713, -71.10566\nHome address: ${ADDRESS}`);
  expect((await world.stranger.fetch(linkIn(text))).text).toContain(ADDRESS);
  await world.advance(MINUTE);
  expect((await sendAlert(ada, 'safe', north(50))).place.homeAddress).toBeNull();
});

test.each([
  [
    'a long note',
    'The water is rising fast. '.repeat(30),
    2,
    /"The water is rising fast\..*\.\.\."/,
  ],
  ['an emoji', 'On the roof 🙏', 2, /"On the roof"/],
  ['Chinese', '我们被困在二楼请快来'.repeat(30), 4, /"我们被困在二楼请快来.*\.\.\."/],
])('with %s, the note gives way and the place does not', async (_, note, segments, kept) => {
  const { ada, mum } = await family(world);
  await ada.call(householdRoutes.save, { body: { address: ADDRESS, ...HOME } });
  await sendAlert(ada, 'help_needed', { note });
  const [{ text }] = await world.sent(mum.phone);
  expect(new SegmentedMessage(text).segmentsCount).toBe(segments);
  expect(text).toMatch(kept);
  expect(text).toContain(ADDRESS);
  expect((await world.stranger.fetch(linkIn(text))).text).toContain(note.trim());
});

test('a status waits a minute; the other goes at once and stops texts that have not left', async () => {
  const notifier = await withScriptedNotifier(world);
  const { ada, mum } = await family(world);
  notifier.sms = unreachable;
  const help = await sendAlert(ada, 'help_needed');
  await world.advance(20);
  const refused = await ada.attempt(alertRoutes.send, { body: { status: 'help_needed' } });
  expect([refused.status, refused.headers['retry-after']]).toEqual([429, '40']);
  expect((await ada.call(alertRoutes.overview)).waitSeconds).toEqual({ safe: 0, help_needed: 40 });
  expect(await deliveriesOf(ada, help)).toEqual(['push sent', 'sms queued']);

  notifier.sms = () => 'sent';
  notifier.calls.length = 0;
  await sendAlert(ada, 'safe');
  await world.advance(HOUR);
  expect(await deliveriesOf(ada, help)).toEqual(['push sent', 'sms failed superseded']);
  expect(notifier.textsTo(mum.phone)).toEqual([expect.stringMatching(/^All clear: Ada Rivera/)]);
  expect(await ada.outcome(alertRoutes.retry, { params: help })).toBe('409 alert_closed');
});

test('sends under way when the all-clear comes are neither repeated nor followed', async () => {
  const notifier = await withScriptedNotifier(world);
  const { ada, ben, mum } = await family(world);
  const [push, sms] = [hang(), hang()];
  Object.assign(notifier, { push: push.answer, sms: sms.answer });
  const help = await sendAlert(ada, 'help_needed');
  await Promise.all([push.reached, sms.reached]);
  await sendAlert(ada, 'safe');
  Object.assign(notifier, { push: () => 'sent', sms: () => 'sent' });
  for (const held of [push, sms]) held.release(unreachable);
  await world.sent();
  await world.advance(MINUTE);
  expect(await deliveriesOf(ada, help)).toEqual([
    'push failed unreachable',
    'sms failed superseded',
  ]);
  expect(notifier.textsTo(ben.phone)).toEqual([]);
  expect(notifier.textsTo(mum.phone).map((text) => text.slice(0, 9))).toEqual([
    'Ada River',
    'All clear',
  ]);
});

test.each([
  ['refused', () => 'failed'],
  ['unreachable', unreachable],
])('a push that is %s is followed by a text at once', async (reason, push) => {
  const notifier = Object.assign(await withScriptedNotifier(world), { push });
  const { ada, ben } = await family(world);
  const alert = await sendAlert(ada, 'help_needed');
  expect(await deliveriesOf(ada, alert)).toEqual([`push failed ${reason}`, 'sms sent', 'sms sent']);
  expect(notifier.textsTo(ben.phone)).toEqual([expect.stringContaining('/a/')]);
});

test('a retry goes only to those who failed, and what a gateway holds stays queued', async () => {
  const notifier = await withScriptedNotifier(world);
  const { ada, mum } = await family(world);
  const dad = await addContact(ada, 'Dad', world.newPhone());
  notifier.sms = ({ to }) => (to === dad.phone ? 'queued' : 'failed');
  const alert = await sendAlert(ada, 'safe');
  expect(await deliveriesOf(ada, alert)).toEqual(['push sent', 'sms failed refused', 'sms queued']);
  notifier.sms = () => 'sent';
  notifier.calls.length = 0;
  await Promise.all([1, 2].map(() => ada.call(alertRoutes.retry, { params: alert })));
  await world.advance(HOUR);
  expect(await deliveriesOf(ada, alert)).toEqual(['push sent', 'sms sent', 'sms queued']);
  expect(notifier.calls.map(({ to }) => to)).toEqual([mum.phone]);
});

test('removing a contact stops their waiting text', async () => {
  const notifier = Object.assign(await withScriptedNotifier(world), { sms: unreachable });
  const { ada, mum, contacts } = await family(world);
  const alert = await sendAlert(ada, 'safe');
  await world.sent();
  await ada.call(networkRoutes.remove, { params: contacts.mum });
  await world.advance(HOUR);
  expect(await deliveriesOf(ada, alert)).toEqual(['push sent', 'sms failed removed']);
  expect(notifier.textsTo(mum.phone)).toHaveLength(1);
});

test('a number that is out of room keeps no other from its text', async () => {
  const { ada } = await family(world);
  for (let count = 0; count < 20; count++) {
    await sendAlert(ada, 'safe');
    await world.advance(MINUTE);
  }
  await addContact(ada, 'Dad', world.newPhone());
  expect(await deliveriesOf(ada, await sendAlert(ada, 'safe'))).toEqual([
    'push sent',
    'sms failed text_limit',
    'sms sent',
  ]);
});

test('"safe" is capped, and leaves room for help, its all-clear and other senders', async () => {
  const { ada, ben, mum } = await family(world);
  let last;
  for (let count = 0; count < 50; count++) {
    last = await sendAlert(ada, 'safe');
    await world.advance(MINUTE);
  }
  expect(await world.sent(mum.phone)).toHaveLength(20);
  expect(await deliveriesOf(ada, last)).toEqual(['push sent', 'sms failed text_limit']);
  expect(await tryToSend(ada, { status: 'safe' })).toBe('429 too_many_alerts');
  for (const status of ['help_needed', 'safe'])
    expect(await deliveriesOf(ada, await sendAlert(ada, status))).toEqual([
      'push sent',
      'sms sent',
    ]);
  await addContact(ben, 'Gran', mum.phone);
  expect(await deliveriesOf(ben, await sendAlert(ben, 'safe'))).toEqual(['sms sent']);
});
