import type { Category } from '@repair/contract/categories';
import type { Credentials, TechnicianDocument, Vetting } from '@repair/contract/technicians';
import type { Generated, Selectable } from 'kysely';

import type { NullableJson } from '#platform/database/tables';

interface TechniciansTable {
  user_id: string;
  business_name: string;
  licence_no: string;
  insurance_expiry: string;
  /** What matching uses: those of `vetted_categories` that the technician has switched on. */
  categories: Category[];
  vetted_categories: Generated<Category[]>;
  pending_change: NullableJson<Credentials>;
  radius_km: Generated<number>;
  call_out_fee_minor: number | null;
  hourly_rate_minor: number | null;
  available: Generated<boolean>;
  vetting: Generated<Vetting>;
  vetting_note: string | null;
  insurance_warn_on: string | null;
  lat: number | null;
  lng: number | null;
  cell: number | null;
  location_at: Date | null;
  /** How many warnings the latest fix has earned by growing old. */
  fix_warnings: Generated<number>;
  rating_avg: number | null;
  rating_count: Generated<number>;
}

export type TechnicianRow = Selectable<TechniciansTable>;

declare module '#platform/database/tables' {
  interface Tables {
    technicians: TechniciansTable;
    technician_documents: {
      id: string;
      technician_id: string;
      name: string;
      content_type: TechnicianDocument['contentType'];
      uploaded_at: Date;
    };
  }
}
