import { HIDDEN_CONTACT } from '@repair/contract/chat';

import { findEmailAddresses } from './email-addresses';
import { fold } from './fold';
import { findPhoneNumbers } from './phone-numbers';
import { mergeSpans } from './span';

/** Hides phone numbers and e-mail addresses, and leaves every other character as it was typed. */
export function maskContacts(text: string): string {
  const folded = fold(text);
  const contacts = [...findEmailAddresses(folded.text), ...findPhoneNumbers(folded.text)];
  let masked = '';
  let kept = 0;
  for (const { start, end } of mergeSpans(contacts.map(folded.toOriginal))) {
    masked += text.slice(kept, start) + HIDDEN_CONTACT;
    kept = end;
  }
  return masked + text.slice(kept);
}
