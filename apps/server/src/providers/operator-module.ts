import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { z } from 'zod';

import { SetupError } from '#platform/errors';

import type { OperatorProviders } from './providers';

const method = z.custom((value) => typeof value === 'function', 'must be a function');

// Strict, because a misspelt export would leave a sender unused in silence.
const exportsShape = z
  .strictObject({
    sendSms: method,
    sendPush: method,
    payments: z.object({ createPayment: method, getOutcome: method, refund: method }),
    billing: z.object({ startPurchase: method, restore: method, getPlan: method }),
  })
  .partial();

export async function loadOperatorProviders(file: string): Promise<OperatorProviders> {
  const loaded = await import(pathToFileURL(path.resolve(file)).href).catch((error: unknown) => {
    throw new SetupError(`PROVIDERS: ${file} could not be loaded. ${String(error)}`);
  });
  const exported = { ...(loaded.default ?? loaded) };
  const { error } = exportsShape.safeParse(exported);
  if (!error) return exported;
  const names = Object.keys(exportsShape.shape).join(', ');
  throw new SetupError(
    `PROVIDERS: ${file} may export ${names}, and nothing else.\n${z.prettifyError(error)}`,
  );
}
