export const providerSignIn = /* sql */ `
  create table provider_identities (
    issuer text not null,
    subject text not null,
    user_id uuid not null unique references users,
    primary key (issuer, subject)
  );

  create table provider_nonces (nonce text primary key, expires_at timestamptz not null);

  create table provider_tickets (
    ticket_hash text primary key,
    issuer text not null,
    subject text not null,
    expires_at timestamptz not null
  );
`;
