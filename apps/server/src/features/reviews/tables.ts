import type { Generated, Selectable } from 'kysely';

interface ReviewsTable {
  id: Generated<string>;
  request_id: string;
  technician_id: string;
  author_id: string;
  stars: number;
  text: string;
  created_at: Date;
}

export type ReviewRow = Selectable<ReviewsTable>;

declare module '#platform/database/tables' {
  interface Tables {
    reviews: ReviewsTable;
  }
}
