import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { commonErrors } from '@repair/contract/errors';
import { MAX_UPLOAD_BYTES } from '@repair/contract/fields';
import { MAX_FRAME_BYTES } from '@repair/contract/socket';
import fastify, { type FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { Refusal } from '../errors';
import { limitEachAccount } from './account-limits';
import { sendRefusal, toRefusal } from './refusals';
import { addSecurityHeaders } from './security-headers';

export const MAX_BODY_BYTES = 256 * 1024;
// Long enough for a photo on one bar of signal.
const REQUEST_TIMEOUT_MS = 5 * 60_000;

// The contract's schemas do the checking. Fastify's own compilers would only slow the start.
const noCompiler = () => () => {
  throw new Error('Declare a route and its schemas in the contract.');
};

function acceptBodies(http: FastifyInstance) {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  const asText = { parseAs: 'string' } as const;
  http.removeAllContentTypeParsers();
  // Many clients name a content type even when they send no body.
  http.addContentTypeParser<string>('application/json', asText, (request, body, done) =>
    body ? void parseJson(request, body, done) : done(null),
  );
  http.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    asText,
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );
}

export async function createHttp({ settings, log, clock }: Context) {
  const http = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    schemaController: {
      compilersFactory: { buildValidator: noCompiler, buildSerializer: noCompiler },
    },
    trustProxy: settings.trustProxy,
    frameworkErrors: (error, _request, reply) => void sendRefusal(reply, toRefusal(error, log)),
  });
  acceptBodies(http);
  limitEachAccount(http, clock);
  addSecurityHeaders(http, settings);
  await http.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });
  await http.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  http.setErrorHandler((error, _request, reply) => sendRefusal(reply, toRefusal(error, log)));
  http.setNotFoundHandler((_request, reply) =>
    sendRefusal(reply, new Refusal(commonErrors.not_found)),
  );
  return http;
}
