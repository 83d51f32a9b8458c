import { chatRoutes } from '@repair/contract/chat';

import { call } from '@/api/client';
import { addMessage } from '@/api/messages';
import { uploadPhoto } from '@/api/photos';
import { refreshQueries } from '@/api/query-client';
import { type Stop, stopAll } from '@/lib/listeners';
import { onFrame } from '@/services/socket';
import { defineUnsentKind } from '@/services/unsent';
import { changeChatDraft, type ChatDraft, EMPTY_CHAT_DRAFT } from '@/stores/chat-drafts';

export interface OutgoingMessage {
  threadId: string;
  body: string;
}

export const unsentMessages = defineUnsentKind<OutgoingMessage>(
  'message',
  async ({ id, file, payload: { threadId, body } }, controls) => {
    const photo = file ? await uploadPhoto(file, { id, threadId }, controls) : undefined;
    const message = await call(chatRoutes.send, {
      params: { id: threadId },
      body: { id, body, photoUrl: photo?.url },
      signal: controls.signal,
    });
    addMessage(threadId, message);
  },
);

/** The words go first, since each photo may take a minute on a weak signal. */
export function sendDraft(threadId: string, { text, photos }: ChatDraft) {
  const lane = `thread:${threadId}`;
  const body = text.trim();
  if (body) unsentMessages.enqueue({ lane, payload: { threadId, body } });
  for (const { id, file } of photos) {
    unsentMessages.enqueue({ id, file, lane, payload: { threadId, body: '' } });
  }
  changeChatDraft(threadId, () => EMPTY_CHAT_DRAFT);
}

const refreshThreads = () => void refreshQueries('threads');

export const followChats = (): Stop =>
  stopAll(
    unsentMessages.start(),
    onFrame('job.status', refreshThreads),
    onFrame('message.new', ({ threadId, message }) => {
      addMessage(threadId, message);
      refreshThreads();
    }),
  );
