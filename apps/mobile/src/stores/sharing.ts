import type { Point } from '@repair/contract/geo';
import { create } from 'zustand';

import type { NoFixReason } from '@/lib/location/locate';

export type Duty = 'on_job' | 'waiting' | 'off';

interface SharingState {
  /** Null until the server has said, as when the phone starts the app only to report a position. */
  duty: Duty | null;
  /** Why the latest try gave no position. */
  problem: NoFixReason | 'too_rough' | null;
  /** In a demo, the made-up position that was chosen in place of the device's, until off duty. */
  sample: Point | null;
  /** When the last position that the server took was measured, by this device's clock. */
  lastFixAt: number | null;
  /** False in a browser, and where the phone refused: sharing then needs the app open. */
  worksInBackground: boolean;
}

/** How the sharing of a technician's position is going. */
export const useSharing = create<SharingState>(() => ({
  duty: null,
  problem: null,
  sample: null,
  lastFixAt: null,
  worksInBackground: false,
}));
