import type { Feature } from '#platform/registry';

export const payments: Feature = () => undefined;
