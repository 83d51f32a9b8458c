export const community = /* sql */ `
  create table organisations (
    id uuid primary key default gen_random_uuid(),
    manager_id uuid not null unique references users,
    plan text not null check (plan in ('small', 'large')),
    unit_limit int not null,
    sub_status text not null check (sub_status in ('active', 'past_due', 'cancelled')),
    subscription_id text not null constraint organisations_one_per_subscription unique,
    verify_at timestamptz not null,
    version int not null default 1
  );
  create index organisations_verify on organisations (verify_at);

  create table units (
    id uuid primary key,
    org_id uuid not null references organisations on delete cascade,
    label text not null,
    address text not null,
    place jsonb,
    invite_code text unique,
    invite_expires_at timestamptz,
    check (num_nulls(invite_code, invite_expires_at) in (0, 2))
  );
  create index units_organisation on units (org_id);

  -- Not a check constraint: a store can shrink a plan below the units that it already holds.
  create function refuse_unit_over_limit() returns trigger language plpgsql as $$
  declare
    allowed int;
  begin
    select unit_limit into allowed from organisations where id = new.org_id for no key update;
    if (select count(*) from units where org_id = new.org_id) > allowed then
      raise check_violation using constraint = 'units_within_limit';
    end if;
    return null;
  end $$;
  create trigger units_within_limit after insert on units
    for each row execute function refuse_unit_over_limit();

  create table safety_checks (
    id uuid primary key,
    org_id uuid not null references organisations on delete cascade,
    started_at timestamptz not null,
    closed_at timestamptz
  );
  create index safety_checks_organisation on safety_checks (org_id);
  create unique index safety_checks_one_open on safety_checks (org_id) where closed_at is null;

  create table residents (
    user_id uuid primary key references users,
    unit_id uuid not null unique references units on delete cascade,
    joined_at timestamptz not null,
    place jsonb,
    answered_check_id uuid,
    told_at timestamptz
  );

  create index safety_alerts_open_calls on safety_alerts (created_at)
    where is_latest and status = 'help_needed';

  alter table requests add foreign key (unit_id) references units on delete set null;
  create index requests_unit on requests (unit_id) where unit_id is not null;
`;
