import type { Feature } from '#platform/registry';

export const chat: Feature = () => undefined;
