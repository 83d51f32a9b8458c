export const reviews = /* sql */ `
  create table reviews (
    id uuid primary key default gen_random_uuid(),
    request_id uuid not null unique references requests,
    technician_id uuid not null references technicians,
    author_id uuid not null references users,
    stars int not null check (stars between 1 and 5),
    text text not null,
    created_at timestamptz not null
  );
  create index reviews_technician on reviews (technician_id, created_at, id) include (stars);
  create index reviews_author on reviews (author_id);
`;
