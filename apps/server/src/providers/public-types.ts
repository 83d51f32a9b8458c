// The package's types, for the author of a `PROVIDERS` module.
export type * from './billing';
export type * from './notifier';
export type * from './payment-provider';
export type { OperatorProviders } from './providers';
