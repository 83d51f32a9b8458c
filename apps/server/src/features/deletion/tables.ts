export interface PendingErasure {
  user_id: string;
  /** When to look again at whether their jobs are settled. */
  check_at: Date;
  erase_by: Date;
}

declare module '#platform/database/tables' {
  interface Tables {
    pending_erasures: PendingErasure;
  }
}
