import { randomUUID } from 'node:crypto';

import { requestRoutes } from '@repair/contract/requests';
import { expect, test } from 'vitest';

import { holders, readRequest } from '#testing/dispatch';
import { useTestServer } from '#testing/test-server';
import { HOME, north } from '#testing/world';

const world = useTestServer();
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const offeredTo = async (technician) => (await technician.work()).offer?.requestId;

test('requests made at once in one street get the closest technicians, one each', async () => {
  // Spread over every ring of the search.
  const crew = await times(9, (n) => world.technician({ at: north(2 ** n / 4), radiusKm: 80 }));
  const people = await times(8, () => world.person());
  const requests = await Promise.all(people.map((person) => world.submit(person)));
  expect(await holders(crew)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  expect(new Set(await Promise.all(crew.slice(0, 8).map(offeredTo)))).toEqual(
    new Set(requests.map(({ id }) => id)),
  );
});

test('technicians who come free go to those who have waited longest', async () => {
  const requester = await world.person();
  const ids = [];
  for (let count = 0; count < 7; count++) {
    ids.push((await world.submit(requester, north(count / 10))).id);
    await world.advance(1);
  }
  const crew = await times(5, (n) => world.technician({ at: north(20 + n) }));
  await world.advance(3);
  expect(await Promise.all(crew.map(offeredTo))).toEqual(ids.slice(0, 5));
});

test('one who is refused takes down nobody who asked at the same moment', async () => {
  const [greedy, ...others] = await times(6, () => world.person());
  await times(60, () => world.submit(greedy));
  const submit = (person) =>
    person.outcome(requestRoutes.submit, { body: { id: randomUUID(), category: 'fire', ...HOME } });
  const outcomes = await Promise.all([others[0], greedy, ...others.slice(1)].map(submit));
  expect(outcomes.splice(1, 1)).toEqual(['429 too_many_requests']);
  expect(new Set(outcomes)).toEqual(new Set([await submit(others[0])]));
  expect(await world.db.selectFrom('requests').select('id').execute()).toHaveLength(66);
});

test('the answer to a new request, matched or not, is what a read then gives', async () => {
  await world.technician();
  const people = await times(2, (n) => world.person({ displayName: `Neighbour ${n}` }));
  const answers = await Promise.all(people.map((person) => world.submit(person)));
  expect(answers.map(({ status }) => status).sort()).toEqual(['dispatched', 'unmatched']);
  expect(await times(2, (n) => readRequest(people[n], answers[n].id))).toEqual(answers);
});
