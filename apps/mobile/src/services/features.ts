import type { Stop } from '@/lib/listeners';
import { followChats } from '@/services/chat';
import { shareLocationOnDuty } from '@/services/duty/share-location';
import { keepHouseholdCopy } from '@/services/household-copy';
import { keepAccountLanguage } from '@/services/language';
import { keepUserCurrent, refreshOnFrames } from '@/services/live-data';
import { keepDeviceRegistered } from '@/services/notices/register-device';
import { showNotices } from '@/services/notices/show-notices';
import { unsentPhotos } from '@/services/request-photos';
import { startSocket } from '@/services/socket';
import { startSendingUnsent } from '@/services/unsent';
import { followWork } from '@/services/work/follow-work';

/** What runs while someone is signed in. Each entry starts its work and returns how to stop it. */
export const SIGNED_IN_SERVICES: (() => Stop)[] = [
  startSocket,
  refreshOnFrames,
  keepUserCurrent,
  keepAccountLanguage,
  keepHouseholdCopy,
  startSendingUnsent,
  unsentPhotos.start,
  followChats,
  showNotices,
  keepDeviceRegistered,
  shareLocationOnDuty,
  followWork,
];
