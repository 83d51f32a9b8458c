import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertOverview } from '@/api/alerts';
import { refreshQueries } from '@/api/query-client';
import { AlertHistory } from '@/components/alerts/alert-history';
import { Screen } from '@/components/common/screen';
import { BuildingSection } from '@/components/community/building-section';
import { AddContactButton } from '@/components/network/add-contact-button';
import { ContactList } from '@/components/network/contact-list';
import { InviteRow } from '@/components/network/invite-row';
import { Memberships } from '@/components/network/memberships';
import { Tabs } from '@/components/ui/tabs';

const PARTS = ['contacts', 'received', 'sent'] as const;

export default function NetworkScreen() {
  const { t } = useTranslation(['network', 'common']);
  const [part, setPart] = useState<(typeof PARTS)[number]>('contacts');
  const unanswered = useAlertOverview().data?.calls.filter(({ myAnswer }) => !myAnswer).length;
  const tabs = PARTS.map((key) => ({
    key,
    label: t(`tabs.${key}`),
    count: key === 'received' ? unanswered : 0,
  }));

  return (
    <Screen
      title={t('common:navigation.network')}
      pinned={<Tabs label={t('tabs.label')} tabs={tabs} value={part} onChange={setPart} />}
      footer={part === 'contacts' ? <AddContactButton /> : undefined}
      onRefresh={() => refreshQueries()}
    >
      {part === 'contacts' ? (
        <>
          <ContactList />
          <InviteRow />
          <Memberships />
          <BuildingSection />
        </>
      ) : (
        <AlertHistory side={part} />
      )}
    </Screen>
  );
}
