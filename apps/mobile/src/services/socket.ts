import {
  type ClientFrame,
  type ServerFrame,
  SIGNED_OUT_CLOSE_CODE,
  SOCKET_PATH,
} from '@repair/contract/socket';

import { reportTokenRejected, TIMEOUT_MS } from '@/api/client';
import { onResume } from '@/lib/foreground';
import { createListeners, type Stop, stopAll } from '@/lib/listeners';
import { serverUrl } from '@/lib/server-url';
import { parseStored } from '@/lib/storage/key-value';
import { backoffMs, createTimer } from '@/lib/timing';
import { onBackOnline, recheckConnection, useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';

const QUIET_BEFORE_PING_MS = 20_000;
const PONG_WITHIN_MS = 10_000;

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

const frames = createListeners<[ServerFrame]>();
// One timer serves each stage in turn: the handshake, the quiet, the ping and the next attempt.
const timer = createTimer();
let socket: WebSocket | null = null;
let isReady = false;
let failures = 0;

export const onFrame = <Type extends ServerFrame['type']>(
  type: Type,
  handler: (frame: FrameOf<Type>) => void,
): Stop =>
  frames.add((frame) => {
    if (frame.type === type) handler(frame as FrameOf<Type>);
  });

/** Runs at each connection, the first included. Frames sent before it were missed. */
export const onReconnect = (handler: () => void) => onFrame('ready', () => handler());

/** Dropped when there is no connection: what must arrive goes over HTTP. */
export function sendFrame(frame: ClientFrame) {
  if (isReady) socket?.send(JSON.stringify(frame));
}

function disconnect() {
  timer.clear();
  isReady = false;
  if (!socket) return;
  socket.onopen = socket.onmessage = socket.onclose = null;
  socket.close();
  socket = null;
}

function reconnectLater() {
  disconnect();
  timer.set(connect, backoffMs(failures++));
  if (useConnection.getState().isOnline) recheckConnection();
}

// A phone can take an hour to notice that a socket is dead.
function ping() {
  sendFrame({ type: 'ping' });
  timer.set(reconnectLater, PONG_WITHIN_MS);
}

function receive({ data }: MessageEvent) {
  const frame = parseStored<ServerFrame>(String(data));
  if (!frame) return;
  if (frame.type === 'ready') {
    isReady = true;
    failures = 0;
  }
  if (isReady) timer.set(ping, QUIET_BEFORE_PING_MS);
  frames.emit(frame);
}

function connect() {
  disconnect();
  const opening = (socket = new WebSocket(serverUrl().replace(/^http/, 'ws') + SOCKET_PATH));
  const { token } = useSession.getState();
  opening.onopen = () => opening.send(JSON.stringify({ type: 'auth', token }));
  opening.onmessage = receive;
  // A close follows every error.
  opening.onerror = () => undefined;
  opening.onclose = ({ code }) =>
    code === SIGNED_OUT_CLOSE_CODE ? reportTokenRejected() : reconnectLater();
  timer.set(reconnectLater, TIMEOUT_MS);
}

export function startSocket(): Stop {
  const checkNow = () => (isReady ? ping() : connect());
  failures = 0;
  connect();
  return stopAll(onResume(checkNow), onBackOnline(checkNow), disconnect);
}
