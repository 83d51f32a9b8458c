import { alertRoutes } from '@repair/contract/alerts';
import { networkRoutes } from '@repair/contract/network';
import { expect, test } from 'vitest';

import { DAY, HOUR } from '#platform/clock';
import { addContact, family, linkIn, linkSentTo, readAlert, sendAlert } from '#testing/alerts';
import { withScriptedNotifier } from '#testing/scripted-notifier';
import { useTestServer } from '#testing/test-server';
import { HOME } from '#testing/world';

const world = useTestServer();

const open = (link, options) => world.stranger.fetch(link, options);
const press = (link, field) =>
  open(link, {
    method: 'POST',
    body: Buffer.from(field),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  });

async function callForHelp(fields = {}) {
  const people = await family(world);
  const alert = await sendAlert(people.ada, 'help_needed', { ...HOME, ...fields });
  return { ...people, alert, link: await linkSentTo(world, people.mum.phone) };
}

test('the page shows the call as text, and opening it changes nothing', async () => {
  const { ada, alert, link } = await callForHelp({ note: '<img src=x> upstairs' });
  await world.advance(125);
  const before = await readAlert(ada, alert);
  await open(`${link}?answer=on_it&texts=stop`, { method: 'HEAD' });
  const { text } = await open(`${link}?answer=on_it&texts=stop`);
  for (const part of [
    'Ada Rivera needs help',
    '&#60;img src=x&#62;',
    'Sent 2 minutes ago',
    'query=42.36713%2C-71.10566',
  ])
    expect(text).toContain(part);
  expect(await readAlert(ada, alert)).toEqual(before);
  expect(JSON.stringify(before)).not.toContain(link.slice(-20));
  expect((await press(link, 'answer=maybe')).status).toBe(400);
});

test('answers from the link and from the app reach everyone', async () => {
  const { ada, ben, alert, link } = await callForHelp();
  expect((await press(link, 'answer=on_it')).status).toBe(303);
  expect((await ben.call(alertRoutes.overview)).calls).toMatchObject([
    { senderName: 'Ada Rivera' },
  ]);
  const answering = { params: alert, body: { answer: 'called_emergency' } };
  expect(await ben.call(alertRoutes.answer, answering)).toMatchObject({
    myAnswer: 'called_emergency',
    otherAnswers: [{ label: 'Mum', answer: 'on_it' }],
  });
  expect(await (await world.person()).outcome(alertRoutes.answer, answering)).toBe(
    '404 link_ended',
  );
  const { text } = await open(link);
  expect(text).toContain('Ben has called emergency services');
  expect(text).not.toContain('have not been called');
  expect((await world.sent(ada.id))[0].text).toContain('Mum is on it');

  await world.advance(HOUR);
  expect(await readAlert(ada, alert)).toMatchObject({
    unanswered: false,
    recipients: [{ answer: 'called_emergency' }, { answer: 'on_it' }],
  });
  expect(JSON.stringify(await world.sent())).not.toContain('Reminder');
});

test('"I can\'t help" is no answer: one reminder goes at 3 minutes, by text too', async () => {
  const { ada, ben, mum, alert, link } = await callForHelp();
  await press(link, 'answer=cannot_help');
  const reminded = async () =>
    (await world.sent()).filter(({ text }) => text.startsWith('Reminder')).map(({ to }) => to);
  await world.advance(179);
  expect(await reminded()).toEqual([]);
  await world.advance(1);
  expect((await readAlert(ada, alert)).unanswered).toBe(true);
  expect((await world.sent(ada.id)).at(-1).text).toContain('Call someone now');
  await press(link, 'answer=on_it');
  await press(link, 'answer=cannot_help');
  await world.advance(HOUR);
  expect((await reminded()).sort()).toEqual([ben.id, ben.phone, mum.phone].sort());
});

