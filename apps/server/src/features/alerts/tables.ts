import type { AlertPlace, AlertStatus, Answer, Delivery } from '@repair/contract/alerts';
import type { Generated, Selectable } from 'kysely';

import type { NullableJson } from '#platform/database/tables';

interface SafetyAlertsTable {
  id: string;
  user_id: string;
  status: AlertStatus;
  note: string;
  place: NullableJson<AlertPlace>;
  /** A "safe" that closed a call for help. */
  all_clear: boolean;
  content_hash: string;
  created_at: Date;
  /** The sender's present status. Not always their newest row: a call for help can be reopened. */
  is_latest: Generated<boolean>;
  remind_at: Date | null;
  reminded: Generated<boolean>;
}

export interface RecipientRow {
  id: string;
  alert_id: string;
  /** Outlives the contact, for the sender's history. The link does not. */
  contact_id: string;
  position: number;
  label: string;
  token: string;
  answer: Answer | null;
}

export type AlertRow = Selectable<SafetyAlertsTable>;
export type DeliveryRow = Omit<Delivery, 'contactId'> & { recipient_id: string };

declare module '#platform/database/tables' {
  interface Tables {
    network_contacts: {
      id: Generated<string>;
      position: Generated<number>;
      owner_id: string;
      /** Set by an invite code. A typed number is matched to an account each time it is used. */
      contact_user_id: string | null;
      phone: string | null;
      label: string;
    };
    network_invites: { user_id: string; code: string; expires_at: Date };
    /** Outlives the contact, so that adding the number again does not undo leaving. */
    network_departures: { owner_id: string; member_id: string };
    /** Keyed hashes, which can outlive an account's erasure. */
    text_opt_outs: { phone_hash: string };
    safety_alerts: SafetyAlertsTable;
    alert_recipients: RecipientRow;
    alert_deliveries: DeliveryRow;
  }
}
