import { onBackgroundReading } from '@/lib/location/background';
import { toFix } from '@/lib/location/reading';
import { setBackgroundPace } from '@/services/duty/background-updates';
import { reportFix } from '@/services/duty/report-fix';
import { restoreSession } from '@/services/session';
import { useSession } from '@/stores/session';
import { useSharing } from '@/stores/sharing';

const mayBeOnDuty = () =>
  useSession.getState().user?.role === 'technician' && useSharing.getState().duty !== 'off';

onBackgroundReading(async (newest) => {
  if (restoreSession() === 'unreadable') return;
  if (mayBeOnDuty()) await reportFix(toFix(newest));
  if (!mayBeOnDuty()) await setBackgroundPace(null);
});
