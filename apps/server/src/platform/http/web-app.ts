import path from 'node:path';

import fastifyStatic from '@fastify/static';
import { commonErrors } from '@repair/contract/errors';
import type { FastifyInstance } from 'fastify';

import { Refusal } from '../errors';

const HASHED_FILE = /[-.][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

/** Serves the app's web build under /app. Any path that is not a file is one of its screens. */
export async function serveWebApp(http: FastifyInstance, root: string) {
  http.get('/', (_request, reply) => reply.redirect('/app/'));
  await http.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, file) {
          const lasting = HASHED_FILE.test(file);
          response.setHeader(
            'cache-control',
            lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
          // The map's key is restricted by origin.
          response.setHeader('referrer-policy', 'strict-origin');
        },
      });
      scope.setNotFoundHandler((request, reply) => {
        const [pathname = ''] = request.url.split('?');
        if (path.extname(pathname)) throw new Refusal(commonErrors.not_found);
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
