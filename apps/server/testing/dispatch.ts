import { requestRoutes } from '@repair/contract/requests';
import { expect } from 'vitest';

export const readRequest = (client, id) => client.call(requestRoutes.get, { params: { id } });

export const cancelRequest = (client, id) => client.call(requestRoutes.cancel, { params: { id } });

/** Which of these technicians hold a live offer, by index. */
export const holders = async (technicians) =>
  (await Promise.all(technicians.map((one) => one.work()))).flatMap(({ offer }, index) =>
    offer ? [index] : [],
  );

/** Starts from now: each call of the result gives the pushes to `person` since the last. */
export async function watchPushes(world, person) {
  let seen = 0;
  async function fresh() {
    const pushes = (await world.sent(person.id)).slice(seen);
    seen += pushes.length;
    return pushes.map(({ text }) => text);
  }
  await fresh();
  return fresh;
}

export const saying = (words) => expect.stringContaining(words);
