import type { Message } from '@repair/contract/chat';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { markRead } from '@/api/messages';
import { isInForeground, onResume } from '@/lib/foreground';
import { stopAll } from '@/lib/listeners';
import { onReconnect } from '@/services/socket';
import { useUser } from '@/stores/session';

/** Only while the thread is really in view. A call that fails is made again on reconnecting. */
export function useMarkRead(threadId: string, messages: Message[]) {
  const userId = useUser()?.id;
  const newestId = messages.findLast(({ senderId }) => senderId !== userId)?.id;

  useFocusEffect(
    useCallback(() => {
      if (!newestId) return undefined;
      const report = () => {
        if (isInForeground()) markRead(threadId, newestId).catch(() => undefined);
      };
      report();
      return stopAll(onResume(report), onReconnect(report));
    }, [threadId, newestId]),
  );
}
