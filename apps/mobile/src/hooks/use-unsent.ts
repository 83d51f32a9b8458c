import { useMemo } from 'react';

import type { UnsentKind } from '@/services/unsent';
import { type QueuedWork, useQueue, useSending } from '@/stores/unsent';

export interface UnsentItem<Payload> extends QueuedWork<Payload> {
  state: 'waiting' | 'sending' | 'refused';
  /** Of an upload, from 0 to 1. */
  progress: number;
}

/** The work of one kind that the server has not yet taken, oldest first. */
export function useUnsent<Payload>({ kind }: UnsentKind<Payload>): UnsentItem<Payload>[] {
  const items = useQueue((queue) => queue.items);
  const sending = useSending();
  return useMemo(
    () =>
      items
        .filter((work): work is QueuedWork<Payload> => work.kind === kind)
        .map((work) => ({
          ...work,
          state: work.refusal ? 'refused' : work.id in sending ? 'sending' : 'waiting',
          progress: sending[work.id] ?? 0,
        })),
    [items, sending, kind],
  );
}
