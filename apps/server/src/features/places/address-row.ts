import { distanceMetres } from '@repair/contract/geo';

import type { AddressCells } from './address-file';
import type { AddressPoint } from './address-points';
import { houseKey, toWords } from './words';
import type { ZipCodes } from './zip-codes';

export type SkipReason =
  | 'extra_cells'
  | 'unreadable_text'
  | 'no_street'
  | 'no_number'
  | 'bad_number'
  | 'number_is_date'
  | 'bad_position'
  | 'bad_postcode'
  | 'far_from_postcode';

const MAX_CELL_LENGTH = 100;
/** Wider than any ZIP code, yet catches swapped columns and lost minus signs. */
const MAX_FROM_POSTCODE_M = 500_000;
const DATE = /^\d+([-/.])\d+\1\d+|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\b/i;

/** Undoes what a spreadsheet does to a whole number: ="012", '012, 12.0 and 1,200. */
const plainNumber = (cell: string) =>
  cell
    .replace(/^'|^="|"$/g, '')
    .replace(/^([\d\s.,'’]+)[.,]0{1,2}$/, '$1')
    .replace(/^\d{1,3}([\s.,'’]\d{3})+$/, (digits) => digits.replace(/\D/g, ''));

function toDegrees(cell: string, limit: number) {
  const text = cell.normalize('NFKC').replace(',', '.').replace(/^[−–]/, '-').replace(/°$/, '');
  return /^[+-]?[\d.]+(e[+-]?\d+)?$/i.test(text) && Math.abs(Number(text)) <= limit
    ? Number(text)
    : undefined;
}

/** Spreadsheets drop the leading zeros, from ZIP+4 too. */
function toZipCode(cell: string) {
  const digits = /^(\d{3,5})(?:[-\s]?\d{4})??$/.exec(plainNumber(cell))?.[1];
  return digits?.padStart(5, '0');
}

export function createRowReader(zips: ZipCodes, country: string) {
  const stateCodes = new Map(
    [...zips.stateNames].map(([code, name]) => [name.toUpperCase(), code]),
  );

  return (cells: AddressCells | undefined): AddressPoint | SkipReason => {
    if (!cells) return 'extra_cells';
    const texts = [cells.street, cells.city, cells.region, cells.postcode, cells.number];
    if (
      texts.some((text) => text.length > MAX_CELL_LENGTH || /[\0\uFFFD\uD800-\uDFFF]/u.test(text))
    ) {
      return 'unreadable_text';
    }
    const [street = '', city = '', region = ''] = texts.map((text) => text.replace(/\s+/g, ' '));
    if (!/[\p{L}\d]/u.test(street)) return 'no_street';

    const number = plainNumber(cells.number);
    if (!number) return 'no_number';
    if (DATE.test(number)) return 'number_is_date';
    if (/\d[.,]\d/.test(number) || !houseKey(toWords(number))) return 'bad_number';

    const lat = toDegrees(cells.lat, 90);
    const lng = toDegrees(cells.lng, 180);
    if (lat === undefined || lng === undefined || (lat === 0 && lng === 0)) return 'bad_position';

    const postcode =
      cells.postcode && country === 'US' ? toZipCode(cells.postcode) : cells.postcode;
    if (postcode === undefined) return 'bad_postcode';
    const zip = zips.byCode.get(postcode);
    if (zip && distanceMetres(zip, { lat, lng }) > MAX_FROM_POSTCODE_M) return 'far_from_postcode';

    const area = zip ?? (city && region ? undefined : zips.nearest({ lat, lng }));
    const state = region.toUpperCase();
    return {
      number,
      street,
      lat,
      lng,
      postcode,
      city: city || (area?.city ?? ''),
      region: stateCodes.get(state) ?? (state || (area?.state ?? '')),
    };
  };
}
