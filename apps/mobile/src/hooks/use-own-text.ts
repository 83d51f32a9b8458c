import { useState } from 'react';

import { useContacts } from '@/api/network';
import { type AlertContent, ownText } from '@/lib/alert-text';
import { openSmsComposer } from '@/lib/sms-composer';

/** Texts contacts, or only those in `contactIds`, from the sender's own phone. */
export function useOwnText(contactIds?: string[]) {
  const { data, isError } = useContacts();
  const contacts = (data ?? []).filter(
    ({ id, reach }) => reach !== 'left' && (contactIds?.includes(id) ?? true),
  );
  const [failed, setFailed] = useState(false);
  const phones = contacts.flatMap(({ phone }) => phone ?? []);
  return {
    contacts,
    /** The list could not be fetched, so the composer opens with no numbers. */
    isUnknown: !data && isError,
    failed,
    open: (content: AlertContent) =>
      void openSmsComposer(phones, ownText(content)).then((opened) => setFailed(!opened)),
  };
}

export type OwnText = ReturnType<typeof useOwnText>;
