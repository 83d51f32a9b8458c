import { offerRoutes } from '@repair/contract/offers';
import { canMove, isJob, isWaiting, nextJobStep } from '@repair/contract/request-status';
import { requestRoutes } from '@repair/contract/requests';
import { supportRoutes } from '@repair/contract/support';
import { technicianRoutes } from '@repair/contract/technicians';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { useTestServer } from '#testing/test-server';
import { HOME, north } from '#testing/world';

const world = useTestServer();
const CREW = 3;

async function withWork(technician, part, act) {
  const found = (await technician.work())[part];
  return found && act({ id: found.id }, found);
}

const ACTIONS = {
  submit: ({ requester }) =>
    requester.attempt(requestRoutes.submit, { body: { category: 'burst_pipe', ...HOME } }),
  accept: ({ technician }) =>
    withWork(technician, 'offer', (params) => technician.attempt(offerRoutes.accept, { params })),
  decline: ({ technician }) =>
    withWork(technician, 'offer', (params) => technician.attempt(offerRoutes.decline, { params })),
  step: ({ technician }) =>
    withWork(technician, 'job', (params, job) =>
      technician.attempt(requestRoutes.setStatus, {
        params,
        body: { status: nextJobStep(job.status) },
      }),
    ),
  withdraw: ({ technician }) =>
    withWork(technician, 'job', (params) =>
      technician.attempt(requestRoutes.withdraw, { params, body: { reason: 'Flat tyre' } }),
    ),
  timeOut: () => world.advance(60),
  async cancel({ requester }) {
    const [params] = (await requester.call(requestRoutes.list, { query: { only: 'current' } }))
      .items;
    return params && requester.attempt(requestRoutes.cancel, { params });
  },
  async suspendAndRestore({ technician, agent }) {
    const params = { userId: technician.id };
    await agent.call(supportRoutes.suspend, { params });
    await agent.call(supportRoutes.approve, { params });
    await technician.call(technicianRoutes.setAvailability, { body: { available: true } });
  },
};

async function audit() {
  const all = (table) => world.db.selectFrom(table).selectAll().orderBy('id').execute();
  const [requests, offers, events, items] = await Promise.all(
    ['requests', 'offers', 'request_events', 'support_items'].map(all),
  );
  const live = offers.filter(({ state }) => state === 'live');
  const booked = [...live, ...requests.filter(({ status }) => isJob(status))].map(
    (row) => row.technician_id,
  );
  expect(booked).toEqual([...new Set(booked)]);
  for (const { id, status } of requests) {
    const history = events.filter((event) => event.request_id === id).map((event) => event.status);
    expect(history.at(-1)).toBe(status);
    expect(history.slice(1).filter((to, index) => !canMove(history[index], to))).toEqual([]);
    const attended =
      live.some((offer) => offer.request_id === id) ||
      items.some((item) => item.subject_id === id && !item.closed_at);
    expect(attended || !isWaiting(status)).toBe(true);
  }
}

test('no mix of simultaneous actions double-books, moves illegally or strands a request', async () => {
  const action = fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS), 'submit', 'accept', 'accept'),
    fc.nat(CREW - 1),
  );
  const rounds = fc.array(fc.array(action, { minLength: 1, maxLength: 3 }), {
    minLength: 25,
    maxLength: 25,
  });
  const property = fc.asyncProperty(rounds, async (script) => {
    await world.restart();
    const [requester, agent] = [await world.person(), await world.support()];
    const crew = await Promise.all(
      Array.from({ length: CREW }, (_, index) => world.technician({ at: north(index + 1) })),
    );
    for (const round of script) {
      await Promise.all(
        round.map(([name, index]) => ACTIONS[name]({ requester, agent, technician: crew[index] })),
      );
      await audit();
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 6, endOnFailure: true });
});
