import type { Category } from '@repair/contract/categories';
import type { Precision } from '@repair/contract/places';
import type { RequestStatus } from '@repair/contract/request-status';
import type { Generated, Selectable, Updateable } from 'kysely';

interface RequestsTable {
  id: string;
  requester_id: string;
  /** Tells a harmless repeat of an id from a changed one. */
  content_hash: string;
  household_id: string | null;
  unit_id: string | null;
  category: Category;
  description: string;
  address: string;
  access_details: string;
  share_access_note: boolean;
  lat: number;
  lng: number;
  precision: Precision;
  status: RequestStatus;
  technician_id: string | null;
  door_code: string | null;
  offers_made: Generated<number>;
  created_at: Date;
  accepted_at: Date | null;
  completed_at: Date | null;
  billed_at: Date | null;
  advise_at: Date | null;
  search_until: Date | null;
  try_elsewhere: Generated<boolean>;
  progress_check_at: Date | null;
  /** When the technician last got closer than `closest_m`. */
  progress_at: Date | null;
  closest_m: number | null;
  stall: 'nudged' | 'stalled' | null;
}

interface OffersTable {
  id: string;
  request_id: string;
  technician_id: string;
  /** The support agent, for an offer outside the automatic ones. */
  offered_by: string | null;
  /** `accepted` lasts as long as the job, and then becomes `left` or `finished`. */
  state: 'live' | 'accepted' | 'declined' | 'expired' | 'withdrawn' | 'left' | 'finished';
  created_at: Date;
  expires_at: Date;
  distance_m: number;
}

interface PhotosTable {
  id: string;
  request_id: string | null;
  /** 1 to 6 and unique within a request, so the database refuses a seventh. */
  slot: number | null;
  thread_id: string | null;
  uploader_id: string;
  file_id: string;
  content_hash: string;
  width: number;
  height: number;
  uploaded_at: Date;
}

export type RequestRow = Selectable<RequestsTable>;
export type RequestChanges = Updateable<RequestsTable>;
export type OfferRow = Selectable<OffersTable>;
export type PhotoRow = Selectable<PhotosTable>;

declare module '#platform/database/tables' {
  interface Tables {
    requests: RequestsTable;
    request_events: {
      request_id: string;
      id: Generated<number>;
      status: RequestStatus;
      at: Date;
      actor_id: string | null;
      reason: string | null;
    };
    offers: OffersTable;
    photos: PhotosTable;
  }
}
