import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { MINUTE } from '#platform/clock';
import { family, readAlert, sendAlert } from '#testing/alerts';
import { createKannel, until } from '#testing/kannel';
import { useTestServer } from '#testing/test-server';

import { createKannelSms } from './kannel';

describe.runIf(process.env.WITH_KANNEL === '1')('against Kannel', () => {
  const world = useTestServer();
  let kannel, sendSms;
  let numbers = 0;
  const newPhone = () => `+1617555${3000 + numbers++}`;

  beforeAll(async () => {
    kannel = createKannel();
    sendSms = createKannelSms(kannel.gatewayUrl());
    await kannel.startCore();
    await kannel.startGateway();
    await kannel.connectSmsc();
  });
  afterAll(() => kannel?.close());

  async function received(phone, segments, encoding = 'utf-8') {
    await until(() => kannel.segmentsFor(phone).length >= segments);
    expect(kannel.segmentsFor(phone)).toHaveLength(segments);
    return new TextDecoder(encoding).decode(Buffer.concat(kannel.segmentsFor(phone)));
  }

  test.each([
    ['signs that a query must escape', 'Flat 2+3 & 100% wet? a=b #1', 1, 'utf-8'],
    ["accents in GSM's alphabet", 'José Müller à Åre, Ñuñoa', 1, 'utf-8'],
    ['other accents', 'João está em Łódź', 1, 'utf-16be'],
    ['Chinese', '我们都很安全', 1, 'utf-16be'],
    ['a long text', 'The water is rising.\n'.repeat(10).trim(), 2, 'utf-8'],
    ['a long Chinese text', '我们被困在二楼请快来'.repeat(15), 3, 'utf-16be'],
  ])('%s arrives whole', async (_, text, segments, encoding) => {
    const phone = newPhone();
    expect(await sendSms(phone, text)).toBe('sent');
    expect(await received(phone, segments, encoding)).toBe(text);
  });

  test('a wrong password is a failure', async () => {
    expect(await createKannelSms(kannel.gatewayUrl('wrong'))(newPhone(), 'Hello')).toBe('failed');
  });

  test('with no SMSC a text stays queued, and the gateway sends it later', async () => {
    const phone = newPhone();
    await kannel.disconnectSmsc();
    expect(await sendSms(phone, 'Hello')).toBe('queued');
    await kannel.connectSmsc();
    expect(await received(phone, 1)).toBe('Hello');
  });

  test('an alert waits while the gateway is down, and goes when it is back', async () => {
    await world.restart({ providers: { notifier: { sendSms, sendPush: async () => 'sent' } } });
    const { ada, mum } = await family(world);
    const states = async () => (await readAlert(ada, alert)).deliveries.map(({ state }) => state);
    await kannel.stopGateway();
    const alert = await sendAlert(ada, 'help_needed', { note: 'The water is rising. '.repeat(20) });
    await world.advance(1);
    expect(await states()).toEqual(['sent', 'queued']);

    await kannel.startGateway();
    await world.advance(MINUTE);
    expect(await states()).toEqual(['sent', 'sent']);
    expect(await received(mum.phone, 2)).toMatch(/^Ada Rivera needs help\n[^]+\/a\/\w{20}$/);
  });
});
