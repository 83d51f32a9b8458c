import type { Feature } from '#platform/registry';

export const reviews: Feature = () => undefined;
