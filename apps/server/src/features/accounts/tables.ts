import type { Device } from '@repair/contract/accounts';
import type { Language } from '@repair/contract/languages';
import type { Role } from '@repair/contract/route';
import type { Generated, Selectable } from 'kysely';

interface UsersTable {
  id: Generated<string>;
  role: Generated<Role>;
  display_name: Generated<string>;
  /** Null once deletion is asked for, which frees the number. */
  phone: string | null;
  sms_opt_in: Generated<boolean>;
  push_opt_in: Generated<boolean>;
  language: Generated<Language>;
  address: Generated<string>;
  onboarded: Generated<boolean>;
  created_at: Date;
  deletion_requested_at: Date | null;
}

export type UserRow = Selectable<UsersTable>;

declare module '#platform/database/tables' {
  interface Tables {
    users: UsersTable;
    sessions: {
      id: Generated<string>;
      user_id: string;
      token_hash: string;
      created_at: Date;
      last_used_at: Date;
    };
    devices: {
      push_token: string;
      platform: Device['platform'];
      session_id: string;
      user_id: string;
    };
    sign_in_codes: { phone: string; code_hash: string; expires_at: Date };
  }
}
