/** `pending` is money on its way. `paid`, `failed` and `expired` are final. */
export type PaymentOutcome = 'open' | 'pending' | 'paid' | 'failed' | 'expired';

export interface PaymentDetails {
  /** The idempotency key: the same id must give the same payment. */
  id: string;
  currency: string;
  /** Where the page sends the payer afterwards, whatever the outcome. */
  returnUrl: string;
  /** A POST here makes the server call `getOutcome` sooner. Its body is ignored. */
  callbackUrl: string;
}

export interface PaymentPage {
  providerId: string;
  /** An address, or a path on this server. It must expire if left alone, since the amount is frozen until then. */
  url: string;
}

/** Takes payment for repairs. Throw when the answer is not known, and it is asked again. */
export interface PaymentProvider {
  createPayment(
    requestId: string,
    amountMinor: number,
    details: PaymentDetails,
  ): Promise<PaymentPage>;
  /** Say `failed` or `expired` only once that page can no longer take money. */
  getOutcome(providerId: string): Promise<PaymentOutcome>;
  /** Returns the whole amount. A repeat must succeed and return nothing more. */
  refund(providerId: string): Promise<void>;
}
