export const supportTexts = /* sql */ `
  create table support_texts (
    item_id uuid not null references support_items on delete cascade,
    phone text not null,
    due_at timestamptz not null,
    texted_at timestamptz,
    primary key (item_id, phone)
  );
  create index support_texts_due on support_texts (due_at);
`;
