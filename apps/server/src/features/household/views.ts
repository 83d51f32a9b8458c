import { type Household, householdRoutes } from '@repair/contract/household';
import { type HouseholdFacts, pickFacts } from '@repair/contract/household-facts';
import { fillPath } from '@repair/contract/route';

import type { Context } from '#platform/context';

import { nextConfirmation } from './reminders';
import type { HouseholdRow } from './tables';

const detailsOf = (row: HouseholdRow) => ({
  address: row.address,
  occupants: row.occupants.map(({ label, age_band, medical }) => ({
    label,
    ageBand: age_band,
    medical,
  })),
  pets: row.pets,
  shutoffs: row.shutoffs,
  hazards: row.hazards,
  accessNote: row.access_note,
  publicFields: row.public_fields,
  updatedAt: row.updated_at.toISOString(),
});

export const ownerView = (context: Context, row: HouseholdRow): Household => ({
  ...detailsOf(row),
  id: row.id,
  lat: row.lat,
  lng: row.lng,
  precision: row.precision,
  version: row.version,
  confirmDue: nextConfirmation(row.updated_at) <= context.clock.now(),
  qrUrl: context.publicUrl() + fillPath(householdRoutes.responder, { token: row.qr_token }),
  qrEdition: row.qr_edition,
  stickerOutdated: row.sticker_outdated,
  scans: row.scanned_at.map((time) => time.toISOString()),
});

export type PublicView = HouseholdFacts & { edition: number };

/** All that the responder page is given, so it cannot show more. */
export const publicView = (row: HouseholdRow): PublicView => ({
  ...pickFacts(detailsOf(row), row.public_fields),
  edition: row.qr_edition,
});
