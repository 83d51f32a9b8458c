import type { Billing } from './billing';
import type { Notifier } from './notifier';
import type { PaymentProvider } from './payment-provider';
import type { Router } from './router';

export interface Providers {
  notifier: Notifier;
  /** Absent with no road tiles. */
  router?: Router;
  /** Absent when repairs cannot be paid for in the app. */
  payments?: PaymentProvider;
  /** Absent when no plans are sold. */
  billing?: Billing;
}

/** What the module named by `PROVIDERS` may export. */
export type OperatorProviders = Partial<Notifier> & Pick<Providers, 'payments' | 'billing'>;
