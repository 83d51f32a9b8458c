import { z } from 'zod';

import { type Message, newMessage } from './chat';
import { id, text } from './fields';
import type { Point } from './geo';
import type { Offer } from './offers';
import type { Eta } from './places';
import type { RequestStatus } from './request-status';
import { fix } from './technicians';

export const SOCKET_PATH = '/socket';
export const MAX_FRAME_BYTES = 16 * 1024;
/** The close code for a token that is wrong, or whose session has ended. */
export const SIGNED_OUT_CLOSE_CODE = 4401;

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: text(200) }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('notice.ack'), id }),
  newMessage.extend({ type: z.literal('message.send'), threadId: id }),
  fix.extend({ type: z.literal('tech.location') }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

/** The Android channel, and how loudly a notice arrives. */
export type NoticeChannel = 'offers' | 'alerts' | 'updates' | 'messages';

export interface Notice {
  id: string;
  title: string;
  body: string;
  /** The app's route to open, such as `/requests/ID`. */
  link: string | null;
  channel: NoticeChannel;
}

export interface LivePosition extends Point {
  requestId: string;
  ageSeconds: number;
  etaSeconds: number;
  etaSource: Eta['source'];
}

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'error'; code: string; message: string; id?: string }
  | { type: 'job.status'; requestId: string; status: RequestStatus }
  | { type: 'offer.expire'; id: string }
  | { type: 'message.new'; threadId: string; message: Message }
  // Data has changed. `topic` is the first part of the app's query keys for it.
  | { type: 'refresh'; topic: string }
  | ({ type: 'tech.location' } & LivePosition)
  | ({ type: 'offer.new' } & Offer)
  // A push carried by the socket, where there is no push service. The app acknowledges it.
  | ({ type: 'notice' } & Notice);
