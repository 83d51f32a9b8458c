import type { RequestStatus } from '@repair/contract/request-status';

import type { Database } from '#platform/database/tables';

export interface PhotoRow {
  id: string;
  request_id: string | null;
  slot: number | null;
  thread_id: string | null;
  uploader_id: string;
  file_id: string;
  content_hash: string;
  width: number;
  height: number;
  uploaded_at: Date;
}

interface JobRow {
  id: string;
  requester_id: string;
  technician_id: string | null;
  accepted_at: Date | null;
  status: RequestStatus;
}

/** The columns of dispatch's tables that chat and media use. */
export const jobTables = (db: Database) => db.withTables<{ requests: JobRow; photos: PhotoRow }>();
