import { expect, test } from 'vitest';

import { MINUTE } from '#platform/clock';
import { cancelRequest } from '#testing/dispatch';
import { scriptedNotifier, withScriptedNotifier } from '#testing/scripted-notifier';
import { useTestServer } from '#testing/test-server';
import { SUPPORT_PHONE } from '#testing/world';

const world = useTestServer();

const NEVER_SIGNED_IN = '+16175550101';

const countsIn = (texts) => texts.map((text) => text.match(/(?<=: )\d+/g).map(Number));

test('an agent whom push reaches gets no text, and one who never signed in does', async () => {
  const notifier = scriptedNotifier();
  const env = { SUPPORT_PHONES: `${SUPPORT_PHONE}, ${NEVER_SIGNED_IN}, ${NEVER_SIGNED_IN}` };
  await world.restart({ providers: { notifier }, env });
  await world.support();
  await world.submit(await world.person());
  await world.advance(10);
  expect(notifier.textsTo(SUPPORT_PHONE)).toEqual([]);
  expect(notifier.textsTo(NEVER_SIGNED_IN)).toEqual([
    `Repair Dispatch support: requests need you. Newly unmatched: 1. Newly stalled: 0. ${world.url}/app/console`,
  ]);
});

test('an unreached agent gets one text a minute, about what is still open', async () => {
  const notifier = await withScriptedNotifier(world);
  notifier.push = () => 'failed';
  const texted = () => countsIn(notifier.textsTo(SUPPORT_PHONE));
  const ada = await world.person();
  const unmatched = () => world.submit(ada, { category: 'lockout' });
  await world.technician({ approved: false });
  await world.job();
  await world.advance(MINUTE);
  expect(texted(), 'vetting can wait').toEqual([]);

  await unmatched();
  await world.advance(10);
  expect(texted()).toEqual([[1, 0]]);

  const [cancelled] = [await unmatched(), await unmatched(), await unmatched()];
  await cancelRequest(ada, cancelled.id);
  await world.advance(MINUTE - 1);
  expect(texted()).toHaveLength(1);
  await world.advance(1);
  expect(texted().slice(1)).toEqual([[2, 0]]);

  for (let minute = 0; minute < 6; minute++) await world.advance(MINUTE);
  expect(texted().slice(2)).toEqual([[0, 1]]);
  await world.advance(MINUTE);
  expect(await world.db.selectFrom('support_texts').selectAll().execute()).toEqual([]);
});
