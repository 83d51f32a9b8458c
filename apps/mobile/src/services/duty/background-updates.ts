import { isInForeground } from '@/lib/foreground';
import { startBackgroundUpdates, stopBackgroundUpdates } from '@/lib/location/background';
import { createSerialRunner } from '@/lib/timing';
import { useSharing } from '@/stores/sharing';

// Overlapping starts and stops leak watchers.
const inTurn = createSerialRunner();
let runningAtMs: number | null = null;

/** Has the phone deliver positions at this pace, with the app closed too. Null stops it. */
export const setBackgroundPace = (intervalMs: number | null) =>
  inTurn(async () => {
    if (intervalMs === null) {
      await stopBackgroundUpdates();
      runningAtMs = null;
    } else if (intervalMs !== runningAtMs && isInForeground()) {
      runningAtMs = (await startBackgroundUpdates(intervalMs)) ? intervalMs : null;
    }
    useSharing.setState({ worksInBackground: runningAtMs !== null });
  });

/** After an absence the phone may have ended the updates, so the next pace starts them anew. */
export const doubtBackgroundUpdates = () =>
  inTurn(async () => {
    runningAtMs = null;
  });
