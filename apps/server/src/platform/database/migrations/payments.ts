export const payments = /* sql */ `
  create table bills (
    request_id uuid primary key references requests,
    lines jsonb not null,
    amount_minor int not null check (amount_minor between 1 and 2000000),
    currency text not null
  );

  create table payments (
    id uuid primary key default gen_random_uuid(),
    request_id uuid not null references requests,
    amount_minor int not null check (amount_minor between 1 and 2000000),
    currency text not null,
    lines jsonb not null,
    provider_id text,
    page_url text,
    status text not null
      check (status in ('open', 'pending', 'paid', 'failed', 'expired', 'refunded')),
    attempt int not null,
    created_at timestamptz not null,
    check_at timestamptz,
    paid_at timestamptz,
    refund_asked_at timestamptz,
    refunded_at timestamptz,
    unique (request_id, attempt)
  );
  create unique index payments_one_per_request on payments (request_id)
    where status not in ('failed', 'expired');
  create index payments_deadline on payments (check_at) where check_at is not null;
  create index support_actions_subject on support_actions (subject_id);
`;
