import { requestFields } from '@repair/contract/requests';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/api-error';
import { useGeocode } from '@/api/places';
import { useSavedHome } from '@/hooks/use-saved-home';
import { useZodForm } from '@/hooks/use-zod-form';
import type { Draft, DraftPlace } from '@/lib/requests/draft';
import { pickPlace, type PlaceKind, placeOptions } from '@/lib/requests/place';
import { locateUnlessFresh, useWhereabouts } from '@/services/whereabouts';
import { useIsOnline } from '@/stores/connection';
import { editDraft, readDraft } from '@/stores/draft';
import { useUser } from '@/stores/session';

const details = requestFields
  .pick({ address: true, accessDetails: true, description: true })
  .required();

const choose = (chosenPlace: PlaceKind) => editDraft({ chosenPlace, place: null });

/** The second step: keeps the draft current as it is typed, and settles where to go. */
export function useDetailsForm(draft: Draft) {
  const { t } = useTranslation('requests');
  const home = useSavedHome();
  const ownAddress = useUser()?.address ?? '';
  const isOnline = useIsOnline();
  const geocode = useGeocode();
  const located = useWhereabouts((whereabouts) => whereabouts.located);
  const [isUnanswered, setUnanswered] = useState(false);
  const form = useZodForm(details, {
    // A home that has a pin is an option of its own.
    address: draft.typedAddress ?? (home?.pin ? '' : (home?.address ?? ownAddress)),
    accessDetails: draft.accessDetails,
    description: draft.description,
  });

  const { subscribe } = form;
  useEffect(() => void locateUnlessFresh(), []);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values: { address, ...words } }) =>
          editDraft(
            name === 'address'
              ? { typedAddress: address, chosenPlace: 'typed', place: null }
              : words,
          ),
      }),
    [subscribe],
  );

  const options = useMemo(() => placeOptions(located, home), [located, home]);
  const kind = pickPlace(options, draft.chosenPlace);

  async function findTyped(address: string) {
    const refuse = (message: string) => void form.setError('address', { message });
    if (!address) return refuse(t('place.type_it'));
    if (!isOnline) return { address, pin: null };
    try {
      return { address, pin: await geocode.mutateAsync(address) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return error.isTemporary ? { address, pin: null } : refuse(error.message);
    }
  }

  /** Nothing, with the reason shown, while the place is still unknown. */
  async function settlePlace(typed: string): Promise<DraftPlace | undefined> {
    // Continue may be tapped while the phone is still looking. It then waits, and needs no second tap.
    const needsPosition = kind === null || kind === 'here';
    const settled = needsPosition ? placeOptions(await locateUnlessFresh(), home) : options;
    const settledKind = pickPlace(settled, readDraft()?.chosenPlace ?? null);
    setUnanswered(!settledKind);
    if (!settledKind) return undefined;

    const known = { home, here: { address: '', pin: settled.here } };
    const found = settledKind === 'typed' ? await findTyped(typed) : known[settledKind];
    if (!found) return undefined;
    return { kind: settledKind, address: found.address, pin: found.pin, settledAt: Date.now() };
  }

  return {
    form,
    home,
    located,
    options,
    kind,
    settlePlace,
    isUnanswered: isUnanswered && !kind,
    suggestions: geocode.error?.suggestions,
    choose,
    takeSuggestion(address: string) {
      form.setValue('address', address, { shouldValidate: true });
      geocode.reset();
    },
  };
}

export type DetailsForm = ReturnType<typeof useDetailsForm>;
