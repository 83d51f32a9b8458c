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

/** In screens. The list keeps to its end from within this, as when the keyboard opens. */
const NEAR_END = 0.5;
const FOLLOW_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};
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

  // FlashList follows only when it has scrolled since the last change, so it can miss a message.
  const isNearEnd = useRef(true);
  const newestId = messages.at(-1)?.id;
  useEffect(() => {
    if (isNearEnd.current) void list.current?.scrollToEnd({ animated: false });
  }, [newestId]);

  // Someone who has scrolled up still sees what they send.
  const lastQueuedId = unsent.at(-1)?.id;
  useEffect(() => {
    if (lastQueuedId) void list.current?.scrollToEnd({ animated: false });
  }, [lastQueuedId]);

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
      onScroll={({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) => {
        const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
        isNearEnd.current = below < layoutMeasurement.height * NEAR_END;
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    />
  );
}
