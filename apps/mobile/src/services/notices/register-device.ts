import { accountRoutes } from '@repair/contract/accounts';

import { call, TIMEOUT_MS } from '@/api/client';
import { onResume } from '@/lib/foreground';
import { type Stop, stopAll } from '@/lib/listeners';
import { readNotificationPermission } from '@/lib/notifications/permission';
import { dropPushToken, onPushTokenChange, readPushDevice } from '@/lib/notifications/push-token';
import { createSerialRunner, within } from '@/lib/timing';
import { onReconnect } from '@/services/socket';
import { useSession } from '@/stores/session';

// Shared between sign-ins, so that one account's drop cannot undo the next one's registration.
const inTurn = createSerialRunner();

/** What fails is tried again at the next resume or reconnection. */
const attempt = (task: () => Promise<unknown>) => void inTurn(task).catch(() => undefined);

const wantsPush = async () =>
  useSession.getState().user?.pushOptIn && (await readNotificationPermission()) === 'granted';

/** The server counts on push only while this device can show one; otherwise it sends texts. */
export function keepDeviceRegistered(): Stop {
  const running = new AbortController();
  const { signal } = running;
  /** The token that the server holds: null for none, undefined while that is not known. */
  let registered: string | null | undefined;

  async function update() {
    const device = (await wantsPush()) ? await within(TIMEOUT_MS, readPushDevice()) : 'off';
    if (device === null) return;
    const wanted = device === 'off' ? null : device.pushToken;
    if (wanted === registered) return;
    registered = undefined;
    if (device === 'off') await call(accountRoutes.withdrawDevice, { signal });
    else await call(accountRoutes.registerDevice, { body: device, signal });
    registered = wanted;
  }

  const check = () => attempt(async () => signal.aborted || update());
  check();
  return stopAll(
    useSession.subscribe(check),
    onResume(check),
    onReconnect(check),
    onPushTokenChange(check),
    () => {
      running.abort();
      // Offline, the server hears of a sign-out late. Without a token nothing reaches the phone.
      if (useSession.getState().status === 'signed_out') {
        attempt(() => within(TIMEOUT_MS, dropPushToken()));
      }
    },
  );
}
