import type { Feature } from '#platform/registry';

export const dispatch: Feature = () => undefined;
