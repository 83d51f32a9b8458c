import { PHONE_RETURN_URL } from '@repair/contract/provider-sign-in';

/** Android also opens the provider's return address as a link, which must not change the screen. */
export const redirectSystemPath = ({ path }: { path: string }) =>
  path.startsWith(PHONE_RETURN_URL) ? null : path;
