import { rmSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';

import { chatRoutes } from '@repair/contract/chat';
import { communityRoutes } from '@repair/contract/community';
import { demoRoutes } from '@repair/contract/demo';
import { requestRoutes } from '@repair/contract/requests';
import { technicianRoutes } from '@repair/contract/technicians';

import { openStorage } from '#platform/database/open';
import { createLog } from '#platform/log';
import { readSettings } from '#platform/settings';

import { createClient } from '../client';
import { scratchDir } from '../demo-process';
import { startScratchPostgres } from '../scratch-postgres';
import { openSocket } from '../socket-client';
import { audit, createLedger } from './audit';
import { startFleet, until } from './fleet';
import { createRandom } from './random';
import { putToWork } from './technician';
import { buildTown, eachInParallel, planWaves } from './town';

const PROCESSES = 3;
const OUTAGE_MS = 2000;
const FRAME_WAIT_MS = 3000;

/** A message sent through each process must reach a socket on every one. */
async function framesCross({ running }, { token }) {
  const clients = [...running].map(({ url }) => createClient(url, token));
  const sockets = await Promise.all(clients.map(openSocket));
  const [params] = (await clients[0].call(chatRoutes.threads)).items;
  for (const client of clients) {
    await client.call(chatRoutes.send, { params, body: { body: 'Can you hear me?' } });
    await Promise.all(sockets.map((socket) => socket.next('message.new')));
  }
  for (const socket of sockets) socket.close();
  return true;
}

async function restartDatabase(postgres, fleet, person) {
  postgres.crash();
  await pause(OUTAGE_MS);
  postgres.start();
  let patienceMs = 0;
  await until('frames pass between the processes again', () =>
    Promise.race([
      framesCross(fleet, person).catch(() => false),
      pause((patienceMs += FRAME_WAIT_MS)),
    ]),
  );
}

/** Strikes while the wave's middle deeds are under way. */
async function ride(wave, strike) {
  let struck;
  wave.splice(wave.length / 2, 0, () => void (struck = strike()));
  await eachInParallel(wave, (deed) => deed());
  await struck;
}

async function untilRequestsRest({ fleet, ledger }) {
  const unfinished = new Set(ledger.requests);
  await until('every request is finished or with support', async () => {
    let resting = true;
    await eachInParallel([...unfinished], async (request) => {
      const { status } =
        (await fleet.call(request.resident, requestRoutes.get, { params: request })) ?? {};
      if (!status || status === 'completed' || status === 'cancelled') unfinished.delete(request);
      else if (status !== 'unmatched') resting = false;
    });
    return resting;
  });
}

async function windDown(storm, { technicians, manager }, sendHome) {
  const { fleet, ledger } = storm;
  await untilRequestsRest(storm);
  await eachInParallel(technicians, (person) =>
    fleet.call(person, technicianRoutes.setAvailability, { body: { available: false } }),
  );
  await untilRequestsRest(storm);
  await Promise.all(sendHome.map((stop) => stop()));

  const { units } = await fleet.call(manager, communityRoutes.dashboard);
  for (const { id, label, reply } of units) {
    const given = ledger.replies.get(id) ?? 'no_reply';
    if (reply !== given) ledger.fault(`${label} said ${given}, and the manager sees ${reply}`);
  }

  // The last process sends whatever a dead one had claimed, once the lease is over.
  const [last, ...others] = fleet.running;
  await Promise.all(others.map(fleet.drain));
  const advance = (advanceSeconds) =>
    fleet.call(manager, demoRoutes.advanceClock, { body: { advanceSeconds } });
  ledger.calmAt = new Date((await advance(0)).now);
  await advance(60);
  // Past every reminder, so that none is queued just as the process stops.
  await advance(600);
  await fleet.drain(last);
}

export async function runStorm({ database, size, seed }) {
  const began = Date.now();
  const postgres = database === 'postgres' ? await startScratchPostgres() : undefined;
  const env = { DATA_DIR: scratchDir(), DATABASE_URL: postgres?.url };
  process.once('exit', () => rmSync(env.DATA_DIR, { recursive: true, force: true }));
  const ledger = createLedger();
  const processes = postgres ? PROCESSES : 1;
  const fleet = await startFleet({ size: processes, env, seed, ledger });
  const storm = { fleet, ledger };
  const random = createRandom(seed);

  const town = await buildTown([...fleet.running][0], size, random);
  const sendHome = town.technicians.map((person, index) =>
    putToWork(storm, person, createRandom(`${seed} technician ${index}`)),
  );
  const waves = planWaves(storm, town, size, random);
  const restart = () => postgres && restartDatabase(postgres, fleet, town.manager);
  for (const [index, wave] of waves.entries())
    await ride(wave, index === Math.floor(waves.length / 2) ? restart : fleet.killOne);
  await windDown(storm, town, sendHome);

  const settings = readSettings('demo', env);
  const storage = await openStorage(settings, createLog(settings));
  const figures = await audit(storage.db, ledger).finally(storage.close);
  postgres?.remove();
  return {
    faults: ledger.faults,
    figures: {
      processes,
      kills: ledger.counts.kills,
      'database restarts': postgres ? 1 : 0,
      'calls repeated': ledger.counts.repeats,
      ...figures,
      faults: ledger.faults.length,
      seconds: Math.round((Date.now() - began) / 1000),
    },
  };
}
