import type { Plan, SubscriptionStatus } from '@repair/contract/community';

export interface Subscription {
  /**
   * The store's own name for it, the same through every renewal and receipt, such as Apple's
   * original transaction id. One subscription serves one account.
   */
  id: string;
  plan: Plan;
  status: SubscriptionStatus;
}

export interface Buyer {
  userId: string;
  /** What the app's store handed over. It comes from the caller, so check it with the store. */
  receipt?: string;
}

/** The server's side of manager plans. Each method throws if the store cannot be reached. */
export interface Billing {
  /** The subscription that a purchase in the app began, or null if the store knows of none. */
  startPurchase(plan: Plan, buyer: Buyer): Promise<Subscription | null>;
  /** A subscription bought earlier, or null if there is none. */
  restore(buyer: Buyer): Promise<Subscription | null>;
  /** How a subscription stands now. Asked every hour. */
  getPlan(orgId: string, subscriptionId: string): Promise<Omit<Subscription, 'id'>>;
}
