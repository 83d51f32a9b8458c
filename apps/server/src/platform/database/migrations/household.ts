export const household = /* sql */ `
  create table households (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null unique references users,
    address text not null,
    lat double precision,
    lng double precision,
    precision text check (precision in ('address', 'postcode')),
    occupants jsonb not null default '[]',
    pets text not null default '',
    shutoffs text not null default '',
    hazards text not null default '',
    access_note text not null default '',
    public_fields text[] not null,
    version int not null default 1,
    updated_at timestamptz not null,
    remind_at timestamptz not null,
    qr_token text not null unique,
    qr_edition int not null default 1,
    qr_revoked_at timestamptz,
    sticker_outdated boolean not null default false,
    scanned_at timestamptz[] not null default '{}',
    scan_notified_at timestamptz,
    check (num_nulls(lat, lng, precision) in (0, 3))
  ) with (fillfactor = 85);
  create index households_reminders on households (remind_at);
`;
