import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { chatRoutes } from '@repair/contract/chat';
import { offerRoutes } from '@repair/contract/offers';
import { nextJobStep } from '@repair/contract/request-status';
import { requestRoutes } from '@repair/contract/requests';
import { WebSocket } from 'ws';

export const UNWANTED_CATEGORY = 'sewage_backup';

const REPORT_EVERY_MS = 5000;
const LOOK_EVERY_MS = 15_000;
const RECONNECT_MS = 500;
/** The requester may cancel, and an offer may lapse, at any moment. */
export const OVERTAKEN = [404, 409];

export async function sendMessage({ fleet, ledger }, sender, threadId) {
  const body = { id: randomUUID(), body: 'Is the water off?' };
  const input = { params: { id: threadId }, body, mayRefuse: OVERTAKEN };
  if (await fleet.call(sender, chatRoutes.send, input)) ledger.messages.push(body.id);
}

/** Keeps a socket open to any process, and reports a position over it. */
function stayConnected({ fleet, ledger }, { token, at }, onNews) {
  let socket, reconnect;
  const send = (frame) =>
    socket?.readyState === WebSocket.OPEN && socket.send(JSON.stringify(frame));
  const connectSoon = () => (reconnect = setTimeout(connect, RECONNECT_MS));
  function connect() {
    const url = fleet.anyUrl();
    if (!url) return connectSoon();
    socket = new WebSocket(`${url.replace('http', 'ws')}/socket`);
    socket.on('open', () => send({ type: 'auth', token }));
    socket.on('error', () => undefined).on('close', connectSoon);
    socket.on('message', (data) => {
      const { type, code } = JSON.parse(String(data));
      if (type === 'ready' || type === 'offer.new') onNews();
      if (type === 'error' && code !== 'unavailable') ledger.fault(`A socket was told ${code}`);
    });
  }
  connect();
  const reports = setInterval(() => send({ type: 'tech.location', ...at }), REPORT_EVERY_MS);
  return () => {
    clearInterval(reports);
    clearTimeout(reconnect);
    socket?.off('close', connectSoon).terminate();
  };
}

/** Accepts, declines or ignores offers, and finishes or leaves jobs, until the result is called. */
export function putToWork(storm, person, random) {
  const { fleet, ledger } = storm;
  const act = (route, id, body?) =>
    fleet.call(person, route, { params: { id }, body, mayRefuse: OVERTAKEN });
  const note = (requestId, status) => ledger.events.push({ requestId, status });
  let ignoredId, wake;
  let working = true;

  async function answer({ id, requestId, category }) {
    if (category === UNWANTED_CATEGORY || random.chance(0.2)) {
      if (await act(offerRoutes.decline, id)) ledger.declinedOffers.push(id);
    } else if (random.chance(0.12)) {
      ignoredId = id;
    } else if (await act(offerRoutes.accept, id)) {
      note(requestId, 'accepted');
      await sendMessage(storm, person, requestId);
    }
  }

  async function carryOn({ id, status }) {
    await pause(random.between(100, 1500));
    if (status === 'en_route' && random.chance(0.05)) {
      if (await act(requestRoutes.withdraw, id, { reason: 'Flat tyre' })) note(id, 'matching');
    } else if (await act(requestRoutes.setStatus, id, { status: nextJobStep(status) })) {
      note(id, nextJobStep(status));
    }
  }

  async function work() {
    while (working) {
      const news = new Promise((resolve) => (wake = resolve));
      const { offer, job } = (await fleet.call(person, offerRoutes.work)) ?? {};
      if (job) await carryOn(job);
      else if (offer && offer.id !== ignoredId) await answer(offer);
      else await Promise.race([news, pause(LOOK_EVERY_MS, null, { ref: false })]);
    }
  }

  const disconnect = stayConnected(storm, person, () => wake());
  const finished = work();
  return () => {
    working = false;
    wake();
    disconnect();
    return finished;
  };
}
