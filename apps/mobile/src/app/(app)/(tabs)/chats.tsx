import type { Thread } from '@repair/contract/chat';
import { useTranslation } from 'react-i18next';

import { useThreads } from '@/api/threads';
import { ThreadRow } from '@/components/chat/thread-row';
import { Screen } from '@/components/common/screen';
import { QueryView } from '@/components/common/states';
import { Button } from '@/components/ui/button';
import { LongList } from '@/components/ui/long-list';
import { Text } from '@/components/ui/text';

/** A job with nothing said and nobody to say it to would only be clutter. */
const isWorthListing = ({ kind, name, closed, lastMessage }: Thread) =>
  kind === 'support' || lastMessage !== null || (name !== null && !closed);

export default function ChatsScreen() {
  const { t } = useTranslation(['chat', 'common']);
  const query = useThreads();
  const threads = query.data?.filter(isWorthListing) ?? [];

  const footer = query.hasNextPage ? (
    <Button
      variant="link"
      label={t('list.more')}
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  ) : threads.length === 1 ? (
    <Text variant="small" className="px-6 py-4 text-center">
      {t('list.hint')}
    </Text>
  ) : null;

  return (
    <Screen title={t('common:navigation.chats')} scroll={false}>
      <QueryView query={query}>
        {() => (
          <LongList
            data={threads}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ThreadRow thread={item} />}
            ListFooterComponent={footer}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ padding: 16 }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
