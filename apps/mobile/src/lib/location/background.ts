import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { i18n } from '@/lib/i18n';
import type { Reading } from '@/lib/location/reading';

const TASK_NAME = 'duty-location';

/** Call it at module scope from the entry file: a background launch mounts no screen. */
export function onBackgroundReading(handler: (newest: Reading) => Promise<void>) {
  defineTask<{ locations?: Reading[] } | null>(TASK_NAME, async ({ data }) => {
    const [newest] = [...(data?.locations ?? [])].sort((a, b) => b.timestamp - a.timestamp);
    if (newest) await handler(newest);
  });
}

/** Starts updates or changes their pace, and says whether they run. It needs the foreground. */
export const startBackgroundUpdates = (intervalMs: number): Promise<boolean> =>
  Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.High,
    timeInterval: intervalMs,
    deferredUpdatesInterval: intervalMs,
    // The default of either would silence a parked phone.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('notifications:on_duty.title'),
      notificationBody: i18n.t('notifications:on_duty.body'),
    },
  }).then(
    () => true,
    () => false,
  );

export async function stopBackgroundUpdates() {
  // It rejects when there is nothing to stop.
  await Location.stopLocationUpdatesAsync(TASK_NAME).catch(() => undefined);
}
