import type { DraftPhoto } from '@/lib/photos/draft-photo';
import { createAccountStore } from '@/stores/account-store';

export interface ChatDraft {
  text: string;
  photos: DraftPhoto[];
}

export const EMPTY_CHAT_DRAFT: ChatDraft = { text: '', photos: [] };

const useDrafts = createAccountStore<Record<string, ChatDraft>>('chat-drafts', {});

export const useChatDraft = (threadId: string) =>
  useDrafts((drafts) => drafts[threadId] ?? EMPTY_CHAT_DRAFT);

export const changeChatDraft = (
  threadId: string,
  change: (draft: ChatDraft) => Partial<ChatDraft>,
) =>
  useDrafts.setState(({ [threadId]: before = EMPTY_CHAT_DRAFT, ...others }) => {
    const draft = { ...before, ...change(before) };
    return draft.text || draft.photos.length > 0 ? { ...others, [threadId]: draft } : others;
  }, true);
