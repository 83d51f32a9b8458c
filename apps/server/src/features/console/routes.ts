import type { Feature } from '#platform/registry';

export const supportConsole: Feature = () => undefined;
