import type { AgeBand, PublicField } from '@repair/contract/household';
import type { Precision } from '@repair/contract/places';
import type { ColumnType, Generated, Selectable } from 'kysely';

export interface StoredOccupant {
  label: string;
  age_band: AgeBand;
  medical?: string;
}

interface HouseholdsTable {
  id: Generated<string>;
  owner_id: string;
  address: string;
  lat: number | null;
  lng: number | null;
  precision: Precision | null;
  occupants: ColumnType<StoredOccupant[], string | undefined, string>;
  pets: Generated<string>;
  shutoffs: Generated<string>;
  hazards: Generated<string>;
  access_note: Generated<string>;
  public_fields: PublicField[];
  version: Generated<number>;
  updated_at: Date;
  remind_at: Date;
  qr_token: string;
  qr_edition: Generated<number>;
  /** When the token before this one was revoked. */
  qr_revoked_at: Date | null;
  sticker_outdated: Generated<boolean>;
  /** The latest scans, newest first. Nothing is kept about who made them. */
  scanned_at: Generated<Date[]>;
  scan_notified_at: Date | null;
}

export type HouseholdRow = Selectable<HouseholdsTable>;

declare module '#platform/database/tables' {
  interface Tables {
    households: HouseholdsTable;
  }
}
