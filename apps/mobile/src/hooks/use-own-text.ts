import { useState } from 'react';

import { useContacts } from '@/api/network';
import { type AlertContent, ownText } from '@/lib/alert-text';
import { openSmsComposer } from '@/lib/sms-composer';

/** Texts contacts, or only those in `contactIds`, from the sender's own phone. */
export function useOwnText(contactIds?: string[]) {
  const contacts = (useContacts().data ?? []).filter(
    ({ id, reach }) => reach !== 'left' && (contactIds?.includes(id) ?? true),
  );
  const [failed, setFailed] = useState(false);
  const phones = contacts.flatMap(({ phone }) => phone ?? []);
  return {
    contacts,
    failed,
    open: (content: AlertContent) =>
      void openSmsComposer(phones, ownText(content)).then((opened) => setFailed(!opened)),
  };
}

export type OwnText = ReturnType<typeof useOwnText>;
