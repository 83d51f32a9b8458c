import type { Feature } from '#platform/registry';

export const media: Feature = () => undefined;
