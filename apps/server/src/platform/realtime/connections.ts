import { type ServerFrame, SIGNED_OUT_CLOSE_CODE } from '@repair/contract/socket';
import type { WebSocket } from 'ws';

import type { Caller } from '../context';
import { type Bus, SUPPORT } from './bus';

export const MAX_SOCKETS_PER_ACCOUNT = 50;
const MAX_UNREAD_BYTES = 1024 * 1024;
const SERVICE_RESTART_CLOSE_CODE = 1012;

export function dropIfNotReading(socket: WebSocket) {
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
}

export function sendFrame(socket: WebSocket, frame: ServerFrame) {
  socket.send(JSON.stringify(frame));
  dropIfNotReading(socket);
}

/** Routes the bus's events to this process's signed-in sockets. */
export function trackConnections(bus: Bus) {
  const byAddress = new Map<string, Set<WebSocket>>();

  bus.subscribe('frame', ({ to, frame }) => {
    for (const socket of byAddress.get(to) ?? []) sendFrame(socket, frame);
  });
  bus.subscribe('sessions_ended', ({ sessionIds }) => {
    for (const id of sessionIds) {
      for (const socket of byAddress.get(id) ?? []) socket.close(SIGNED_OUT_CLOSE_CODE);
    }
  });
  bus.subscribe('gap', () => {
    for (const sockets of byAddress.values()) {
      for (const socket of sockets) socket.close(SERVICE_RESTART_CLOSE_CODE);
    }
  });

  return function add(socket: WebSocket, caller: Caller) {
    const addresses = [
      caller.id,
      caller.sessionId,
      ...(caller.role === 'support' ? [SUPPORT] : []),
    ];
    for (const address of addresses) {
      byAddress.set(address, (byAddress.get(address) ?? new Set<WebSocket>()).add(socket));
    }
    // The oldest goes: on a bad signal it is the one most likely to be dead.
    const open = [...(byAddress.get(caller.id) ?? [])];
    for (const oldest of open.slice(0, -MAX_SOCKETS_PER_ACCOUNT)) oldest.terminate();
    socket.once('close', () => {
      for (const address of addresses) {
        const sockets = byAddress.get(address);
        sockets?.delete(socket);
        if (sockets?.size === 0) byAddress.delete(address);
      }
    });
  };
}
