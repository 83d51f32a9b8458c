import { z } from 'zod';

import { CATEGORIES, category } from './categories';
import { defineErrors } from './errors';
import { amountMinor, calendarDate, id, instant, requiredText } from './fields';
import { point } from './geo';
import { defineRoutes } from './route';

export const DEFAULT_RADIUS_KM = 25;
export const MAX_RADIUS_KM = 80;
export const MAX_DOCUMENTS = 20;
export const INSURANCE_WARNING_DAYS = 30;
export const MAX_FIX_ACCURACY_M = 5000;
export const FIX_WARNING_SECONDS = 10 * 60;
export const FIX_STALE_SECONDS = 15 * 60;
export const ON_JOB_FIX_INTERVAL_SECONDS = 10;
export const WAITING_FIX_INTERVAL_SECONDS = 120;

export const technicianDetails = z.object({
  businessName: requiredText(120),
  licenceNo: requiredText(60),
  insuranceExpiry: calendarDate,
  categories: z
    .array(category)
    .min(1)
    .max(CATEGORIES.length * 2),
  radiusKm: z.int().min(1).max(MAX_RADIUS_KM).optional(),
  callOutFeeMinor: amountMinor.nullish(),
  hourlyRateMinor: amountMinor.nullish(),
});
export type TechnicianDetails = z.infer<typeof technicianDetails>;

export const credentials = z.object({
  licenceNo: z.string(),
  insuranceExpiry: calendarDate,
  categories: z.array(category),
});
export type Credentials = z.infer<typeof credentials>;

export const technicianDocument = z.object({
  id,
  name: z.string(),
  contentType: z.enum(['application/pdf', 'image/jpeg']),
  uploadedAt: instant,
});
export type TechnicianDocument = z.infer<typeof technicianDocument>;

export const vetting = z.enum(['pending', 'approved', 'suspended']);
export type Vetting = z.infer<typeof vetting>;

/** The credentials at the top are those in force; `pendingChange` is what waits for support. */
export const technician = credentials.extend({
  businessName: z.string(),
  radiusKm: z.int(),
  callOutFeeMinor: z.int().nullable(),
  hourlyRateMinor: z.int().nullable(),
  vetting,
  /** Support's reason for the latest refusal or suspension. */
  vettingNote: z.string().nullable(),
  pendingChange: credentials.nullable(),
  insuranceExpired: z.boolean(),
  available: z.boolean(),
  fixAgeSeconds: z.int().nullable(),
  rating: z.number().nullable(),
  ratingCount: z.int(),
  documents: z.array(technicianDocument),
});
export type Technician = z.infer<typeof technician>;

export const fix = point.extend({
  accuracyM: z.number().nullish(),
  /** An age, not a time: phone clocks are wrong. */
  ageMs: z
    .number()
    .min(0)
    .max(30 * 24 * 3600 * 1000)
    .optional(),
});
export type Fix = z.infer<typeof fix>;

export const technicianErrors = defineErrors('technicians', {
  details_missing: 404,
  document_type: 415,
  document_limit: 409,
  document_missing: 409,
  fix_too_vague: 400,
  nothing_to_review: 409,
  details_changed: 409,
});

const access = ['technician'] as const;

export const technicianRoutes = defineRoutes({
  get: {
    method: 'GET',
    path: '/technician',
    summary: "The caller's business details and vetting",
    access,
    output: technician,
  },
  save: {
    method: 'PUT',
    path: '/technician',
    summary: 'Save business details; changed credentials wait for support',
    access,
    body: technicianDetails,
    output: technician,
  },
  addDocument: {
    method: 'POST',
    path: '/technician/documents',
    summary: 'Upload a licence or insurance document, PDF or JPEG',
    access,
    upload: true,
    output: technicianDocument,
  },
  setAvailability: {
    method: 'PUT',
    path: '/technician/availability',
    summary: 'Go on or off duty',
    access,
    body: z.object({ available: z.boolean() }),
    output: technician,
  },
  reportFix: {
    method: 'POST',
    path: '/technician/location',
    summary: 'Report a position; answers once matching can see it',
    access,
    body: fix,
    // Tells a background task, which has no socket, how often to report from now on.
    output: z.object({ duty: z.enum(['on_job', 'waiting', 'off']) }),
  },
});
