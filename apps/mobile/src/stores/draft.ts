import type { Category } from '@repair/contract/categories';

import { newId } from '@/lib/ids';
import { blankDraft, type Draft } from '@/lib/requests/draft';
import { createAccountStore } from '@/stores/account-store';

const useDraftStore = createAccountStore<{ draft: Draft | null }>('draft', { draft: null });

/** The request being written. Only a tap on Send ever sends it. */
export const useDraft = () => useDraftStore((store) => store.draft);

export const readDraft = () => useDraftStore.getState().draft;

export const editDraft = (changes: Partial<Draft>) =>
  useDraftStore.setState(({ draft }) => ({ draft: draft && { ...draft, ...changes } }));

export const clearDraft = () => useDraftStore.setState({ draft: null });

/** Keeps what an earlier draft had typed, but asks where again. */
export const startDraft = (category: Category) =>
  useDraftStore.setState(({ draft }) => ({
    draft: {
      ...(draft ?? blankDraft(newId(), category)),
      category,
      chosenPlace: draft?.chosenPlace === 'typed' ? 'typed' : null,
      place: null,
    },
  }));
