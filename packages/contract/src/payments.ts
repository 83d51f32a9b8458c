import { z } from 'zod';

import { category } from './categories';
import { defineErrors } from './errors';
import {
  amountMinor,
  id,
  idParams,
  instant,
  listOf,
  MAX_AMOUNT_MINOR,
  pageQuery,
  reasonText,
  text,
} from './fields';
import { type RequestStatus, requestStatus } from './request-status';
import { defineRoutes } from './route';

export const MAX_BILL_LINES = 20;

export const lineLabel = text(120);
export const billLine = z.object({ label: lineLabel.min(1), amountMinor: amountMinor.min(1) });
export type BillLine = z.infer<typeof billLine>;

export const totalOf = (lines: Pick<BillLine, 'amountMinor'>[]) =>
  lines.reduce((total, line) => total + line.amountMinor, 0);

export const isWithinLimit = (lines: Pick<BillLine, 'amountMinor'>[]) =>
  totalOf(lines) <= MAX_AMOUNT_MINOR;

const billLines = z
  .array(billLine)
  .min(1)
  .max(MAX_BILL_LINES)
  .refine(isWithinLimit, { params: { key: 'payments:total_too_big', limit: MAX_AMOUNT_MINOR } });

export const isBillable = (status: RequestStatus) => status === 'on_site' || status === 'completed';

export const paymentStatus = z.enum(['open', 'pending', 'paid', 'failed', 'expired', 'refunded']);
export type PaymentStatus = z.infer<typeof paymentStatus>;

/** While it is, the amount is frozen and no other payment can start. */
export const isLive = (status?: PaymentStatus) => status === 'open' || status === 'pending';

const amount = z.object({ totalMinor: z.int(), currency: z.string() });

export const bill = z.object({
  requestId: id,
  status: requestStatus,
  category,
  createdAt: instant,
  requesterId: id,
  requesterName: z.string(),
  businessName: z.string().nullable(),
  /** Null until the technician sends it. */
  amount: amount
    .extend({ lines: z.array(z.object({ label: z.string(), amountMinor: z.int() })) })
    .nullable(),
  /** The latest attempt. */
  payment: z
    .object({
      id,
      status: paymentStatus,
      paidAt: instant.nullable(),
      /** Set before `refundedAt`, which waits for the provider. */
      refundAskedAt: instant.nullable(),
      refundedAt: instant.nullable(),
    })
    .nullable(),
  disputed: z.boolean(),
  /** Support's reason for its latest refund or closing of a dispute. */
  supportAnswer: z.string().nullable(),
  /** False on a server with no payment provider. */
  paymentsAvailable: z.boolean(),
});
export type Bill = z.infer<typeof bill>;

export const historyEntry = z.object({
  id,
  status: requestStatus,
  category,
  address: z.string(),
  createdAt: instant,
  side: z.enum(['requester', 'technician']),
  amount: amount.nullable(),
  refunded: z.boolean(),
});
export type HistoryEntry = z.infer<typeof historyEntry>;

export const disputeAction = z.enum(['refund', 'close_dispute']);
export type DisputeAction = z.infer<typeof disputeAction>;

export const dispute = z.object({
  bill,
  /** What the requester wrote. */
  reason: z.string(),
  actions: z.array(
    z.object({
      action: disputeAction,
      agentName: z.string(),
      reason: z.string(),
      at: instant,
    }),
  ),
});
export type Dispute = z.infer<typeof dispute>;

export const paymentErrors = defineErrors('payments', {
  not_billable: 409,
  amount_frozen: 409,
  not_completed: 409,
  no_amount: 409,
  amount_changed: 409,
  already_paid: 409,
  already_disputed: 409,
  dispute_closed: 409,
  not_paid: 409,
  already_refunded: 409,
  payments_unavailable: 409,
  provider_unreachable: 503,
});

const onRequest = { access: 'signed_in', params: idParams, output: bill } as const;
const withReason = z.object({ reason: reasonText });

export const paymentRoutes = defineRoutes({
  bill: {
    ...onRequest,
    method: 'GET',
    path: '/requests/:id/bill',
    summary: 'The amount and how its payment stands; once paid, the receipt',
  },
  sendAmount: {
    ...onRequest,
    method: 'PUT',
    path: '/requests/:id/amount',
    summary: 'Send or correct the itemised amount, on site or once completed',
    access: ['technician'],
    body: z.object({ lines: billLines }),
  },
  pay: {
    ...onRequest,
    method: 'POST',
    path: '/requests/:id/payment',
    summary: "Open the provider's payment page; a repeat gives the same one",
    body: z.object({ expectedMinor: z.int().optional() }),
    output: z.object({
      id,
      url: z.string(),
      /** For a page on this server, which the app may know by another address. */
      path: z.string().optional(),
    }),
  },
  question: {
    ...onRequest,
    method: 'POST',
    path: '/requests/:id/dispute',
    summary: 'Question the amount, before or after paying',
    body: withReason,
  },
  callback: {
    method: 'POST',
    path: '/payments/:id/callback',
    summary: 'Makes the server ask the provider about a payment; the body is ignored',
    access: 'public',
    params: idParams,
  },
  returnPage: {
    method: 'GET',
    path: '/payments/:id/return',
    summary: "Where the provider's page sends the payer; it proves nothing",
    access: 'public',
    params: idParams,
    output: 'html',
  },
  history: {
    method: 'GET',
    path: '/history',
    summary: 'Requests that the caller raised or served, with their amounts, newest first',
    access: 'signed_in',
    query: pageQuery,
    output: listOf(historyEntry),
  },
});

const onDispute = { access: ['support'], params: idParams, output: dispute } as const;

export const disputeRoutes = defineRoutes({
  get: {
    ...onDispute,
    method: 'GET',
    path: '/support/requests/:id/dispute',
    summary: 'A questioned amount, and what support has done about it',
  },
  close: {
    ...onDispute,
    method: 'POST',
    path: '/support/requests/:id/dispute/close',
    summary: 'Close a dispute with no refund',
    body: withReason,
  },
  refund: {
    ...onDispute,
    method: 'POST',
    path: '/support/requests/:id/refund',
    summary: 'Refund a questioned payment in full, once',
    body: withReason,
  },
});

const chosenOutcome = z.object({ status: paymentStatus.exclude(['open', 'refunded']) });
const onLocalPayment = { access: 'public', params: idParams } as const;

export const demoPaymentRoutes = defineRoutes({
  page: {
    ...onLocalPayment,
    method: 'GET',
    path: '/demo/payments/:id/page',
    summary: 'The local payment page',
    output: 'html',
  },
  submitPage: {
    ...onLocalPayment,
    method: 'POST',
    path: '/demo/payments/:id/page',
    summary: "The local payment page's buttons",
    body: chosenOutcome,
    output: 'html',
  },
  choose: {
    ...onLocalPayment,
    method: 'POST',
    path: '/demo/payments/:id',
    summary: 'Choose the outcome of a local payment; one that has ended keeps its own',
    body: chosenOutcome,
    output: z.object({ status: paymentStatus }),
  },
});
