import type { Language } from '@repair/contract/languages';
import type { NoticeChannel } from '@repair/contract/socket';
import type { ColumnType, Generated, Kysely } from 'kysely';

/** Read as a value, written with `JSON.stringify`. */
export type Json<Value> = ColumnType<Value, string, string>;
export type NullableJson<Value> = ColumnType<
  Value | null,
  string | null | undefined,
  string | null
>;

export interface OutboxTable {
  id: Generated<number>;
  /** The same on every attempt, so that a device can drop repeats. */
  notice_id: string;
  channel: 'push' | 'sms';
  priority: 'urgent' | 'normal';
  /** A user id for push, an E.164 number for SMS. */
  recipient: string;
  user_id: string | null;
  about_user_id: string | null;
  message: string;
  params: Json<Record<string, unknown>>;
  /** Null for the recipient's own. */
  language: Language | null;
  link: string | null;
  notice_channel: NoticeChannel;
  topic: string | null;
  /** The number to text if this push fails. */
  sms_fallback: string | null;
  state: Generated<'queued' | 'sent' | 'failed'>;
  reason: string | null;
  attempts: Generated<number>;
  created_at: Date;
  expires_at: Date | null;
  next_attempt_at: Date;
  sending: Generated<boolean>;
  /** Set once nothing more will be tried. Still `queued` then means that a gateway holds it. */
  settled_at: Date | null;
}

/** Each feature adds its own tables to this interface, in its `tables.ts`. */
export interface Tables {
  installation: { name: string; value: string };
  rate_limits: { key: string; used: number; resets_at: Date };
  /** Files that may have no row, and are removed at `check_at` if they have none. */
  file_checks: { file_id: string; check_at: Date };
  outbox: OutboxTable;
}

export type Database = Kysely<Tables>;
