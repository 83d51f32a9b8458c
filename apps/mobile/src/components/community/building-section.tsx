import type { Residency } from '@repair/contract/community';
import Building from 'lucide-react-native/icons/building';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveUnit, useResidency } from '@/api/residency';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

import { ConfirmChange } from './confirm-change';
import { JoinSheet } from './join-sheet';

function LeaveSheet({ residency, onClose }: { residency: Residency; onClose: () => void }) {
  const { t } = useTranslation('community');
  return (
    <ConfirmChange
      tone="danger"
      title={t('building.leave.title', { label: residency.label })}
      message={t('building.leave.message')}
      confirmLabel={t('building.leave.confirm')}
      change={useLeaveUnit()}
      onClose={onClose}
    />
  );
}

/** The unit that the user's household belongs to, or the way to join one. */
export function BuildingSection() {
  const { t } = useTranslation('community');
  const residency = useResidency().data;
  const [sheet, setSheet] = useState<'join' | 'leave'>();
  const close = () => setSheet(undefined);
  if (residency === undefined) return null;

  return (
    <Section title={t('building.title')}>
      <RowGroup>
        {residency ? (
          <ListRow
            icon={Building}
            label={residency.label}
            hint={[residency.address, t('building.managed_by', residency)].join('\n')}
            trailing={
              <Button
                label={t('building.leave.short')}
                accessibilityLabel={t('building.leave.confirm')}
                variant="outline"
                onPress={() => setSheet('leave')}
              />
            }
          />
        ) : (
          <ListRow
            icon={Building}
            label={t('join.title')}
            hint={t('join.hint')}
            onPress={() => setSheet('join')}
          />
        )}
      </RowGroup>
      {sheet === 'join' ? <JoinSheet onClose={close} /> : null}
      {sheet === 'leave' && residency ? <LeaveSheet residency={residency} onClose={close} /> : null}
    </Section>
  );
}
