import type { Plan, SubscriptionStatus } from '@repair/contract/community';
import type { Place } from '@repair/contract/places';
import type { Generated, Selectable } from 'kysely';

import type { NullableJson } from '#platform/database/tables';

interface OrganisationsTable {
  id: Generated<string>;
  manager_id: string;
  plan: Plan;
  unit_limit: number;
  sub_status: SubscriptionStatus;
  subscription_id: string;
  /** When to ask the store about the subscription again. */
  verify_at: Date;
  /** Counts changes to the subscription, so that a slow answer cannot undo a later one. */
  version: Generated<number>;
}

interface UnitsTable {
  id: string;
  org_id: string;
  label: string;
  address: string;
  place: NullableJson<Place>;
  invite_code: string | null;
  invite_expires_at: Date | null;
}

export interface SafetyCheckRow {
  id: string;
  org_id: string;
  started_at: Date;
  closed_at: Date | null;
}

export type UnitRow = Selectable<UnitsTable>;
export type OrganisationRow = Selectable<OrganisationsTable>;

declare module '#platform/database/tables' {
  interface Tables {
    organisations: OrganisationsTable;
    units: UnitsTable;
    safety_checks: SafetyCheckRow;
    /** Assigns a household to a unit by its owner, who may have saved no profile. */
    residents: {
      user_id: string;
      unit_id: string;
      /** The manager sees nothing from before this. */
      joined_at: Date;
      /** The unit's place as they accepted it, so that moving the unit reveals nothing new. */
      place: NullableJson<Place>;
      answered_check_id: string | null;
      /** The time of their latest answer, or call for help, that the manager was given. */
      told_at: Date | null;
    };
  }
}
