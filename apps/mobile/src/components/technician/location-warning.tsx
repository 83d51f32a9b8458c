import { FIX_STALE_SECONDS, FIX_WARNING_SECONDS } from '@repair/contract/technicians';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSampleTown } from '@/api/demo';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import type { Tone } from '@/components/ui/tones';
import { useFixAge } from '@/hooks/use-fix-age';
import { usePermission } from '@/hooks/use-permission';
import { openSystemSettings } from '@/lib/system-settings';
import { shareLocationNow, shareSamplePosition } from '@/services/duty/share-location';
import { useIsOnline } from '@/stores/connection';
import { useSharing } from '@/stores/sharing';

import { LocationDisclosure } from './location-disclosure';

/** By now the customer's map has gone grey. */
const TRIP_WARNING_SECONDS = 120;

/** Whether offers can reach a technician who is on duty, and if not, why. */
export function OfferReach() {
  const { t } = useTranslation('technician');
  const age = useFixAge();
  const { problem, worksInBackground, lastFixAt, sample } = useSharing();
  const isOnline = useIsOnline();

  if (age >= FIX_STALE_SECONDS) {
    const isFirstTry = lastFixAt === null && !problem && isOnline;
    if (isFirstTry) return <Banner icon={Radar} title={t('reach.locating')} />;
    return <LocationWarning tone="danger" title={t('reach.stopped')} />;
  }
  if (age >= FIX_WARNING_SECONDS || (problem && problem !== 'no_signal')) {
    const minutes = Math.ceil((FIX_STALE_SECONDS - age) / 60);
    return <LocationWarning tone="warning" title={t('reach.stopping', { minutes })} />;
  }
  // The offline banner speaks then, and no offer would arrive.
  if (!isOnline) return null;
  return (
    <Banner
      tone="success"
      icon={Radar}
      title={t('reach.waiting')}
      message={t(`reach.${sample ? 'sample' : worksInBackground ? 'may_close' : 'keep_open'}`)}
    />
  );
}

export function TripLocationWarning() {
  const { t } = useTranslation('technician');
  const age = useFixAge();
  const problem = useSharing((sharing) => sharing.problem);
  if (!problem || (problem === 'no_signal' && age < TRIP_WARNING_SECONDS)) return null;
  return <LocationWarning tone="warning" title={t('reach.unseen')} />;
}

function LocationWarning({ tone, title }: { tone: Tone; title: string }) {
  const { t } = useTranslation('technician');
  const problem = useSharing((sharing) => sharing.problem);
  const isOnline = useIsOnline();
  return (
    <>
      {' '}
      <Banner
        urgent
        tone={tone}
        icon={LocateOff}
        title={title}
        message={t(`reach.why.${problem ?? (isOnline ? 'no_signal' : 'offline')}`)}
        action={<Remedy />}
      />
      <SamplePositionButton />
    </>
  );
}

function SamplePositionButton() {
  const { t } = useTranslation('technician');
  const town = useSampleTown();
  if (!town) return null;
  return (
    <Button
      variant="outline"
      label={t('reach.use_sample', { town: town.name })}
      onPress={() => shareSamplePosition(town.centre)}
    />
  );
}

function Remedy() {
  const { t } = useTranslation(['technician', 'common']);
  const { permission, ask } = usePermission('location');
  const [explaining, setExplaining] = useState(false);

  if (permission === 'blocked' && openSystemSettings) {
    return <Button variant="outline" label={t('reach.settings')} onPress={openSystemSettings} />;
  }
  if (permission !== 'undecided' && permission !== 'refused') {
    return (
      <Button variant="outline" label={t('common:actions.retry')} onPress={shareLocationNow} />
    );
  }
  return (
    <>
      <Button variant="outline" label={t('reach.allow')} onPress={() => setExplaining(true)} />
      <LocationDisclosure
        open={explaining}
        onAgree={() => void ask().then(shareLocationNow)}
        onClose={() => setExplaining(false)}
      />
    </>
  );
}
