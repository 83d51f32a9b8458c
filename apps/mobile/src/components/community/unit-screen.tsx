import { readOnlyReason, type Subscription, type Unit } from '@repair/contract/community';
import { router } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard, useRemoveUnit } from '@/api/community';
import { categoryIcons } from '@/components/common/category-icons';
import { Screen } from '@/components/common/screen';
import { goBack } from '@/components/common/screen-header';
import { EmptyState, QueryView } from '@/components/common/states';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { formatWhen } from '@/lib/format';

import { ConfirmChange } from './confirm-change';
import { PlaceWarning } from './place-warning';
import { ReadOnlyBanner } from './read-only-banner';
import { RequestSheet } from './request-sheet';
import { ResidentSection } from './resident-section';
import { UnitSheet } from './unit-sheet';

const DASHBOARD = '/community';

function OpenRequests({ requests }: { requests: Unit['openRequests'] }) {
  const { t } = useTranslation(['community', 'categories', 'requests']);
  return (
    <Section title={t('unit.requests')}>
      <RowGroup>
        {requests.length === 0 ? <ListRow icon={Wrench} label={t('unit.no_requests')} /> : null}
        {requests.map(({ id, category, status, createdAt, raisedByManager }) => (
          <ListRow
            key={id}
            icon={categoryIcons[category]}
            label={t(`categories:${category}`)}
            hint={t(raisedByManager ? 'unit.raised_by_you' : 'unit.raised_by_resident', {
              status: t(`requests:status.${status}`),
              when: formatWhen(createdAt),
            })}
            onPress={raisedByManager ? () => router.push(`/requests/${id}`) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function UnitDetails({ unit, subscription }: { unit: Unit; subscription: Subscription }) {
  const { t } = useTranslation('community');
  const [sheet, setSheet] = useState<'edit' | 'request' | 'remove'>();
  const close = () => setSheet(undefined);
  const remove = useRemoveUnit(unit.id);
  const readOnly = readOnlyReason(subscription) !== undefined;

  return (
    <Screen
      title={unit.label}
      subtitle={unit.address}
      backTo={DASHBOARD}
      actions={
        readOnly ? null : (
          <IconButton icon={Pencil} label={t('form.edit')} onPress={() => setSheet('edit')} />
        )
      }
      footer={
        <Button
          label={t('request.open')}
          icon={Wrench}
          tone="danger"
          size="lg"
          disabled={readOnly}
          onPress={() => setSheet('request')}
        />
      }
    >
      <ReadOnlyBanner subscription={subscription} />
      <PlaceWarning place={unit.place} />
      <ResidentSection unit={unit} readOnly={readOnly} />
      <OpenRequests requests={unit.openRequests} />
      <Button
        label={t('unit.remove.confirm')}
        icon={Trash}
        tone="danger"
        variant="link"
        disabled={subscription.status !== 'active'}
        onPress={() => setSheet('remove')}
      />
      {sheet === 'edit' ? <UnitSheet unit={unit} onClose={close} /> : null}
      {sheet === 'request' ? <RequestSheet unit={unit} onClose={close} /> : null}
      {sheet === 'remove' ? (
        <ConfirmChange
          tone="danger"
          title={t('unit.remove.title', { label: unit.label })}
          message={t('unit.remove.message')}
          confirmLabel={t('unit.remove.confirm')}
          change={remove}
          onClose={close}
          onDone={() => goBack(DASHBOARD)}
        />
      ) : null}
    </Screen>
  );
}

export function UnitScreen({ id }: { id: string }) {
  const { t } = useTranslation('community');
  const query = useDashboard();
  const unit = query.data?.units.find((listed) => listed.id === id);
  if (query.data && unit) return <UnitDetails unit={unit} subscription={query.data.subscription} />;
  return (
    <Screen title={t('unit.title')} backTo={DASHBOARD}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={DoorClosed}
            title={t('unit.gone.title')}
            message={t('unit.gone.message')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
