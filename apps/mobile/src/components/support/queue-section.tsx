import type { SupportItem, SupportItemKind } from '@repair/contract/support';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSupportQueue } from '@/api/support';
import { categoryIcons } from '@/components/common/category-icons';
import { QueryView } from '@/components/common/states';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useNow } from '@/hooks/use-now';
import { formatAgo } from '@/lib/format';

const AGE_REFRESH_MS = 15_000;

function pathOf({ kind, threadId, technicianId, requestId }: SupportItem) {
  if (kind === 'chat') return `/threads/${threadId}`;
  if (kind === 'vetting') return `/support/technicians/${technicianId}`;
  if (kind === 'dispute') return `/support/disputes/${requestId}`;
  return `/support/requests/${requestId}`;
}

/** The open items of one kind, oldest first. */
export function QueueSection({ kind }: { kind: SupportItemKind }) {
  const { t } = useTranslation('support');
  const queue = useSupportQueue(kind);
  const now = useNow(AGE_REFRESH_MS);
  return (
    <Section title={t(`kinds.${kind}`)}>
      <QueryView query={queue}>
        {(items) => (
          <RowGroup>
            {items.map((item) => (
              <QueueRow key={item.id} item={item} now={now} />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {queue.hasNextPage ? (
        <Button
          variant="outline"
          label={t('more')}
          busy={queue.isFetchingNextPage}
          onPress={queue.fetchNextPage}
        />
      ) : null}
    </Section>
  );
}

function QueueRow({ item, now }: { item: SupportItem; now: number }) {
  const { t } = useTranslation('categories');
  const { category, name, note } = item;
  return (
    <ListRow
      leading={
        category ? <IconDisc as={categoryIcons[category]} tone="danger" /> : <Avatar name={name} />
      }
      label={category ? t(category) : name}
      hint={category ? name : note}
      value={formatAgo(item.openedAt, now)}
      onPress={() => router.push(pathOf(item))}
    />
  );
}
