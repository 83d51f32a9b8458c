import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { alertRoutes } from '@repair/contract/alerts';
import { communityRoutes, planRoutes, residentRoutes } from '@repair/contract/community';
import { requestRoutes } from '@repair/contract/requests';

import { addContact } from '../alerts';
import { HOME } from '../world';
import { OVERTAKEN, sendMessage, UNWANTED_CATEGORY } from './technician';

const AT_ONCE = 16;
const TRADES = ['water_damage', 'burst_pipe', 'roof_leak'];
const UNSERVED_CATEGORY = 'lockout';

export async function eachInParallel(items, act) {
  const remaining = items.values();
  const worker = async () => {
    for (const item of remaining) await act(item);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, worker));
}

const somewhere = (random) => ({
  lat: HOME.lat + random.between(-0.1, 0.1),
  lng: HOME.lng + random.between(-0.1, 0.1),
});

/** Vetted technicians, and a manager whose units each have a resident with two contacts. */
export async function buildTown(world, size, random) {
  const places = (length) => Array.from({ length }, () => somewhere(random));
  const technicians = [];
  const residents = [];
  const manager = await world.person();
  await manager.call(planRoutes.buy, { body: { plan: 'large' } });

  await eachInParallel([...places(size.units).entries()], async ([index, at]) => {
    const body = { label: `Unit ${index}`, address: `${index} Main Street`, ...at };
    const { id } = await manager.call(communityRoutes.addUnit, { body });
    const { invite } = await manager.call(communityRoutes.invite, { params: { id } });
    const person = await world.person({ smsOptIn: index % 2 === 0 });
    await person.call(residentRoutes.join, { body: { inviteCode: invite.code } });
    for (const label of ['Mum', 'Ben']) await addContact(person, label, world.newPhone());
    residents[index] = { ...person, unitId: id, at };
  });
  await eachInParallel([...places(size.technicians).entries()], async ([index, at]) => {
    const categories = [...TRADES, UNWANTED_CATEGORY];
    technicians[index] = { ...(await world.technician({ at, categories })), at };
  });
  return { technicians, residents, manager };
}

function raiseRequest(storm, resident, random) {
  const rare = random.chance(0.04);
  const category = random.pick(rare ? [UNWANTED_CATEGORY, UNSERVED_CATEGORY] : TRADES);
  const cancelAfterMs = random.chance(0.06) && random.between(1, 1000);
  return async () => {
    const { fleet, ledger } = storm;
    const id = randomUUID();
    await fleet.call(resident, requestRoutes.submit, { body: { id, category, ...resident.at } });
    ledger.requests.push({ id, resident });
    await sendMessage(storm, resident, id);
    if (!cancelAfterMs) return;
    await pause(cancelAfterMs);
    if (await fleet.call(resident, requestRoutes.cancel, { params: { id }, mayRefuse: OVERTAKEN }))
      ledger.events.push({ requestId: id, status: 'cancelled' });
  };
}

const sayHowItIs =
  ({ fleet, ledger }, resident, route, status) =>
  async () => {
    const body = { id: randomUUID(), status, ...resident.at };
    // The same word twice within a minute is too soon, and is not sent.
    if (!(await fleet.call(resident, route, { body, mayRefuse: [429] }))) return;
    if (route === alertRoutes.send) ledger.alerts.push(body.id);
    else ledger.replies.set(resident.unitId, status);
  };

/**
 * What the town does, in waves of deeds. Requests come throughout, alerts in the first half, and
 * in the second the manager's safety check and the answers to it.
 */
export function planWaves(storm, { residents, manager }, size, random) {
  const waves = Array.from({ length: size.kills + 1 }, () => []);
  const middle = Math.floor(waves.length / 2) - 1;
  const add = (wave, deed) => wave.splice(Math.floor(random.between(0, wave.length + 1)), 0, deed);
  const word = () => (random.chance(0.2) ? 'help_needed' : 'safe');

  for (let index = 0; index < size.requests; index++) {
    const resident = residents[index % residents.length];
    add(waves[index % waves.length], raiseRequest(storm, resident, random));
  }
  const check = { body: { id: randomUUID() } };
  add(waves[middle], () => storm.fleet.call(manager, communityRoutes.startCheck, check));
  for (const resident of residents) {
    add(random.pick(waves.slice(0, middle)), sayHowItIs(storm, resident, alertRoutes.send, word()));
    if (random.chance(0.1)) continue;
    const answer = sayHowItIs(storm, resident, residentRoutes.answer, word());
    add(random.pick(waves.slice(middle + 1)), answer);
  }
  return waves;
}
