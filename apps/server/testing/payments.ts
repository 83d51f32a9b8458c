import { demoPaymentRoutes, paymentRoutes } from '@repair/contract/payments';

export const LINES = [
  { label: 'Call-out', amountMinor: 8500 },
  { label: 'Valve', amountMinor: 6500 },
];

/** A job from `world.job`, completed unless told otherwise, with its amount of 150.00 sent. */
export async function billedJob(world, { lines = LINES, ...options } = {}) {
  const job = await world.job({ status: 'completed', ...options });
  const params = { id: job.id };
  await job.technician.call(paymentRoutes.sendAmount, { params, body: { lines } });
  return {
    ...job,
    params,
    bill: () => job.requester.call(paymentRoutes.bill, { params }),
    pay: (body = {}) => job.requester.call(paymentRoutes.pay, { params, body }),
    question: (reason = 'I was quoted less') =>
      job.requester.call(paymentRoutes.question, { params, body: { reason } }),
  };
}

export const chooseOutcome = (world, { id }, status) =>
  world.stranger.call(demoPaymentRoutes.choose, { params: { id }, body: { status } });

export async function paidJob(world, options?) {
  const job = await billedJob(world, options);
  await chooseOutcome(world, await job.pay(), 'paid');
  return job;
}

/** A provider that never calls back, makes a new page on every call, and can be `down`. */
export function silentProvider() {
  const provider = {
    down: false,
    pages: [],
    refunds: [],
    async createPayment(requestId, amountMinor, details) {
      if (provider.down) throw new Error('down');
      const providerId = String(provider.pages.length);
      provider.pages.push({ requestId, amountMinor, ...details, outcome: 'open' });
      return { providerId, url: `https://pay.example/${providerId}` };
    },
    async getOutcome(providerId) {
      if (provider.down) throw new Error('down');
      return provider.pages[providerId].outcome;
    },
    async refund(providerId) {
      if (provider.down) throw new Error('down');
      provider.refunds.push(providerId);
    },
  };
  return provider;
}
