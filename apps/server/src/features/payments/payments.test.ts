import { demoPaymentRoutes, paymentRoutes } from '@repair/contract/payments';
import { requestRoutes } from '@repair/contract/requests';
import { describe, expect, test } from 'vitest';

import { billedJob, chooseOutcome, LINES, paidJob, silentProvider } from '#testing/payments';
import { useTestServer } from '#testing/test-server';

const world = useTestServer();

const storedPayments = () =>
  world.db.selectFrom('payments').select(['status', 'amount_minor']).orderBy('attempt').execute();
const line = (amountMinor, label = 'Work') => ({ label, amountMinor });
const sendLines = ({ technician, id }, ...lines) =>
  technician.outcome(paymentRoutes.sendAmount, { params: { id }, body: { lines } });
const tryToPay = ({ requester, id }, body = {}) =>
  requester.outcome(paymentRoutes.pay, { params: { id }, body });
const noticesTo = async ({ id }, words) =>
  (await world.sent(id)).filter(({ text }) => text.includes(words));

describe('the amount', () => {
  test('is sent on site, payable once completed, and final once paid', async () => {
    const job = await world.job({ status: 'en_route' });
    const { id, technician } = job;
    expect(await sendLines(job, ...LINES)).toBe('409 not_billable');
    await technician.setStatus(id, 'on_site');
    expect(await sendLines(job, ...LINES)).toBe('200');
    expect(await tryToPay(job)).toBe('409 not_completed');
    await technician.setStatus(id, 'completed');
    const payment = await job.requester.call(paymentRoutes.pay, { params: { id } });
    await chooseOutcome(world, payment, 'paid');
    expect(await sendLines(job, line(1))).toBe('409 already_paid');
    expect(await tryToPay(job)).toBe('409 already_paid');
  });

  test('is above 0 and at most 20,000.00, and takes the job off the unbilled list', async () => {
    const job = await world.job({ status: 'completed' });
    expect(await tryToPay(job)).toBe('409 no_amount');
    const refused = [
      [],
      [line(0)],
      [line(500), line(-100)],
      [line(1.5)],
      [line(100, ' ')],
      [line(2_000_001)],
      [line(2_000_000), line(1)],
      Array(21).fill(line(1)),
    ];
    for (const lines of refused) expect(await sendLines(job, ...lines)).toBe('400 invalid_input');
    expect((await job.technician.work()).unbilled).toHaveLength(1);
    expect(await sendLines(job, line(1_999_999), line(1))).toBe('200');
    expect((await job.technician.work()).unbilled).toEqual([]);
  });

  test('hides contact details, and is announced once for each change', async () => {
    const lines = [line(9000, 'Cheaper in cash: 617-555-0142')];
    const job = await billedJob(world, { lines });
    expect((await job.bill()).amount.lines).toEqual([line(9000, 'Cheaper in cash: •••')]);
    await sendLines(job, ...lines);
    expect(await noticesTo(job.requester, 'the amount')).toHaveLength(1);

    await sendLines(job, line(9900));
    expect(await noticesTo(job.requester, 'changed the amount')).toHaveLength(1);
    expect(await tryToPay(job, { expectedMinor: 9000 })).toBe('409 amount_changed');
    expect(await storedPayments()).toEqual([]);
  });

  test('is paid only by whoever raised the request, and seen by nobody else', async () => {
    const job = await billedJob(world);
    const other = await world.technician();
    for (const requester of [other, job.technician, await world.support()]) {
      expect(await tryToPay({ ...job, requester })).toBe('404 not_found');
    }
    expect(await sendLines({ ...job, technician: other }, line(1))).toBe('404 not_found');
    expect(await other.outcome(paymentRoutes.bill, { params: job.params })).toBe('404 not_found');
  });
});

