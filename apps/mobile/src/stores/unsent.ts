import { create } from 'zustand';

import { createAccountStore } from '@/stores/account-store';

export interface QueuedWork<Payload = unknown> {
  id: string;
  kind: string;
  /** Work in one lane is sent in order, one at a time. Lanes do not wait for each other. */
  lane: string;
  payload: Payload;
  /** A name from `keepFile`, released when the work leaves the queue. */
  file: string | null;
  queuedAt: string;
  refusal: { code: string | null; message: string } | null;
}

export const useQueue = createAccountStore<{ items: QueuedWork[] }>('unsent', { items: [] });

/** Progress from 0 to 1, by id. It is not stored, so work cut short by a kill is waiting again. */
export const useSending = create<Record<string, number>>(() => ({}));

export const addToQueue = (work: QueuedWork) =>
  useQueue.setState(({ items }) => ({
    items: items.some(({ id }) => id === work.id) ? items : [...items, work],
  }));

export const removeFromQueue = (id: string) =>
  useQueue.setState(({ items }) => ({ items: items.filter((work) => work.id !== id) }));

export const setRefusal = (id: string, refusal: QueuedWork['refusal']) =>
  useQueue.setState(({ items }) => ({
    items: items.map((work) => (work.id === id ? { ...work, refusal } : work)),
  }));

export const setProgress = (id: string, progress: number) =>
  useSending.setState({ [id]: progress });

export const clearProgress = (id: string) =>
  useSending.setState(({ [id]: finished, ...others }) => others, true);
