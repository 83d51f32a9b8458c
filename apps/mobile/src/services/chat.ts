import { chatRoutes } from '@repair/contract/chat';

import { call } from '@/api/client';
import { addMessage, forgetConversation } from '@/api/messages';
import { uploadPhoto } from '@/api/photos';
import { refreshQueries } from '@/api/query-client';
import { type Stop, stopAll } from '@/lib/listeners';
import { onFrame } from '@/services/socket';
import { defineUnsentKind, discardUnsent } from '@/services/unsent';
import { changeChatDraft, type ChatDraft, EMPTY_CHAT_DRAFT } from '@/stores/chat-drafts';
import { useQueue } from '@/stores/unsent';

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

const laneOf = (threadId: string) => `thread:${threadId}`;

/** The words go first, since each photo may take a minute on a weak signal. */
export function sendDraft(threadId: string, { text, photos }: ChatDraft) {
  const lane = laneOf(threadId);
  const body = text.trim();
  if (body) unsentMessages.enqueue({ lane, payload: { threadId, body } });
  for (const { id, file } of photos) {
    unsentMessages.enqueue({ id, file, lane, payload: { threadId, body: '' } });
  }
  changeChatDraft(threadId, () => EMPTY_CHAT_DRAFT);
}

/** For a thread that is no longer this person's: nothing of it can be read or sent again. */
export function forgetThread(threadId: string) {
  forgetConversation(threadId);
  for (const { id, lane } of useQueue.getState().items) {
    if (lane === laneOf(threadId)) discardUnsent(id);
  }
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
