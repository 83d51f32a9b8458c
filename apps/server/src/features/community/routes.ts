import type { Feature } from '#platform/registry';

export const community: Feature = () => undefined;
