import type { Feature } from '#platform/registry';

export const deletion: Feature = () => undefined;
