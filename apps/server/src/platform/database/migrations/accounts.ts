export const accounts = /* sql */ `
  create table users (
    id uuid primary key default gen_random_uuid(),
    role text not null default 'requester'
      check (role in ('requester', 'technician', 'manager', 'support')),
    display_name text not null default '',
    phone text unique,
    sms_opt_in boolean not null default false,
    push_opt_in boolean not null default true,
    language text not null default 'en',
    address text not null default '',
    onboarded boolean not null default false,
    created_at timestamptz not null,
    deletion_requested_at timestamptz
  );
  create index users_support on users (id) where role = 'support';

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    token_hash text not null unique,
    created_at timestamptz not null,
    last_used_at timestamptz not null
  );
  create index sessions_user on sessions (user_id);

  create table devices (
    push_token text primary key,
    platform text not null check (platform in ('ios', 'android', 'web')),
    session_id uuid not null unique references sessions on delete cascade,
    user_id uuid not null references users
  );
  create index devices_user on devices (user_id);

  create table sign_in_codes (
    phone text primary key,
    code_hash text not null,
    expires_at timestamptz not null
  );
`;
