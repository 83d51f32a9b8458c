import type { BillLine, PaymentStatus } from '@repair/contract/payments';
import type { Generated, Selectable, Updateable } from 'kysely';

import type { Json } from '#platform/database/tables';

interface BillsTable {
  request_id: string;
  lines: Json<BillLine[]>;
  amount_minor: number;
  currency: string;
}

/** Each keeps the bill as it was when the payment began. */
interface PaymentsTable extends BillsTable {
  id: Generated<string>;
  /** Null until the provider has made its page. */
  provider_id: string | null;
  page_url: string | null;
  status: PaymentStatus;
  /** Counts from 1 within a request. */
  attempt: number;
  created_at: Date;
  /** When to ask the provider next, about the outcome or the refund. */
  check_at: Date | null;
  paid_at: Date | null;
  refund_asked_at: Date | null;
  refunded_at: Date | null;
}

export type PaymentRow = Selectable<PaymentsTable>;
export type PaymentChanges = Updateable<PaymentsTable>;

declare module '#platform/database/tables' {
  interface Tables {
    bills: BillsTable;
    payments: PaymentsTable;
  }
}
