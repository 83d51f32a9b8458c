import { chatErrors, chatRoutes, type Message } from '@repair/contract/chat';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { ApiError } from '@/api/api-error';
import { call } from '@/api/client';
import { queryClient, refreshQueries } from '@/api/query-client';

/** Photo links last an hour at least. After this, a conversation that has any is loaded afresh. */
const LINK_LIFE_MS = 45 * 60_000;

interface Conversation {
  /** In the server's order. Those after `complete` may have gaps between them. */
  messages: Message[];
  /** Nothing up to this message is missing, so catching up starts from it. */
  complete: Message | undefined;
  earlierCursor: string | undefined;
  loadedAt: number;
}

const keyOf = (threadId: string) => ['messages', threadId];
const cached = (threadId: string) => queryClient.getQueryData<Conversation>(keyOf(threadId));

/** Of two copies the later wins, so pass last those that are on screen: their rows stay as they are. */
function merge(...lists: Message[][]) {
  const byId = new Map(lists.flat().map((message) => [message.id, message]));
  return [...byId.values()].sort((one, other) => one.position - other.position);
}

const fetchPage = (id: string, query: object, signal?: AbortSignal) =>
  call(chatRoutes.messages, { params: { id }, query, signal });

async function loadLatest(threadId: string, signal: AbortSignal): Promise<Conversation> {
  const { items, nextCursor } = await fetchPage(threadId, { from: 'newest' }, signal);
  const complete = items.at(-1);
  const arrived = cached(threadId)?.messages ?? [];
  const newer = arrived.filter(({ position }) => position > (complete?.position ?? 0));
  return {
    messages: [...items, ...newer],
    complete,
    earlierCursor: nextCursor,
    loadedAt: Date.now(),
  };
}

async function catchUp(threadId: string, known: Conversation, signal: AbortSignal) {
  const missed: Message[] = [];
  let since = known.complete?.id;
  while (since) {
    const page = await fetchPage(threadId, { since }, signal);
    missed.push(...page.items);
    since = page.nextCursor;
  }
  const current = cached(threadId) ?? known;
  const complete = missed.at(-1) ?? known.complete;
  return { ...current, messages: merge(missed, current.messages), complete };
}

/** What was on screen has been erased, along with the other person's account. */
function reloadIfErased(threadId: string, error: unknown, signal: AbortSignal) {
  if (!(error instanceof ApiError) || error.code !== chatErrors.unknown_message.code) throw error;
  amend(threadId, () => ({ messages: [], complete: undefined }));
  return loadLatest(threadId, signal);
}

const hasOldLinks = ({ loadedAt, messages }: Conversation) =>
  Date.now() - loadedAt > LINK_LIFE_MS && messages.some(({ photoUrl }) => photoUrl);

const conversationQuery = (threadId: string) =>
  queryOptions({
    queryKey: keyOf(threadId),
    queryFn({ signal }) {
      const known = cached(threadId);
      return known?.complete && !hasOldLinks(known)
        ? catchUp(threadId, known, signal).catch((error) => reloadIfErased(threadId, error, signal))
        : loadLatest(threadId, signal);
    },
    // Sharing by index would copy every message when earlier ones are put in front.
    structuralSharing: false,
  });

export const useConversation = (threadId: string) => useQuery(conversationQuery(threadId));

function amend(threadId: string, change: (known: Conversation) => Partial<Conversation>) {
  const known = cached(threadId);
  if (known) queryClient.setQueryData(keyOf(threadId), { ...known, ...change(known) });
}

/** Shows a message from a frame or a reply at once, and fetches any that were missed before it. */
export function addMessage(threadId: string, message: Message) {
  const expected = (cached(threadId)?.complete?.position ?? -1) + 1;
  amend(threadId, ({ messages, complete }) => ({
    messages: merge([message], messages),
    complete: message.position === expected ? message : complete,
  }));
  if (message.position > expected) void refreshQueries('messages');
}

export const forgetConversation = (threadId: string) =>
  queryClient.removeQueries({ queryKey: keyOf(threadId) });

export const useLoadEarlier = (threadId: string) =>
  useMutation({
    mutationFn: (cursor: string) => fetchPage(threadId, { from: 'newest', cursor }),
    onSuccess: ({ items, nextCursor }) =>
      amend(threadId, ({ messages }) => ({
        messages: merge(items, messages),
        earlierCursor: nextCursor,
      })),
  });

export const markRead = (threadId: string, messageId: string) =>
  call(chatRoutes.markRead, { params: { id: threadId }, body: { messageId } });
