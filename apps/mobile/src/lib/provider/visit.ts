/** One trip to the provider's page, with what is needed to finish it afterwards. */
export interface Visit {
  url: string;
  clientId: string;
  tokenEndpoint: string;
  redirectUri: string;
  state: string;
  codeVerifier: string;
}

/** What the sign-in screen held, for a browser, which loads it afresh after the visit. */
export interface Kept {
  keep: boolean;
  next?: string;
}

export interface Homecoming {
  visit: Visit;
  kept: Kept;
  /** The address that the provider sent the person back to. */
  returnUrl: string;
}
