import { EventEmitter } from 'node:events';

import type { ServerFrame } from '@repair/contract/socket';

/** The address of every signed-in support agent. */
export const SUPPORT = 'support';

export interface BusEvents {
  frame: { to: string; frame: ServerFrame };
  sessions_ended: { sessionIds: string[] };
  notice_seen: { id: string; userId: string };
  /** Events may have been lost, so every client must fetch again. */
  gap: null;
}

/** Reaches every server process, at best effort: nothing may depend on it for being right. */
export interface Bus {
  publish<Name extends keyof BusEvents>(name: Name, event: BusEvents[Name]): void;
  subscribe<Name extends keyof BusEvents>(
    name: Name,
    listener: (event: BusEvents[Name]) => void,
  ): void;
  close(): Promise<void>;
}

export function createLocalBus(): Bus {
  const emitter = new EventEmitter();
  return {
    publish: (name, event) => emitter.emit(name, event),
    subscribe: (name, listener) => emitter.on(name, listener),
    async close() {
      emitter.removeAllListeners();
    },
  };
}
