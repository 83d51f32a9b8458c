import type { Feature } from '#platform/registry';

export const providerSignIn: Feature = () => undefined;
