export const chat = /* sql */ `
  -- A job's thread has its request's id, and has a row here from its first message on.
  create table threads (
    id uuid primary key,
    kind text not null check (kind in ('job', 'support')),
    owner_id uuid not null references users,
    last_position int not null default 0,
    last_message_at timestamptz,
    technician_id uuid,
    answered_position int not null default 0
  );
  create unique index threads_one_support on threads (owner_id) where kind = 'support';
  create index threads_owner on threads (owner_id, last_message_at, id);
  create index threads_technician on threads (technician_id, last_message_at, id);

  create table messages (
    id uuid primary key,
    thread_id uuid not null references threads,
    position int not null,
    sender_id uuid not null references users,
    technician_id uuid,
    accepted_at timestamptz,
    body text not null,
    masked boolean not null,
    photo_id uuid references photos,
    content_hash text not null,
    sent_at timestamptz not null,
    unique (thread_id, position)
  );
  create index messages_photo on messages (photo_id) where photo_id is not null;

  create table thread_reads (
    user_id uuid not null references users,
    thread_id uuid not null references threads,
    position int not null,
    read_at timestamptz not null,
    primary key (user_id, thread_id)
  );
`;
