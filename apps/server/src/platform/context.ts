import type { Role } from '@repair/contract/route';
import type { Logger } from 'pino';

import type { Providers } from '#providers/providers';

import type { Clock } from './clock';
import type { Database } from './database/tables';
import type { Lane } from './outbox/queue';
import type { Bus } from './realtime/bus';
import type { Settings } from './settings';

/** What every use case is given. Inside `transact`, `db` is the transaction. */
export interface Context {
  db: Database;
  clock: Clock;
  bus: Bus;
  log: Logger;
  settings: Settings;
  providers: Providers;
  /** This installation's key for signatures and keyed hashes. */
  secret: string;
  /** The address that links and QR codes carry, with no trailing slash. */
  publicUrl(): string;
  wakeOutbox(lanes: Lane[]): void;
}

export interface Caller {
  id: string;
  role: Role;
  sessionId: string;
}

export type Authenticate = (token: string) => Promise<Caller | undefined>;
