import type { Plan } from '@repair/contract/community';

interface Purchase {
  receipt?: string;
}

/** The app's side of the store. The server checks each receipt with its own Billing. */
interface Billing {
  /** Null if the buyer backed out. */
  startPurchase(plan: Plan): Promise<Purchase | null>;
  restore(): Promise<Purchase>;
}

/** The local version: no store is asked, so only a demo server accepts its purchases. */
export const billing: Billing = {
  startPurchase: async () => ({}),
  restore: async () => ({}),
};
