import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

/** A call is logged by its route's pattern, because paths and queries hold tokens. */
export function logCalls(http: FastifyInstance, log: Logger) {
  let warnedOfProxy = false;
  http.addHook('onResponse', (request, reply, done) => {
    const level = reply.statusCode >= 500 ? 'warn' : 'debug';
    if (log.isLevelEnabled(level)) {
      const { method, routeOptions } = request;
      const ms = Math.round(reply.elapsedTime);
      log[level]({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'call');
    }
    const forwarded = !warnedOfProxy && request.headers['x-forwarded-for'];
    if (forwarded && request.ip === request.socket.remoteAddress) {
      warnedOfProxy = true;
      log.warn('a call came through a proxy that TRUST_PROXY does not name');
    }
    done();
  });
}
