import { requestRoutes } from '@repair/contract/requests';
import { reviewRoutes } from '@repair/contract/reviews';
import { expect, test } from 'vitest';

import { billedJob, paidJob } from '#testing/payments';
import { useTestServer } from '#testing/test-server';
import { HOME, north } from '#testing/world';

const world = useTestServer();
const DAY = 24 * 3600;

const review = ({ requester, params }, body) =>
  requester.outcome(reviewRoutes.save, { params, body });
const profileOf = async ({ id }, cursor?) =>
  (await world.person()).call(reviewRoutes.profile, { params: { id }, query: { cursor } });

test('only the requester of a paid job reviews it, with 1 to 5 stars and 500 characters', async () => {
  expect(await review(await billedJob(world), { stars: 5 })).toBe('409 review_unpaid');
  const job = await paidJob(world, { technician: await world.technician({ at: HOME }) });
  for (const requester of [job.technician, await world.person()]) {
    expect(await review({ ...job, requester }, { stars: 5 })).toBe('404 not_found');
    expect(await requester.outcome(reviewRoutes.get, { params: job.params })).toBe('404 not_found');
  }
  const tooLong = { stars: 5, text: 'a'.repeat(501) };
  for (const body of [{}, { stars: 0 }, { stars: 6 }, { stars: 4.5 }, tooLong]) {
    expect(await review(job, body)).toBe('400 invalid_input');
  }
  expect(await review(job, { stars: 5, text: 'a'.repeat(500) })).toBe('200');
});

test('there is one review, editable for 7 days from when it was written', async () => {
  const job = await paidJob(world);
  await world.advance(30 * DAY);
  await Promise.all([review(job, { stars: 1 }), review(job, { stars: 2 })]);
  await world.advance(7 * DAY - 1);
  expect(await review(job, { stars: 4, text: 'It held' })).toBe('200');
  await world.advance(1);
  expect(await review(job, { stars: 5 })).toBe('409 review_locked');
  expect(await job.requester.call(reviewRoutes.get, { params: job.params })).toMatchObject({
    review: { stars: 4, text: 'It held', editable: false },
  });
  expect(await profileOf(job.technician)).toMatchObject({ rating: 4, ratingCount: 1 });
});

test('others see the average, first names and months, and no contact details', async () => {
  const technician = await world.technician();
  const jobs = [];
  for (const displayName of ['Ada Rivera', '617 555 0142', 'Bo']) {
    jobs.push(await paidJob(world, { technician, requester: await world.person({ displayName }) }));
  }
  const text = 'Call him on (617) 555-0199 or tom@example.com';
  const saved = jobs.map((job, index) => review(job, { stars: index + 3, text }));
  expect(await Promise.all(saved)).toEqual(['200', '200', '200']);

  const { items, ...summary } = await profileOf(technician);
  expect(summary).toEqual({
    name: 'Tom Becker',
    businessName: 'Harbor Plumbing',
    rating: 4,
    ratingCount: 3,
  });
  expect(items.sort((one, other) => one.stars - other.stars)).toEqual(
    ['Ada', '•••', 'Bo'].map((firstName, index) => ({
      id: expect.any(String),
      firstName,
      month: '2027-01',
      stars: index + 3,
      text: 'Call him on ••• or •••',
    })),
  );
  const { requester, params } = jobs[0];
  expect((await requester.call(requestRoutes.get, { params })).technician.rating).toBe(4);
});

test('reviews come newest first, in pages', async () => {
  const job = await paidJob(world);
  await review(job, { stars: 3 });
  const [request] = await world.db.selectFrom('requests').selectAll().execute();
  const [{ id, ...written }] = await world.db.selectFrom('reviews').selectAll().execute();
  const copies = Array.from({ length: 104 }, () => ({ ...request, id: crypto.randomUUID() }));
  await world.db.insertInto('requests').values(copies).execute();
  const created_at = new Date('2026-03-01');
  const older = copies.map((copy) => ({ ...written, request_id: copy.id, created_at }));
  await world.db.insertInto('reviews').values(older).execute();

  const first = await profileOf(job.technician);
  const rest = await profileOf(job.technician, first.nextCursor);
  expect([first.items[0].id, rest.items.length, rest.nextCursor]).toEqual([id, 5, undefined]);
  expect(new Set([...first.items, ...rest.items].map((item) => item.id)).size).toBe(105);
});

test('the average breaks a tie in matching', async () => {
  const pair = [await world.technician(), await world.technician({ at: north(9) })];
  const jobs = [await paidJob(world, { technician: pair[0] })];
  jobs.push(await paidJob(world, { technician: pair[1], ...north(9) }));
  await pair[1].moveTo(north(3));
  for (const better of [0, 1]) {
    await review(jobs[better], { stars: 5 });
    await review(jobs[1 - better], { stars: 4 });
    const { requester } = jobs[0];
    const { id } = await world.submit(requester);
    expect((await pair[better].work()).offer?.requestId).toBe(id);
    await requester.call(requestRoutes.cancel, { params: { id } });
  }
});
