import type { SupportItemKind } from '@repair/contract/support';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshQueries } from '@/api/query-client';
import { useQueueCounts } from '@/api/support';
import { Screen } from '@/components/common/screen';
import { EmptyState, QueryView } from '@/components/common/states';
import { Tabs } from '@/components/ui/tabs';

import { QueueSection } from './queue-section';
import { TechnicianSearch } from './technician-search';

/** The most urgent first. */
const QUEUES = [
  { key: 'requests', kinds: ['unmatched', 'stalled'] },
  { key: 'chats', kinds: ['chat'] },
  { key: 'technicians', kinds: ['vetting'] },
  { key: 'disputes', kinds: ['dispute'] },
] as const satisfies { key: string; kinds: SupportItemKind[] }[];

export function ConsoleScreen() {
  const { t } = useTranslation(['support', 'common']);
  const [tab, setTab] = useState<(typeof QUEUES)[number]['key']>('requests');
  const counts = useQueueCounts();
  const countOf = (kind: SupportItemKind) => counts.data?.[kind] ?? 0;
  const tabs = QUEUES.map(({ key, kinds }) => ({
    key,
    label: t(`tabs.${key}`),
    count: kinds.map(countOf).reduce((sum, count) => sum + count),
  }));
  const waiting = QUEUES.flatMap(({ key, kinds }) => (key === tab ? kinds : [])).filter(countOf);

  const queue = (
    <QueryView query={counts}>
      {() =>
        waiting.length > 0 ? (
          waiting.map((kind) => <QueueSection key={kind} kind={kind} />)
        ) : (
          <EmptyState
            icon={Inbox}
            title={t(`empty.${tab}.title`)}
            message={t(`empty.${tab}.message`)}
          />
        )
      }
    </QueryView>
  );

  return (
    <Screen
      title={t('common:navigation.console')}
      onRefresh={() => refreshQueries('support')}
      pinned={<Tabs label={t('queues')} tabs={tabs} value={tab} onChange={setTab} />}
    >
      {tab === 'technicians' ? <TechnicianSearch>{queue}</TechnicianSearch> : queue}
    </Screen>
  );
}
