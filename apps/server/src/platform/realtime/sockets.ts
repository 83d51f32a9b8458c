import { commonErrors } from '@repair/contract/errors';
import type { Route } from '@repair/contract/route';
import { type ClientFrame, clientFrame, SIGNED_OUT_CLOSE_CODE } from '@repair/contract/socket';
import type { FastifyRequest } from 'fastify';
import type { RawData, WebSocket } from 'ws';

import { createCallLimit, WRITES_PER_MINUTE } from '../call-limit';
import type { Authenticate, Caller, Context } from '../context';
import { checkInput, Refusal } from '../errors';
import { admit } from '../http/access';
import { languageOf } from '../http/language';
import { toRefusal } from '../http/refusals';
import { dropIfNotReading, sendFrame, trackConnections } from './connections';

export const SIGN_IN_WITHIN_MS = 10_000;
export const PING_EVERY_MS = 30_000;
/** With more than this waiting, the socket is not read, and the network holds the sender back. */
const MAX_WAITING_FRAMES = 16;

type FrameOf<Type extends ClientFrame['type']> = Extract<ClientFrame, { type: Type }>;
type FrameHandler<Frame> = (caller: Caller, frame: Frame) => Promise<unknown>;

export type Sockets = ReturnType<typeof createSockets>;

function parseFrame(data: RawData): ClientFrame {
  let json: unknown;
  try {
    json = JSON.parse(data.toString());
  } catch {
    throw new Refusal(commonErrors.malformed_request);
  }
  return checkInput(clientFrame, json);
}

function dropWhenSilent(socket: WebSocket) {
  let answered = true;
  const timer = setInterval(() => {
    if (answered) socket.ping();
    else socket.terminate();
    answered = false;
  }, PING_EVERY_MS);
  socket.on('pong', () => (answered = true));
  // Each ping is answered with a pong, and those pile up too.
  socket.on('ping', () => dropIfNotReading(socket));
  socket.once('close', () => clearInterval(timer));
}

export function createSockets(context: Context, authenticate: Authenticate) {
  const addConnection = trackConnections(context.bus);
  const handlers = new Map<string, FrameHandler<never>>();

  function onFrame<Type extends ClientFrame['type']>(
    type: Type,
    access: Route['access'],
    handle: FrameHandler<FrameOf<Type>>,
  ) {
    const count = createCallLimit(context.clock, WRITES_PER_MINUTE);
    handlers.set(type, (caller, frame) => {
      count(admit(access, caller).id);
      return handle(caller, frame);
    });
  }

  function accept(socket: WebSocket, upgrade: FastifyRequest) {
    const language = languageOf(upgrade);
    const signInTimer = setTimeout(() => socket.terminate(), SIGN_IN_WITHIN_MS);
    let token: string | undefined;
    let queue: Promise<void> | undefined;
    let waiting = 0;

    async function handle(frame: ClientFrame) {
      if (frame.type === 'auth' && token === undefined) {
        const caller = admit('signed_in', await authenticate(frame.token));
        if (socket.readyState !== socket.OPEN) return;
        token = frame.token;
        clearTimeout(signInTimer);
        addConnection(socket, caller);
        return sendFrame(socket, { type: 'ready' });
      }
      // Looked up for every frame, since a role can change and a session can end.
      const caller = admit(
        'signed_in',
        token === undefined ? undefined : await authenticate(token),
      );
      if (frame.type === 'ping') return sendFrame(socket, { type: 'pong' });
      const handler = handlers.get(frame.type);
      if (!handler) throw new Refusal(commonErrors.malformed_request);
      await handler(caller, frame as never);
    }

    async function receive(data: RawData) {
      let frame: ClientFrame | undefined;
      try {
        await handle((frame = parseFrame(data)));
      } catch (error) {
        const refusal = toRefusal(error, context.log);
        const { kind } = refusal;
        const id = frame && 'id' in frame ? frame.id : undefined;
        sendFrame(socket, {
          type: 'error',
          code: kind.code,
          message: refusal.messageIn(language),
          id,
        });
        if (kind === commonErrors.signed_out) socket.close(SIGNED_OUT_CLOSE_CODE);
        // It could not be signed in just now; closing tells the client to try again.
        else if (frame?.type === 'auth' && token === undefined) socket.close();
      }
      if (--waiting > 0) return;
      // Kept until the next frame, it would outlive the young heap and make for long collections.
      queue = undefined;
      socket.resume();
    }

    // One at a time, so that a socket's messages keep their order.
    socket.on('message', (data) => {
      if (socket.readyState !== socket.OPEN) return;
      if (++waiting > MAX_WAITING_FRAMES) socket.pause();
      queue = (queue ?? Promise.resolve()).then(() => receive(data));
    });
    socket.once('close', () => clearTimeout(signInTimer));
    dropWhenSilent(socket);
  }

  onFrame('notice.ack', 'signed_in', async (caller, { id }) =>
    context.bus.publish('notice_seen', { id, userId: caller.id }),
  );
  return { accept, onFrame };
}
