import type { Category } from '@repair/contract/categories';
import type { SupportItemKind } from '@repair/contract/support';
import type { Generated } from 'kysely';

declare module '#platform/database/tables' {
  interface Tables {
    support_items: {
      id: Generated<string>;
      kind: SupportItemKind;
      /** A technician for `vetting`, a thread for `chat`, and otherwise a request. */
      subject_id: string;
      user_id: string;
      category: Category | null;
      note: Generated<string>;
      opened_at: Date;
      closed_at: Date | null;
    };
    support_texts: { item_id: string; phone: string; due_at: Date; texted_at: Date | null };
    support_actions: {
      id: Generated<number>;
      agent_id: string;
      action: string;
      subject_id: string;
      reason: string | null;
      at: Date;
    };
  }
}