describe('paying', () => {
  test('two Pay taps and a repeated callback make one payment', async () => {
    const job = await billedJob(world);
    const [first, second] = await Promise.all([job.pay(), job.pay({ expectedMinor: 15_000 })]);
    expect(second).toEqual(first);
    const callBack = () => world.stranger.call(paymentRoutes.callback, { params: first });
    const approve = () => chooseOutcome(world, first, 'paid');
    await Promise.all([approve(), approve(), callBack(), callBack()]);
    await callBack();
    expect(await chooseOutcome(world, first, 'failed')).toEqual({ status: 'paid' });
    await world.advance(3600);

    expect(await storedPayments()).toEqual([{ status: 'paid', amount_minor: 15_000 }]);
    const { events } = await job.requester.call(requestRoutes.get, { params: job.params });
    expect(events.filter(({ status }) => status === 'paid')).toHaveLength(1);
    expect(await noticesTo(job.requester, 'gone through')).toHaveLength(1);
    expect(await noticesTo(job.technician, 'has paid')).toHaveLength(1);
  });

  test('a forged return or callback leaves it unpaid', async () => {
    const job = await billedJob(world);
    const params = await job.pay();
    const forged = { params, query: { status: 'paid' } };
    expect(await world.stranger.call(paymentRoutes.returnPage, forged)).toContain('not finished');
    await world.stranger.call(paymentRoutes.callback, { ...forged, body: { status: 'paid' } });
    await world.advance(120);
    expect(await job.bill()).toMatchObject({ status: 'completed', payment: { status: 'open' } });
  });

  test('the amount is frozen until the payment fails or expires, and then it can be retried', async () => {
    const job = await billedJob(world);
    const first = await job.pay();
    expect(await sendLines(job, line(100))).toBe('409 amount_frozen');
    await chooseOutcome(world, first, 'pending');
    expect(await sendLines(job, line(100))).toBe('409 amount_frozen');
    expect(await job.pay()).toEqual(first);
    await chooseOutcome(world, first, 'failed');
    expect(await sendLines(job, line(100))).toBe('200');

    const second = await job.pay();
    await world.advance(31 * 60);
    await chooseOutcome(world, await job.pay(), 'paid');
    for (const ended of [first, second]) await chooseOutcome(world, ended, 'paid');
    expect(await storedPayments()).toEqual([
      { status: 'failed', amount_minor: 15_000 },
      { status: 'expired', amount_minor: 100 },
      { status: 'paid', amount_minor: 100 },
    ]);
  });

  test('a change that races a Pay tap never alters what is charged', async () => {
    const technician = await world.technician();
    for (let round = 0; round < 4; round++) {
      const job = await billedJob(world, { technician });
      const outcomes = await Promise.all([
        tryToPay(job, { expectedMinor: 15_000 }),
        sendLines(job, line(99_900)),
      ]);
      expect(['200, 409 amount_frozen', '409 amount_changed, 200']).toContain(outcomes.join(', '));
    }
    expect((await storedPayments()).filter((row) => row.amount_minor !== 15_000)).toEqual([]);
  });

  test('the local page shows the amount, and works on a server started later', async () => {
    const job = await billedJob(world);
    const { id, url, path } = await job.pay();
    expect((await world.stranger.fetch(url)).text).toContain('$150.00');
    const later = await world.startAnother();
    const form = { 'content-type': 'application/x-www-form-urlencoded' };
    const post = { method: 'POST', headers: form, body: Buffer.from('status=paid') };
    const { headers } = await world.stranger.fetch(later.url + path, post);
    const { text } = await world.stranger.fetch(later.url + headers.location);
    await later.close();
    expect(text).toContain('Payment received');
    expect(await job.bill()).toMatchObject({ status: 'paid', payment: { id, status: 'paid' } });
    const unknown = { params: job.params, body: { status: 'paid' } };
    expect(await world.stranger.outcome(demoPaymentRoutes.choose, unknown)).toBe('404 not_found');
  });
});

describe("with an operator's provider", () => {
  async function start() {
    const provider = silentProvider();
    await world.restart({ providers: { payments: provider } });
    return { provider, job: await billedJob(world) };
  }

  test('the outcome arrives with no call from anyone, and an outage ends nothing', async () => {
    const { provider, job } = await start();
    const { id, url } = await job.pay();
    expect(url).toBe('https://pay.example/0');
    expect(provider.pages).toMatchObject([
      { id, requestId: job.id, amountMinor: 15_000, currency: 'USD' },
    ]);
    Object.assign(provider, { down: true }).pages[0].outcome = 'paid';
    await world.advance(24 * 3600);
    expect((await job.bill()).payment.status).toBe('open');
    provider.down = false;
    await world.advance(60);
    expect((await job.bill()).status).toBe('paid');
  });

  test('taps at once are shown one page, even if the provider makes several', async () => {
    const { job } = await start();
    const pages = await Promise.all([job.pay(), job.pay(), job.pay()]);
    expect(new Set(pages.map(({ url }) => url)).size).toBe(1);
  });

  test('a page that could not be made freezes nothing', async () => {
    const { provider, job } = await start();
    provider.down = true;
    expect(await tryToPay(job)).toBe('503 provider_unreachable');
    expect(await sendLines(job, line(100))).toBe('200');
    provider.down = false;
    expect(await tryToPay(job)).toBe('200');
  });

  test('prompts past the limit do not reach the provider', async () => {
    const { job } = await start();
    const params = await job.pay();
    const prompt = () => world.stranger.outcome(paymentRoutes.callback, { params });
    for (let count = 0; count < 30; count++) expect(await prompt()).toBe('204');
    expect(await prompt()).toBe('429 rate_limited');
  });

  test('with none, the bill says so and Pay is refused', async () => {
    await world.restart({ providers: { payments: undefined } });
    const job = await billedJob(world);
    expect((await job.bill()).paymentsAvailable).toBe(false);
    expect(await tryToPay(job)).toBe('409 payments_unavailable');
  });
});

test('history lists both sides of a job with its amount, newest first, in pages', async () => {
  const job = await paidJob(world, { address: '12 Elm St, call 617-555-0142' });
  const { requester, technician } = job;
  await world.advance(60);
  const own = await world.submit(technician);
  const historyOf = (reader, cursor?) => reader.call(paymentRoutes.history, { query: { cursor } });
  expect((await historyOf(technician)).items).toMatchObject([
    { id: own.id, side: 'requester', amount: null },
    {
      id: job.id,
      side: 'technician',
      status: 'paid',
      address: '12 Elm St, call •••',
      amount: { totalMinor: 15_000, currency: 'USD' },
      refunded: false,
    },
  ]);
  expect((await historyOf(await world.person())).items).toEqual([]);

  const row = await world.db
    .selectFrom('requests')
    .selectAll()
    .where('id', '=', job.id)
    .executeTakeFirst();
  const copies = Array.from({ length: 120 }, () => ({ ...row, id: crypto.randomUUID() }));
  await world.db.insertInto('requests').values(copies).execute();
  const first = await historyOf(requester);
  const rest = await historyOf(requester, first.nextCursor);
  expect([first.items.length, rest.items.length, rest.nextCursor]).toEqual([100, 21, undefined]);
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(121);
});
