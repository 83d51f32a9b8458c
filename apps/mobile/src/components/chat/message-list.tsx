import type { Message } from '@repair/contract/chat';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef } from 'react';

import { LongList } from '@/components/ui/long-list';
import type { UnsentItem } from '@/hooks/use-unsent';
import type { OutgoingMessage } from '@/services/chat';
import { useUser } from '@/stores/session';

import { SentRow, UnsentRow } from './message-rows';
import { useFollowEnd } from './use-follow-end';

type Row =
  | { id: string; message: Message; isOwn: boolean; startsRun: boolean }
  | { id: string; work: UnsentItem<OutgoingMessage> };

const FROM_THE_END = { startRenderingFromBottom: true };
const PADDING = { paddingVertical: 8 };

const idOf = (row: Row) => row.id;

const renderRow = ({ item }: ListRenderItemInfo<Row>) =>
  'work' in item ? (
    <UnsentRow work={item.work} />
  ) : (
    <SentRow message={item.message} isOwn={item.isOwn} startsRun={item.startsRun} />
  );

interface MessageListProps {
  messages: Message[];
  unsent: UnsentItem<OutgoingMessage>[];
  header: ReactElement | null;
}

export function MessageList({ messages, unsent, header }: MessageListProps) {
  const list = useRef<FlashListRef<Row>>(null);
  const userId = useUser()?.id;
  const rows = useMemo((): Row[] => {
    const sentIds = new Set(messages.map(({ id }) => id));
    return [
      ...messages.map((message, index) => ({
        id: message.id,
        message,
        isOwn: message.senderId === userId,
        startsRun: messages[index - 1]?.senderId !== message.senderId,
      })),
      ...unsent.filter(({ id }) => !sentIds.has(id)).map((work) => ({ id: work.id, work })),
    ];
  }, [messages, unsent, userId]);

  const following = useFollowEnd(list, unsent.at(-1)?.id);

  return (
    <LongList
      ref={list}
      tabIndex={0}
      data={rows}
      keyExtractor={idOf}
      renderItem={renderRow}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={FROM_THE_END}
      contentContainerStyle={PADDING}
      {...following}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    />
  );
}
