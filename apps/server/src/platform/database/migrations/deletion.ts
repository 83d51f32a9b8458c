export const deletion = /* sql */ `
  create table pending_erasures (
    user_id uuid primary key references users,
    check_at timestamptz not null,
    erase_by timestamptz not null
  );

  create index photos_file on photos (file_id);
  create index safety_alerts_placed on safety_alerts (created_at) where place is not null;
`;
