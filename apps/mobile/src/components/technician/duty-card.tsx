import type { Technician } from '@repair/contract/technicians';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetAvailability } from '@/api/technician';
import { ErrorBanner } from '@/components/common/banner';
import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/toggle-rows';
import { usePermission } from '@/hooks/use-permission';
import { shareLocationNow } from '@/services/duty/share-location';

import { LocationDisclosure } from './location-disclosure';
import { OfferReach } from './location-warning';

export function DutyCard({ technician }: { technician: Technician }) {
  const { t } = useTranslation('technician');
  const { available, insuranceExpired } = technician;
  const availability = useSetAvailability();
  const location = usePermission('location');
  const [explaining, setExplaining] = useState(false);

  function toggle(on: boolean) {
    if (on && location.permission !== 'granted') setExplaining(true);
    else availability.mutate(on);
  }

  function askAndGoOnDuty() {
    void location.ask().then(shareLocationNow);
    availability.mutate(true);
  }

  return (
    <Card>
      <SwitchRow
        label={t('duty.label')}
        hint={t(available ? 'duty.on' : 'duty.off')}
        value={available}
        onChange={toggle}
        busy={availability.isPending}
        disabled={insuranceExpired && !available}
        className="min-h-14 py-0"
      />
      <ErrorBanner message={availability.error?.message} />
      {available && !insuranceExpired ? <OfferReach /> : null}
      <LocationDisclosure
        open={explaining}
        onAgree={askAndGoOnDuty}
        onClose={() => setExplaining(false)}
      />
    </Card>
  );
}
