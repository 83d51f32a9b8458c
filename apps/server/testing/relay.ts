import { EventEmitter, once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

import { accountRoutes } from '@repair/contract/accounts';

/** Stands for an SMS gateway, and for the relay in the manual's `PROVIDERS` example. */
export async function startRelay() {
  const arrivals = new EventEmitter();
  const relay = { messages: [], beforeAnswer: async () => undefined };
  const server = http.createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://relay');
    const fields =
      request.method === 'POST' ? await json(request) : Object.fromEntries(searchParams);
    relay.messages.push({ path: pathname, ...fields });
    arrivals.emit('message');
    await relay.beforeAnswer();
    response.writeHead(202).end('0: Accepted for delivery');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** The first message that `matches`, once there is one. */
  async function received(matches) {
    while (!relay.messages.some(matches)) await once(arrivals, 'message');
    return relay.messages.find(matches);
  }

  async function signIn(stranger, phone) {
    await stranger.call(accountRoutes.startSignIn, { body: { phone } });
    const { text } = await received(({ to }) => to === phone);
    const [code] = /\d{6}/.exec(text);
    return stranger.call(accountRoutes.verifySignIn, { body: { phone, code } });
  }

  return Object.assign(relay, {
    url: `http://127.0.0.1:${server.address().port}`,
    received,
    signIn,
    close: () => server.close().closeAllConnections(),
  });
}
