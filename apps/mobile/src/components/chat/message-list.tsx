import type { Message } from '@repair/contract/chat';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';

import type { UnsentItem } from '@/hooks/use-unsent';
import type { OutgoingMessage } from '@/services/chat';
import { useUser } from '@/stores/session';

import { SentRow, UnsentRow } from './message-rows';

type Row =
  | { id: string; message: Message; isOwn: boolean; startsRun: boolean }
  | { id: string; work: UnsentItem<OutgoingMessage> };

// Without a threshold, FlashList does not follow new messages.
const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };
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

  // Someone who has scrolled up still sees what they send.
  const lastQueued = unsent.at(-1)?.id;
  useEffect(() => {
    if (lastQueued) list.current?.scrollToEnd();
  }, [lastQueued]);

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={rows}
      keyExtractor={idOf}
      renderItem={renderRow}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={FOLLOW_THE_END}
      contentContainerStyle={PADDING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    />
  );
}
