import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { createCallLimit, READS_PER_MINUTE, WRITES_PER_MINUTE } from '../call-limit';
import type { Clock } from '../clock';
import type { Caller } from '../context';

export const UPLOADS_AT_ONCE = 6;

/** An upload is held in memory until it is answered, so an account's further ones wait unread. */
function createUploadLines() {
  const lines = new Map<string, (() => void)[]>();

  return (accountId: string, response: ServerResponse) =>
    new Promise<void>((begin) => {
      const line = lines.get(accountId) ?? [];
      lines.set(accountId, line);
      if (line.push(begin) <= UPLOADS_AT_ONCE) begin();
      finished(response, () => {
        line.splice(line.indexOf(begin), 1);
        line[UPLOADS_AT_ONCE - 1]?.();
        if (line.length === 0) lines.delete(accountId);
      });
    });
}

const isUpload = ({ headers }: FastifyRequest) => /^multipart/i.test(headers['content-type'] ?? '');

/** Each route counts alone, so that a loop on one never stands in the way of a call for help. */
export function limitEachAccount(http: FastifyInstance, clock: Clock) {
  const waitForTurn = createUploadLines();
  http.addHook('onRoute', (route) => {
    const reads = route.method === 'GET' || route.method === 'HEAD';
    const count = createCallLimit(clock, reads ? READS_PER_MINUTE : WRITES_PER_MINUTE);
    route.preParsing = (request, reply, _payload, done) => {
      // Not `getDecorator`, which throws on the web app's routes, where nobody is looked up.
      const { caller } = request as { caller?: Caller };
      if (!caller) return done();
      count(caller.id);
      if (isUpload(request)) void waitForTurn(caller.id, reply.raw).then(() => done());
      else done();
    };
  });
}
