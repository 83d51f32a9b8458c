import { z } from 'zod';

import { defineErrors } from './errors';
import { addressText, id, instant, requiredText, text } from './fields';
import { latitude, longitude } from './geo';
import { precision } from './places';
import { defineRoutes } from './route';

export const MAX_OCCUPANTS = 30;
const MAX_NAME_LENGTH = 80;
const MAX_MEDICAL_LENGTH = 1000;
const MAX_HOUSEHOLD_NOTE_LENGTH = 2000;

export const AGE_BANDS = ['infant', 'child', 'teen', 'adult', 'senior'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export const PUBLIC_FIELDS = [
  'address',
  'occupantNames',
  'occupantAges',
  'medical',
  'pets',
  'shutoffs',
  'hazards',
  'accessNote',
  'updatedAt',
] as const;
export type PublicField = (typeof PUBLIC_FIELDS)[number];

/** Private until the owner switches them on. */
export const SENSITIVE_FIELDS: readonly PublicField[] = ['occupantNames', 'medical', 'accessNote'];
export const DEFAULT_PUBLIC_FIELDS = PUBLIC_FIELDS.filter(
  (field) => !SENSITIVE_FIELDS.includes(field),
);

export const occupant = z.object({
  label: requiredText(MAX_NAME_LENGTH),
  ageBand: z.enum(AGE_BANDS),
  medical: text(MAX_MEDICAL_LENGTH).optional(),
});
export type Occupant = z.infer<typeof occupant>;

const note = text(MAX_HOUSEHOLD_NOTE_LENGTH);

/** What the owner fills in. */
export const householdDetails = z.object({
  address: addressText.min(1),
  occupants: z.array(occupant).max(MAX_OCCUPANTS),
  pets: note,
  shutoffs: note,
  hazards: note,
  accessNote: note,
  publicFields: z.array(z.enum(PUBLIC_FIELDS)).max(100),
});
export type HouseholdDetails = z.infer<typeof householdDetails>;

export const householdChanges = householdDetails
  .partial()
  .extend({
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    /** Of the given coordinates, when they came from the geocoder. */
    precision: precision.nullish(),
    /** The version that was edited, or 0 for a first save. */
    version: z.int().min(0).optional(),
    /** Revokes the code in the same step, so that an old home's sticker never shows the new one. */
    regenerateQr: z.boolean().optional(),
  })
  .refine(({ lat, lng }) => (lat == null) === (lng == null), {
    params: { key: 'location_required' },
    path: ['lat'],
  });
export type HouseholdChanges = z.infer<typeof householdChanges>;

export const household = householdDetails.extend({
  id,
  /** Null, like `lng` and `precision`, when the address was not found. */
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  precision: precision.nullable(),
  version: z.int(),
  /** The last save, or the last time that the owner confirmed it. */
  updatedAt: instant,
  /** Six months have passed since then. */
  confirmDue: z.boolean(),
  qrUrl: z.string(),
  /** Starts at 1 and rises with each new code. It is printed beside the code. */
  qrEdition: z.int(),
  /** The code was regenerated, and the owner has not yet said that the paper was replaced. */
  stickerOutdated: z.boolean(),
  /** When the responder page was last opened, newest first, at most one to a minute. */
  scans: z.array(instant),
});
export type Household = z.infer<typeof household>;

export const householdErrors = defineErrors('household', {
  address_required: 400,
  edited_elsewhere: 409,
  too_many_unknown_codes: 429,
  opened_too_often: 429,
});

const own = { access: 'signed_in', output: household } as const;

export const householdRoutes = defineRoutes({
  get: { ...own, method: 'GET', path: '/household', summary: 'Your household profile' },
  save: {
    ...own,
    method: 'PUT',
    path: '/household',
    summary: 'Save the profile, keeping omitted fields and the QR code',
    body: householdChanges,
  },
  confirm: {
    ...own,
    method: 'POST',
    path: '/household/confirm',
    summary: 'Say that the profile is still right',
  },
  regenerateQr: {
    ...own,
    method: 'POST',
    path: '/household/qr',
    summary: 'Revoke the QR code and make a new one',
  },
  confirmSticker: {
    ...own,
    method: 'POST',
    path: '/household/qr/replaced',
    summary: 'Say that the old printed codes were replaced',
  },
  preview: {
    method: 'GET',
    path: '/household/preview',
    summary: 'Your responder page, without counting as a scan',
    access: 'signed_in',
    output: z.object({ html: z.string() }),
  },
  responder: {
    method: 'GET',
    path: '/responder/:token',
    summary: 'The page that a QR code opens',
    access: 'public',
    params: z.object({ token: z.string() }),
    output: 'html',
  },
});
