import type { Credentials } from '@repair/contract/technicians';

import { calendarDateOf } from '#platform/clock';

import type { TechnicianRow } from './tables';

export const credentialsOf = (row: TechnicianRow): Credentials => ({
  licenceNo: row.licence_no,
  insuranceExpiry: row.insurance_expiry,
  categories: row.categories,
});

export const toColumns = ({ licenceNo, insuranceExpiry, categories }: Credentials) => ({
  licence_no: licenceNo,
  insurance_expiry: insuranceExpiry,
  categories,
});

export const sameCredentials = (one: Credentials, other: Credentials) =>
  one.licenceNo === other.licenceNo &&
  one.insuranceExpiry === other.insuranceExpiry &&
  one.categories.toSorted().join() === other.categories.toSorted().join();

/** Cover lasts through its expiry date. */
export const insuranceExpired = (row: Pick<TechnicianRow, 'insurance_expiry'>, now: Date) =>
  row.insurance_expiry < calendarDateOf(now);
