import type { Feature } from '#platform/registry';

export const places: Feature = () => undefined;
