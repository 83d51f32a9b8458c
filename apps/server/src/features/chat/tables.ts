import type { Thread } from '@repair/contract/chat';
import type { Generated, Selectable } from 'kysely';

interface MessagesTable {
  id: string;
  thread_id: string;
  position: number;
  sender_id: string;
  /** These two are the job's when it was sent. A technician reads only those of their acceptance. */
  technician_id: string | null;
  accepted_at: Date | null;
  /** Already masked. What was typed is never stored. */
  body: string;
  masked: boolean;
  photo_id: string | null;
  content_hash: string;
  sent_at: Date;
}

export type MessageRow = Selectable<MessagesTable>;

declare module '#platform/database/tables' {
  interface Tables {
    threads: {
      id: string;
      kind: Thread['kind'];
      owner_id: string;
      last_position: Generated<number>;
      last_message_at: Date | null;
      /** The job's when its last message was sent. */
      technician_id: string | null;
      /** Of support's latest answer. What came before it is unread for no agent. */
      answered_position: Generated<number>;
    };
    messages: MessagesTable;
    thread_reads: { user_id: string; thread_id: string; position: number; read_at: Date };
  }
}
