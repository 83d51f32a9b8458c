import { chatRoutes } from '@repair/contract/chat';

import { found } from '#platform/errors';
import type { Feature } from '#platform/registry';

import { getThread, listThreads } from './list-threads';
import { findMembership, type Reader } from './membership';
import { listMessages, markRead } from './read-messages';
import { sendMessage } from './send-message';

export const chat: Feature = ({ context, route, onFrame }) => {
  const member = async (reader: Reader, threadId: string) =>
    found(await findMembership(context, reader, threadId));

  route(chatRoutes.threads, ({ caller, query }) => listThreads(context, caller, query.cursor));

  route(chatRoutes.thread, async ({ caller, params }) =>
    getThread(context, await member(caller, params.id)),
  );

  route(chatRoutes.messages, async ({ caller, params, query }) =>
    listMessages(context, await member(caller, params.id), query),
  );

  route(chatRoutes.markRead, async ({ caller, params, body }) =>
    markRead(context, await member(caller, params.id), body.messageId),
  );

  route(chatRoutes.send, ({ caller, params, body }) =>
    sendMessage(context, caller, params.id, body),
  );

  onFrame('message.send', 'signed_in', (caller, frame) =>
    sendMessage(context, caller, frame.threadId, frame),
  );
};
