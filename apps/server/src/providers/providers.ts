import type { Notifier } from './notifier';
import type { Router } from './router';

export interface Providers {
  notifier: Notifier;
  /** Absent with no road tiles. */
  router?: Router;
}
