import type { Route } from '@repair/contract/route';

import type { Context } from './context';
import type { Sweeps } from './deadlines';
import type { AddRoute } from './http/routes';
import type { Outbox } from './outbox/outbox';
import type { Sockets } from './realtime/sockets';

/** Where a feature plugs itself in. */
export interface Registry {
  context: Context;
  route: AddRoute;
  /** Every route being served, whole once the server listens. */
  routes: readonly Route[];
  sweep: Sweeps['add'];
  onFrame: Sockets['onFrame'];
  outbox: Outbox;
  /** Handles every deadline now due and sends what is waiting. */
  catchUp(): Promise<void>;
}

export type Feature = (registry: Registry) => void | Promise<void>;
