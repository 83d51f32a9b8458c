import type { Membership } from '@repair/contract/network';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveNetwork, useMemberships, useSetTextsStopped } from '@/api/network';
import { ErrorBanner } from '@/components/common/banner';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/toggle-rows';

import { ConfirmParting } from './confirm-parting';

/** The people whose alerts the user gets. */
export function Memberships() {
  const { t } = useTranslation('network');
  const memberships = useMemberships().data;
  const [leaving, setLeaving] = useState<Membership>();
  const leave = useLeaveNetwork();
  const setStopped = useSetTextsStopped();

  return (
    <>
      {memberships && (memberships.items.length > 0 || memberships.textsStopped) ? (
        <Section title={t('memberships.title')}>
          <RowGroup>
            {memberships.items.map((membership) => (
              <ListRow
                key={membership.id}
                label={membership.ownerName}
                leading={<Avatar name={membership.ownerName} />}
                trailing={
                  <Button
                    label={t('leave.confirm')}
                    accessibilityLabel={t('leave.named', { name: membership.ownerName })}
                    variant="outline"
                    onPress={() => setLeaving(membership)}
                  />
                }
              />
            ))}
            <SwitchRow
              label={t('memberships.texts.label')}
              hint={t('memberships.texts.hint')}
              value={!memberships.textsStopped}
              onChange={(allowed) => setStopped.mutate(!allowed)}
            />
          </RowGroup>
          <ErrorBanner message={setStopped.error?.message} />
        </Section>
      ) : null}
      {leaving ? (
        <ConfirmParting
          kind="leave"
          id={leaving.id}
          name={leaving.ownerName}
          change={leave}
          onClose={() => setLeaving(undefined)}
        />
      ) : null}
    </>
  );
}
