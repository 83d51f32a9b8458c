import { type NearbyTechnician, supportMayOverlook } from '@repair/contract/support';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOfferRequest } from '@/api/support';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { RowText } from '@/components/ui/row-text';
import { StatusPill } from '@/components/ui/status-pill';
import { formatDistance } from '@/lib/format';

interface NearbySectionProps {
  requestId: string;
  nearby: NearbyTechnician[];
}

export function NearbySection({ requestId, nearby }: NearbySectionProps) {
  const { t } = useTranslation('support');
  if (nearby.length === 0) return <Banner tone="warning" title={t('nearby.empty')} />;
  return (
    <Section title={t('nearby.title')} hint={t('nearby.hint')}>
      <RowGroup>
        {nearby.map((technician) => (
          <NearbyRow key={technician.id} requestId={requestId} technician={technician} />
        ))}
      </RowGroup>
    </Section>
  );
}

function NearbyRow({ requestId, technician }: { requestId: string; technician: NearbyTechnician }) {
  const { t } = useTranslation('support');
  const offer = useOfferRequest(requestId);
  const { id, name, businessName, distanceM, skipReasons } = technician;
  const distance = formatDistance(distanceM / 1000);

  return (
    <View testID="nearby-technician" className="gap-2 py-3">
      <View className="flex-row items-center gap-3">
        <RowText label={businessName} hint={t('nearby.distance', { name, distance })} />
        {skipReasons.every(supportMayOverlook) ? (
          <Button
            label={t('nearby.offer')}
            accessibilityLabel={t('nearby.offer_to', { name: businessName })}
            busy={offer.isPending}
            onPress={() => offer.mutate(id)}
          />
        ) : null}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {skipReasons.length === 0 ? (
          <StatusPill tone="success" label={t('nearby.eligible')} />
        ) : null}
        {skipReasons.map((reason) => (
          <StatusPill
            key={reason}
            tone={supportMayOverlook(reason) ? 'warning' : 'danger'}
            label={t(`skipped.${reason}`)}
          />
        ))}
      </View>
      <FieldError message={offer.error?.message} />
    </View>
  );
}
