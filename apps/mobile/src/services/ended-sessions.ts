import { accountRoutes } from '@repair/contract/accounts';

import { ApiError } from '@/api/api-error';
import { call } from '@/api/client';
import { onResume } from '@/lib/foreground';
import { type Stop, stopAll } from '@/lib/listeners';
import { readSecret, writeSecret } from '@/lib/storage/backends';
import { createSerialRunner } from '@/lib/timing';
import { onBackOnline } from '@/stores/connection';

const SECRET_KEY = 'ended-sessions';

interface EndedSession {
  token: string;
  keep: boolean;
}

const inTurn = createSerialRunner();
const readEnded = () => readSecret<EndedSession[]>(SECRET_KEY) ?? [];

async function tellServer({ token, keep }: EndedSession) {
  await call(accountRoutes.signOut, { token }).catch((error: unknown) => {
    if (!(error instanceof ApiError) || error.isTemporary) throw error;
  });
  const untold = readEnded().filter((ended) => ended.token !== token);
  writeSecret(SECRET_KEY, untold.length > 0 ? untold : null, keep);
}

// What fails stays on the list for the next time.
const tellServerOfAll = () =>
  void inTurn(async () => {
    for (const ended of readEnded()) await tellServer(ended);
  }).catch(() => undefined);

/** Until the server hears of a sign-out, it goes on sending that account's notices here. */
export function endOnServer(session: EndedSession) {
  writeSecret(SECRET_KEY, [...readEnded(), session], session.keep);
  tellServerOfAll();
}

export function retryEndedSessions(): Stop {
  tellServerOfAll();
  return stopAll(onResume(tellServerOfAll), onBackOnline(tellServerOfAll));
}
