import { once } from 'node:events';
import net from 'node:net';

import { createWorld } from '../world';

/** An empty demo server with a running clock. Gives its world and `stop`. */
export async function borrowServer() {
  const loan = net.connect(Number(process.env.LENDER_PORT), '127.0.0.1');
  const [url] = await once(loan.setEncoding('utf8'), 'data');
  return { ...createWorld(url), stop: () => once(loan.end(), 'close') };
}
