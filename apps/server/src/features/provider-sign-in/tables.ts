/** Who someone is to a provider. An e-mail address can change hands, so none is used. */
export interface Identity {
  issuer: string;
  subject: string;
}

declare module '#platform/database/tables' {
  interface Tables {
    provider_identities: Identity & { user_id: string };
    provider_nonces: { nonce: string; expires_at: Date };
    /** An identity that is proven, and waits for its phone number to be. */
    provider_tickets: Identity & { ticket_hash: string; expires_at: Date };
  }
}
