import type { User } from '@repair/contract/accounts';

import { displayPhone } from '#platform/phones';

import type { UserRow } from './tables';

/** For the account's owner only: it has their number. */
export const ownView = (row: UserRow): User => ({
  id: row.id,
  role: row.role,
  displayName: row.display_name,
  phone: row.phone ?? '',
  displayPhone: displayPhone(row.phone ?? ''),
  smsOptIn: row.sms_opt_in,
  pushOptIn: row.push_opt_in,
  language: row.language,
  address: row.address,
  onboarded: row.onboarded,
});
