import type { Feature } from '#platform/registry';

export const household: Feature = () => undefined;
