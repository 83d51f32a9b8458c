import type { Feature } from '#platform/registry';

export const technicians: Feature = () => undefined;
