import { commonErrors, type ErrorKind } from '@repair/contract/errors';
import { html } from '@repair/contract/html';
import type { FastifyReply } from 'fastify';
import type { Logger } from 'pino';

import { Refusal } from '../errors';
import type { Settings } from '../settings';
import { languageOf } from './language';
import { dialButton, sendPage } from './page';

const KIND_BY_STATUS: Record<number, ErrorKind> = {
  404: commonErrors.not_found,
  413: commonErrors.too_large,
  415: commonErrors.unsupported_type,
};

// A refused or cut connection, and PostgreSQL's codes for stopping, starting and being full.
const OUTAGE_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|57P0[123]|53300)$/;
// The driver gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when|Client has encountered)/;
const RETRY_OUTAGE_SECONDS = 2;

const isOutage = (error: unknown) =>
  error instanceof Error &&
  (OUTAGE_MESSAGE.test(error.message) || ('code' in error && OUTAGE_CODE.test(String(error.code))));

/** What to tell the caller about anything thrown. Only the unexpected is logged. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status < 500) return new Refusal(KIND_BY_STATUS[status] ?? commonErrors.malformed_request);
  log.error({ err: error }, 'request failed');
  return isOutage(error)
    ? new Refusal(commonErrors.unavailable, { retryAfterSeconds: RETRY_OUTAGE_SECONDS })
    : new Refusal(commonErrors.server_error);
}

function prepare(reply: FastifyReply, { kind, details }: Refusal) {
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply.status(kind.status);
}

export const sendRefusal = (reply: FastifyReply, refusal: Refusal) =>
  prepare(reply, refusal)
    .type('application/json')
    .send(refusal.toBody(languageOf(reply.request)));

/** Whoever opened a link that fails may still be facing an emergency. */
export function sendRefusalPage(reply: FastifyReply, refusal: Refusal, settings: Settings) {
  const language = languageOf(reply.request);
  const title = refusal.messageIn(language);
  const body = html`<h1>${title}</h1>
    ${dialButton(settings, language)}`;
  return sendPage(prepare(reply, refusal), { language, title, body, demo: settings.demo });
}
