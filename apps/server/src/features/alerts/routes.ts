import type { Feature } from '#platform/registry';

export const alerts: Feature = () => undefined;
