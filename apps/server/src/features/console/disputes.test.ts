import { disputeRoutes, paymentRoutes } from '@repair/contract/payments';
import { supportRoutes } from '@repair/contract/support';
import { expect, test } from 'vitest';

import { billedJob, paidJob, silentProvider } from '#testing/payments';
import { useTestServer } from '#testing/test-server';

const world = useTestServer();

const decide = async (how, { params }, reason = 'Charged twice for the valve') =>
  (await world.support()).outcome(disputeRoutes[how], { params, body: { reason } });
const read = async ({ params }) => (await world.support()).call(disputeRoutes.get, { params });
const openDisputes = async () =>
  (await (await world.support()).call(supportRoutes.queue)).counts.dispute;

test('a questioned amount waits for support, who closes it with an answer', async () => {
  const job = await billedJob(world);
  const question = (who) =>
    who.outcome(paymentRoutes.question, { params: job.params, body: { reason: 'Too much' } });
  expect(await question(job.technician)).toBe('404 not_found');
  expect(await job.question('I was quoted 90')).toMatchObject({ disputed: true });
  expect(await question(job.requester)).toBe('409 already_disputed');
  expect(await world.queue()).toMatchObject([
    { kind: 'dispute', requestId: job.id, note: 'I was quoted 90' },
  ]);
  expect(await decide('refund', job)).toBe('409 not_paid');
  expect(await openDisputes()).toBe(1);

  expect(await decide('close', job, 'It matches the listed rates')).toBe('200');
  expect(await decide('close', job)).toBe('409 dispute_closed');
  expect(await openDisputes()).toBe(0);
  expect(await job.bill()).toMatchObject({
    disputed: false,
    supportAnswer: 'It matches the listed rates',
  });
  expect(await job.question('Still wrong')).toMatchObject({ disputed: true, supportAnswer: null });
  expect((await read(job)).reason).toBe('Still wrong');
});

test('a refund is in full, once, with a reason, and records who made it', async () => {
  const job = await paidJob(world);
  expect(await decide('refund', job)).toBe('404 not_found');
  await job.question();
  const asked = { params: job.params, body: { reason: 'Please' } };
  expect(await job.requester.outcome(disputeRoutes.refund, asked)).toBe('403 forbidden');
  expect(await decide('refund', job, ' ')).toBe('400 invalid_input');

  const outcomes = await Promise.all([decide('refund', job), decide('refund', job)]);
  expect(outcomes.sort()).toEqual(['200', '409 already_refunded']);
  expect(await read(job)).toMatchObject({
    bill: { disputed: false, payment: { status: 'refunded' } },
    actions: [
      { action: 'refund', agentName: 'Sam Support', reason: 'Charged twice for the valve' },
    ],
  });
  const { items } = await job.requester.call(paymentRoutes.history);
  expect(items).toMatchObject([{ refunded: true }]);
  expect(await job.requester.outcome(paymentRoutes.pay, asked)).toBe('409 already_paid');
  expect(await job.requester.outcome(paymentRoutes.question, asked)).toBe('409 already_refunded');
});

test('a refund is not called done until the provider has made it', async () => {
  const provider = silentProvider();
  await world.restart({ providers: { payments: provider } });
  const job = await billedJob(world);
  await job.pay();
  provider.pages[0].outcome = 'paid';
  await world.advance(60);
  await job.question();
  const refundNotices = async () =>
    (await world.sent(job.requester.id)).filter(({ text }) => text.includes('refunded'));

  provider.down = true;
  expect(await decide('refund', job)).toBe('200');
  await world.advance(60);
  expect((await job.bill()).payment).toMatchObject({ status: 'paid', refundedAt: null });
  expect(await refundNotices()).toEqual([]);

  provider.down = false;
  await world.advance(60);
  await world.advance(60);
  expect((await job.bill()).payment.status).toBe('refunded');
  expect(provider.refunds).toEqual(['0']);
  expect(await refundNotices()).toHaveLength(1);
});
