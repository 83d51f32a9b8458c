import type { Category } from '@repair/contract/categories';
import { distanceMetres } from '@repair/contract/geo';
import type { Place } from '@repair/contract/places';
import { isOpen } from '@repair/contract/request-status';
import type { NewRequest, RepairRequest } from '@repair/contract/requests';

import { type PlaceKind, WORST_ACCURACY_M } from './place';

export const STEPS = ['category', 'details', 'photos', 'review'] as const;
export type Step = (typeof STEPS)[number];

const POSITION_LIFE_MS = 10 * 60 * 1000;

export interface DraftPlace {
  kind: PlaceKind;
  /** As typed or as saved; empty for the phone's position. */
  address: string;
  /** Null for an address typed with no signal, which the server finds when it is sent. */
  pin: Place | null;
  settledAt: number;
}

export interface Draft {
  /** Every try at sending uses it, so the server makes one request at most. */
  id: string;
  category: Category;
  description: string;
  accessDetails: string;
  /** Null until the person edits the address that was filled in for them. */
  typedAddress: string | null;
  /** The person's own answer to where it is, if they gave one. */
  chosenPlace: PlaceKind | null;
  place: DraftPlace | null;
  shareAccessNote: boolean;
  /** Kept files, which are uploaded once the request has been sent. */
  photos: { id: string; file: string }[];
  /** It has been sent, and no answer has come. */
  unconfirmed: boolean;
}

export const blankDraft = (id: string, category: Category): Draft => ({
  id,
  category,
  description: '',
  accessDetails: '',
  typedAddress: null,
  chosenPlace: null,
  place: null,
  shareAccessNote: false,
  photos: [],
  unconfirmed: false,
});

export const toNewRequest = (draft: Draft, place: DraftPlace): NewRequest => ({
  id: draft.id,
  category: draft.category,
  description: draft.description,
  accessDetails: draft.accessDetails,
  address: place.address,
  ...place.pin,
  shareAccessNote: place.kind === 'home' && draft.shareAccessNote,
});

/** Where a saved draft opens. The phone may have moved since it took its position. */
export function resumeStep({ place }: Draft): Step {
  const isOutdated = place?.kind === 'here' && Date.now() - place.settledAt > POSITION_LIFE_MS;
  return !place || isOutdated ? 'details' : 'review';
}

export function isSameEmergency({ category, place }: Draft, request: RepairRequest) {
  if (category !== request.category) return false;
  if (!place) return true;
  return place.pin
    ? distanceMetres(place.pin, request) <= WORST_ACCURACY_M
    : place.address.toLowerCase() === request.address.toLowerCase();
}

export const hasSameWords = (draft: Draft, request: RepairRequest) =>
  draft.description.trim() === request.description &&
  draft.accessDetails.trim() === request.accessDetails;

export const findDuplicate = (draft: Draft, requests: RepairRequest[] = []) =>
  requests.find(
    (request) =>
      request.id !== draft.id && isOpen(request.status) && isSameEmergency(draft, request),
  );
