import net from 'node:net';

import { announceLink } from './fakes/@react-native-community/netinfo';
import { resettable } from './resettable';

const REQUEST_LINE = /^([A-Z]+ \S+) HTTP/;

const connections = new Set<net.Socket>();
const link = resettable(() => ({ isUp: true, losingRepliesTo: null, calls: [] }));

const dropConnections = () => connections.forEach((socket) => socket.destroy());

/** The phone's signal. It carries the app's traffic, but not the calls that a test makes itself. */
export const network = {
  cut() {
    link.isUp = false;
    dropConnections();
    announceLink(false);
  },
  restore() {
    Object.assign(link, { isUp: true, losingRepliesTo: null });
    announceLink(true);
  },
  /** Calls such as `POST /requests` reach the server, but their replies are lost until `restore`. */
  loseRepliesTo(call: string) {
    link.losingRepliesTo = call;
  },
  /** Breaks the socket and any call under way, without the phone noticing a change of network. */
  dropConnections,
  /** No call is under way, and no socket is open. */
  isQuiet: () => connections.size === 0,
  /** The calls so far that start with this text, such as `POST /technician/location`. */
  calls: (start = '') => link.calls.filter((call) => call.startsWith(start)),
};

/** Listens on loopback and passes what it hears to the server. */
export async function relayTo(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const relay = net.createServer((phone) => {
    if (!link.isUp) return phone.destroy();
    const server = net.connect(Number(port), hostname);
    let losesReply = false;
    connections.add(phone);
    phone.once('data', (head) => {
      const call = REQUEST_LINE.exec(head.toString('latin1'))?.[1] ?? '';
      link.calls.push(call);
      losesReply = link.losingRepliesTo !== null && call.startsWith(link.losingRepliesTo);
    });
    phone.pipe(server);
    server.on('data', (chunk) => (losesReply ? phone.destroy() : phone.write(chunk)));
    server.on('error', () => phone.destroy()).on('end', () => phone.end());
    phone.on('error', () => undefined);
    phone.on('close', () => {
      connections.delete(phone);
      server.destroy();
    });
  });
  await new Promise((resolve) => relay.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    close() {
      dropConnections();
      relay.close();
    },
  };
}
