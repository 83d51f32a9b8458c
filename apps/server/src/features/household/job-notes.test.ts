import { householdRoutes } from '@repair/contract/household';
import { requestRoutes } from '@repair/contract/requests';
import { expect, test } from 'vitest';

import { useTestServer } from '#testing/test-server';
import { HOME, north } from '#testing/world';

const world = useTestServer();

const NOTES = { hazards: 'Propane', pets: 'A nervous dog', shutoffs: 'Under the sink' };
const accessNote = 'Lockbox 4471';

async function owner() {
  const person = await world.person();
  const occupants = [{ label: 'Rosa', ageBand: 'senior', medical: 'Uses oxygen' }];
  await person.call(householdRoutes.save, {
    body: { ...HOME, ...NOTES, address: '12 Elm Street', accessNote, occupants, publicFields: [] },
  });
  return person;
}

test("a home's notes reach its technician from acceptance to the job's end", async () => {
  const [ada, tom] = [await owner(), await world.technician()];
  const { id } = await world.submit(ada);
  expect(JSON.stringify(await tom.work())).not.toMatch(/Propane|dog|sink/);

  await tom.accept();
  const work = await tom.work();
  expect(work.job.home).toEqual(NOTES);
  expect(JSON.stringify(work)).not.toMatch(/oxygen|Rosa|4471/);

  for (const status of ['en_route', 'on_site', 'completed']) await tom.setStatus(id, status);
  const afterwards = [await tom.work(), await tom.call(requestRoutes.get, { params: { id } })];
  expect(JSON.stringify(afterwards)).not.toMatch(/Propane|dog|sink/);
});

test('the access note goes only with the job it was ticked for, and not after a move', async () => {
  const { technician, requester } = await world.job({
    requester: await owner(),
    shareAccessNote: true,
  });
  expect((await technician.work()).job.home).toEqual({ ...NOTES, accessNote });
  await requester.call(householdRoutes.save, { body: { address: '3 Oak Lane', ...north(2) } });
  expect((await technician.work()).job.home).toBeNull();
});

test('a request next door carries nothing of the home', async () => {
  const { technician } = await world.job({
    requester: await owner(),
    shareAccessNote: true,
    ...north(0.02),
  });
  expect((await technician.work()).job.home).toBeNull();
});
