import type { Route } from '@repair/contract/route';
import { z } from 'zod';

import manifest from '../../../../../package.json';

const BINARY = { type: 'string', format: 'binary' };
const UPLOAD = { type: 'object', properties: { file: BINARY }, required: ['file'] };
const ERROR = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
const DOCUMENTS = { html: { 'text/html': {} }, file: { '*/*': { schema: BINARY } } };

/** Replies are described as inputs too, which leaves them open to new fields. */
function toSchema(schema: z.ZodType) {
  const { $schema, ...described } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return described;
}

const json = (schema: z.ZodType) => ({ 'application/json': { schema: toSchema(schema) } });

function toParameters(place: 'path' | 'query', schema?: z.ZodType) {
  const { properties = {}, required = [] } = schema ? toSchema(schema) : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: place === 'path' || required.includes(name),
    schema: property,
  }));
}

function toRequestBody({ upload, body }: Route) {
  if (upload) return { required: true, content: { 'multipart/form-data': { schema: UPLOAD } } };
  return body && { required: !body.safeParse({}).success, content: json(body) };
}

function toSuccess({ output }: Route) {
  if (!output) return { 204: { description: 'Done' } };
  const content = typeof output === 'string' ? DOCUMENTS[output] : json(output);
  return { 200: { description: 'The answer', content } };
}

const toOperation = (route: Route) => ({
  summary: route.summary,
  description: typeof route.access === 'string' ? undefined : `Roles: ${route.access.join(', ')}`,
  tags: [route.path.split('/')[1]],
  security: route.access === 'public' ? [] : [{ token: [] }],
  parameters: [...toParameters('path', route.params), ...toParameters('query', route.query)],
  requestBody: toRequestBody(route),
  responses: {
    ...toSuccess(route),
    default: { $ref: `#/components/responses/${route.output === 'html' ? 'page' : 'error'}` },
  },
});

export function describeApi(routes: readonly Route[], url: string) {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: toOperation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: manifest.name, description: manifest.description, version: manifest.version },
    servers: [{ url }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: {
        error: { description: 'A refusal', content: json(ERROR) },
        page: { description: 'A refusal, as a page', content: DOCUMENTS.html },
      },
    },
  };
}
