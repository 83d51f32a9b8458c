import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { useHousehold } from '@/api/household';
import { Screen } from '@/components/common/screen';
import { EmptyState, QueryView } from '@/components/common/states';
import { CopyNotice } from '@/components/household/copy-notice';
import { MissingSummary } from '@/components/household/missing-summary';
import { openEditor } from '@/components/household/open-editor';
import { PreviewRow } from '@/components/household/preview-row';
import { ProfileDetails } from '@/components/household/profile-details';
import { QrCard } from '@/components/household/qr-card';
import { RegenerateRow } from '@/components/household/regenerate-row';
import { Reminders } from '@/components/household/reminders';
import { ScanList } from '@/components/household/scan-list';
import { Button } from '@/components/ui/button';
import { Tabs } from '@/components/ui/tabs';

export default function HouseholdScreen() {
  const { t } = useTranslation('household');
  const query = useHousehold();
  const home = query.data;
  const view = useLocalSearchParams().view === 'profile' ? 'profile' : 'qr';
  const scrollRef = useRef<ScrollView>(null);

  function show(next: typeof view) {
    router.setParams({ view: next });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  if (!home) {
    return (
      <Screen title={t('title')}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={QrCode}
              tone="info"
              title={t('empty.title')}
              message={t('empty.message')}
              action={<Button label={t('empty.action')} size="lg" onPress={openEditor} />}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const tabs = [
    { key: 'qr', label: t('tabs.qr') },
    { key: 'profile', label: t('tabs.profile') },
  ] as const;
  return (
    <Screen
      title={t('title')}
      scrollRef={scrollRef}
      onRefresh={query.refetch}
      pinned={<Tabs label={t('title')} tabs={tabs} value={view} onChange={show} />}
      footer={
        view === 'profile' ? (
          <Button label={t('profile.edit')} icon={Pencil} onPress={openEditor} />
        ) : null
      }
    >
      <CopyNotice copiedAt={query.dataUpdatedAt} failed={query.isError} />
      <Reminders home={home} />
      {view === 'qr' ? (
        <>
          <QrCard home={home} />
          <PreviewRow />
          <MissingSummary home={home} />
          <ScanList scans={home.scans} />
          <RegenerateRow edition={home.qrEdition} onRegenerated={() => show('qr')} />
        </>
      ) : (
        <>
          <MissingSummary home={home} />
          <ProfileDetails home={home} />
          <PreviewRow />
        </>
      )}
    </Screen>
  );
}
