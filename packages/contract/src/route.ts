import type { z } from 'zod';

export const ROLES = ['requester', 'technician', 'manager', 'support'] as const;
export type Role = (typeof ROLES)[number];

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Who may call it. Whose data they may reach is each use case's business. */
  access: 'public' | 'signed_in' | readonly Role[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Takes one multipart `file` in place of a body. */
  upload?: true;
  /** A JSON schema, or the kind of document that is sent instead. With neither, the reply is 204. */
  output?: z.ZodType | 'html' | 'file';
}

export const defineRoutes = <const Routes extends Record<string, Route>>(routes: Routes) => routes;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RouteInput<R extends Route> = {
  [P in Part as R[P] extends z.ZodType ? P : never]: z.input<R[P]>;
};

/** What a handler receives, once checked. */
export type CheckedInput<R extends Route> = {
  [P in Part as R[P] extends z.ZodType ? P : never]: z.output<R[P]>;
};

export type RouteOutput<R extends Route> = R['output'] extends z.ZodType
  ? z.output<R['output']>
  : R['output'] extends 'html'
    ? string
    : R['output'] extends 'file'
      ? Blob
      : undefined;

export const fillPath = (route: Route, params: Record<string, string> = {}) =>
  route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
