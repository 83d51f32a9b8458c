import { commonErrors, type ErrorKind } from '@repair/contract/errors';
import { html } from '@repair/contract/html';
import type { FastifyReply } from 'fastify';
import type { Logger } from 'pino';

import { Refusal } from '../errors';
import { sendPage } from './page';

const KIND_BY_STATUS: Record<number, ErrorKind> = {
  404: commonErrors.not_found,
  413: commonErrors.too_large,
  415: commonErrors.unsupported_type,
};

/** What to tell the caller about anything thrown. Only the unexpected is logged. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status < 500) return new Refusal(KIND_BY_STATUS[status] ?? commonErrors.malformed_request);
  log.error({ err: error }, 'request failed');
  return new Refusal(commonErrors.server_error);
}

function prepare(reply: FastifyReply, { kind, details }: Refusal) {
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply.status(kind.status);
}

export const sendRefusal = (reply: FastifyReply, refusal: Refusal) =>
  prepare(reply, refusal).type('application/json').send(refusal.toBody());

export const sendRefusalPage = (reply: FastifyReply, refusal: Refusal) =>
  sendPage(prepare(reply, refusal), {
    title: refusal.message,
    body: html`<h1>${refusal.message}</h1>`,
  });