test('the reminder still goes when the only helper backs out later', async () => {
  const { mum, link } = await callForHelp();
  await press(link, 'answer=on_it');
  await world.advance(600);
  await press(link, 'answer=cannot_help');
  await world.advance(1);
  expect((await world.sent(mum.phone)).at(-1).text).toMatch(/^Reminder/);
});

test('the all-clear shows on old links, and a Help refused by the minute rule reopens the call', async () => {
  const { ada, ben, alert, link } = await callForHelp();
  await press(link, 'answer=on_it');
  const safe = await sendAlert(ada, 'safe');
  await press(link, 'answer=called_emergency');
  expect((await open(link)).text).toContain('All clear: Ada Rivera is safe');
  expect(await readAlert(ada, alert)).toMatchObject({ open: false, replacedBy: { id: safe.id } });
  expect((await ben.call(alertRoutes.overview)).calls).toEqual([]);

  const sent = await world.sent();
  const again = await ada.outcome(alertRoutes.send, { body: { status: 'help_needed' } });
  expect(again).toBe('429 alert_too_soon');
  expect(await world.sent()).toEqual(sent);
  expect((await open(link)).text).toContain('Ada Rivera needs help');
  expect((await ada.call(alertRoutes.overview)).latest).toMatchObject({
    id: alert.id,
    open: true,
    recipients: [{ answer: null }, { answer: null }],
  });
  await world.advance(180);
  expect((await world.sent(ben.phone))[0].text).toMatch(/^Reminder/);
});

test('a link ends after 7 days, or when its contact is removed', async () => {
  const { ada, ben, mum, contacts, link } = await callForHelp();
  await world.advance(7 * DAY - 1);
  expect((await open(link)).status).toBe(200);
  await world.advance(1);
  expect(await open(link)).toMatchObject({
    status: 404,
    text: expect.stringMatching(/has ended.*In an emergency, call 911/s),
  });
  expect((await ben.call(alertRoutes.listReceived)).items).toEqual([]);

  await sendAlert(ada, 'safe');
  const newer = await linkSentTo(world, mum.phone);
  await ada.call(networkRoutes.remove, { params: contacts.mum });
  await addContact(ada, 'Mum', mum.phone);
  for (const dead of [newer, '/a/unknown', '/a/%00']) {
    expect((await open(dead)).status).toBe(404);
    expect((await press(dead, 'texts=stop')).status).toBe(404);
  }
});

test('an opt-out holds for the number: any sender, reminders and texts after a failed push', async () => {
  const notifier = Object.assign(await withScriptedNotifier(world), { push: () => 'failed' });
  const { ada, ben, mum } = await family(world);
  await sendAlert(ada, 'safe');
  await world.sent();
  const links = [ben, mum].map(({ phone }) => linkIn(notifier.textsTo(phone)[0]));
  for (const link of links) await press(link, 'texts=stop');
  expect((await open(links[1])).text).toContain('Texts are stopped');
  expect((await addContact(ben, 'Gran', mum.phone)).reach).toBe('opted_out');
  expect((await ben.call(networkRoutes.memberships)).textsStopped).toBe(true);
  const stored = await world.db.selectFrom('text_opt_outs').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(mum.phone.slice(2));

  const alert = await sendAlert(ada, 'help_needed');
  await world.advance(180);
  const { deliveries, recipients } = await readAlert(ada, alert);
  expect(deliveries.map(({ reason }) => reason)).toEqual(['refused', 'opted_out', 'opted_out']);
  expect(recipients[1]).toMatchObject({ state: 'failed', canRetry: false });
  for (const { phone } of [ben, mum]) expect(notifier.textsTo(phone)).toHaveLength(1);

  await press(links[1], 'texts=allow');
  await ben.call(networkRoutes.setTexts, { body: { stopped: false } });
  await ada.call(alertRoutes.retry, { params: alert });
  await world.sent();
  expect((await readAlert(ada, alert)).recipients.map(({ state }) => state)).toEqual([
    'sent',
    'sent',
  ]);
});
