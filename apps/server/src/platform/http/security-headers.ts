import type { FastifyInstance } from 'fastify';

import type { Settings } from '../settings';

/** On every answer. Pages and the web app add a content security policy of their own. */
export function addSecurityHeaders(http: FastifyInstance, { publicUrl }: Settings) {
  const headers = Object.entries({
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
    ...(publicUrl?.startsWith('https:') && {
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
    }),
  });
  http.addHook('onRequest', (_request, reply, done) => {
    for (const [name, value] of headers) reply.raw.setHeader(name, value);
    done();
  });
}
