import type { Message, Thread } from '@repair/contract/chat';
import Headset from 'lucide-react-native/icons/headset';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useConversation, useLoadEarlier } from '@/api/messages';
import { Banner } from '@/components/common/banner';
import { EmptyState, QueryView } from '@/components/common/states';
import { Button } from '@/components/ui/button';
import { useUnsent } from '@/hooks/use-unsent';
import { unsentMessages } from '@/services/chat';

import { MessageList } from './message-list';
import { useMarkRead } from './use-mark-read';

const NONE: Message[] = [];

export function Conversation({ threadId, kind }: { threadId: string; kind: Thread['kind'] }) {
  const { t } = useTranslation(['chat', 'common']);
  const query = useConversation(threadId);
  const earlier = useLoadEarlier(threadId);
  const queue = useUnsent(unsentMessages);
  const unsent = useMemo(
    () => queue.filter(({ payload }) => payload.threadId === threadId),
    [queue, threadId],
  );
  const { messages = NONE, earlierCursor } = query.data ?? {};
  useMarkRead(threadId, messages);

  if (messages.length + unsent.length === 0) {
    return (
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={kind === 'job' ? MessageCircle : Headset}
            title={t(`empty.${kind}.title`)}
            message={t(`empty.${kind}.message`)}
          />
        )}
      </QueryView>
    );
  }

  const failed = (query.isError && !query.data) || earlier.isError;
  const loadMore = () => (earlierCursor ? earlier.mutate(earlierCursor) : void query.refetch());
  const header = earlierCursor ? (
    <Button variant="link" label={t('earlier')} busy={earlier.isPending} onPress={loadMore} />
  ) : null;

  return (
    <>
      {failed ? (
        <Banner
          tone="warning"
          title={t('load_failed')}
          className="m-3"
          action={<Button variant="outline" label={t('common:actions.retry')} onPress={loadMore} />}
        />
      ) : null}
      <MessageList messages={messages} unsent={unsent} header={header} />
    </>
  );
}
