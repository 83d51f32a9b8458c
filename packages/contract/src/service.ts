import { z } from 'zod';

import { defineRoutes } from './route';

export const serviceInfo = z.object({
  demo: z.boolean(),
  country: z.string(),
  currency: z.string(),
  emergencyNumber: z.string(),
  /** A browser key for the Google map view. Phones carry theirs in the build. */
  mapsKey: z.string().nullable(),
});
export type ServiceInfo = z.infer<typeof serviceInfo>;

export const serviceRoutes = defineRoutes({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server can serve',
    access: 'public',
    output: z.object({
      status: z.enum(['ok', 'behind']),
      overdueSeconds: z.number(),
      outboxAgeSeconds: z.number(),
    }),
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This API, described in OpenAPI 3.1',
    access: 'public',
    output: z.looseObject({ openapi: z.string() }),
  },
  info: {
    method: 'GET',
    path: '/service',
    summary: 'The settings that the app needs before sign-in',
    access: 'public',
    output: serviceInfo,
  },
});
