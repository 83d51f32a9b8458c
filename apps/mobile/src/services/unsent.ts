import { ApiError, errorMessage } from '@/api/api-error';
import { onResume } from '@/lib/foreground';
import { newId } from '@/lib/ids';
import { type Stop, stopAll } from '@/lib/listeners';
import { releaseFile } from '@/lib/storage/kept-files';
import { backoffMs, createTimer } from '@/lib/timing';
import { onReconnect } from '@/services/socket';
import { onBackOnline } from '@/stores/connection';
import {
  addToQueue,
  clearProgress,
  type QueuedWork,
  removeFromQueue,
  setProgress,
  setRefusal,
  useQueue,
} from '@/stores/unsent';

/** Pass these on to `call`. */
interface SendControls {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** It may run more than once for the same work, so a repeat must be harmless to the server. */
type Sender<Payload> = (work: QueuedWork<Payload>, controls: SendControls) => Promise<unknown>;

interface NewWork<Payload> {
  id?: string;
  lane: string;
  payload: Payload;
  file?: string;
}

export interface UnsentKind<Payload> {
  kind: string;
  /** Queues the work, tries to send it at once, and returns its id. */
  enqueue(work: NewWork<Payload>): string;
  /** Belongs in `SIGNED_IN_SERVICES`, so that work left by an earlier run is sent too. */
  start: () => Stop;
}

/** A lane's turn: its first work is on its way, or is waiting to be tried again. */
interface Turn {
  workId: string;
  failures: number;
  abort: AbortController;
  retry: ReturnType<typeof createTimer>;
  /** Set while waiting, unless the server has said how long to wait. */
  hurry?: () => void;
}

const senders = new Map<string, Sender<unknown>>();
const turns = new Map<string, Turn>();

function endTurn(lane: string) {
  const turn = turns.get(lane);
  if (!turn) return;
  turns.delete(lane);
  turn.abort.abort();
  turn.retry.clear();
  clearProgress(turn.workId);
}

async function attempt(work: QueuedWork, send: Sender<unknown>, turn: Turn) {
  const { signal } = turn.abort;
  const onProgress = (fraction: number) => void (signal.aborted || setProgress(work.id, fraction));
  turn.hurry = undefined;
  turn.retry.clear();
  onProgress(0);
  try {
    await send(work, { signal, onProgress });
    if (!signal.aborted) discardUnsent(work.id);
  } catch (error) {
    if (signal.aborted) return;
    if (error instanceof ApiError && error.isTemporary) {
      const again = () => void attempt(work, send, turn);
      const toldToWaitMs = (error.retryAfterSeconds ?? 0) * 1000;
      turn.hurry = toldToWaitMs ? undefined : again;
      turn.retry.set(again, toldToWaitMs || backoffMs(turn.failures++));
      clearProgress(work.id);
      return;
    }
    const code = error instanceof ApiError ? error.code : null;
    setRefusal(work.id, { code, message: errorMessage(error) });
    endTurn(work.lane);
    sendWaiting();
  }
}

/** Refused work steps aside, so that it does not hold up its lane. */
function sendWaiting() {
  for (const work of useQueue.getState().items) {
    const send = senders.get(work.kind);
    if (!send || work.refusal || turns.has(work.lane)) continue;
    const abort = new AbortController();
    const turn = { workId: work.id, failures: 0, abort, retry: createTimer() };
    turns.set(work.lane, turn);
    void attempt(work, send, turn);
  }
}

const hurryAll = () => turns.forEach((turn) => turn.hurry?.());

export function defineUnsentKind<Payload>(
  kind: string,
  send: Sender<Payload>,
): UnsentKind<Payload> {
  return {
    kind,
    enqueue({ id = newId(), lane, payload, file }) {
      const queuedAt = new Date().toISOString();
      addToQueue({ id, kind, lane, payload, file: file ?? null, queuedAt, refusal: null });
      sendWaiting();
      return id;
    },
    start() {
      senders.set(kind, send as Sender<unknown>);
      // Once every kind has started, so that a lane that mixes kinds keeps its order.
      queueMicrotask(sendWaiting);
      return () => void senders.delete(kind);
    },
  };
}

export function retryUnsent(id: string) {
  setRefusal(id, null);
  sendWaiting();
  hurryAll();
}

export function discardUnsent(id: string) {
  const work = useQueue.getState().items.find((item) => item.id === id);
  if (!work) return;
  removeFromQueue(id);
  if (work.file) releaseFile(work.file);
  if (turns.get(work.lane)?.workId === id) endTurn(work.lane);
  sendWaiting();
}

export const startSendingUnsent = (): Stop =>
  stopAll(onBackOnline(hurryAll), onReconnect(hurryAll), onResume(hurryAll), () =>
    [...turns.keys()].forEach(endTurn),
  );
