import { accountRoutes } from '@repair/contract/accounts';

import { call } from '@/api/client';
import { refreshQueries } from '@/api/query-client';
import { onResume } from '@/lib/foreground';
import { showWantedLanguage } from '@/lib/i18n';
import { useLanguageChoice, wantedLanguage } from '@/lib/language';
import { type Stop, stopAll } from '@/lib/listeners';
import { createSerialRunner } from '@/lib/timing';
import { onBackOnline, recheckConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';

/** The device's language changes only while the app is away. */
const onLanguageMayChange = (listener: () => void) =>
  stopAll(useLanguageChoice.subscribe(listener), onResume(listener));

/** A download that fails is tried again when the connection is back. */
export const updateLanguage = () => showWantedLanguage().catch(() => recheckConnection());

export function followLanguage(): Stop {
  const update = () => void updateLanguage();
  return stopAll(onLanguageMayChange(update), onBackOnline(update));
}

/** Pushes and texts are written in the account's language: that of the device used last. */
export function keepAccountLanguage(): Stop {
  const running = new AbortController();
  const inTurn = createSerialRunner();
  /** Sent once for each use of the app, so that two open devices cannot take turns for ever. */
  let sent: string | undefined;

  async function update() {
    const language = wantedLanguage();
    if (language === (sent ?? useSession.getState().user?.language)) return;
    // A call that fails may still have arrived.
    sent = 'unknown';
    await call(accountRoutes.updateMe, { body: { language }, signal: running.signal });
    sent = language;
    // Some of what the server sends is in words.
    void refreshQueries();
  }

  const check = () => void inTurn(update).catch(() => undefined);
  check();
  return stopAll(
    onResume(() => (sent = undefined)),
    onLanguageMayChange(check),
    onBackOnline(check),
    useSession.subscribe(check),
    () => running.abort(),
  );
}
