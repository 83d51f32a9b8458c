import type { FastifyInstance } from 'fastify';

const GRACE_MS = 10_000;
const CHECK_EVERY_MS = 50;

/** Stops listening, and gives the calls under way a while to finish. */
export async function drain(http: FastifyInstance) {
  // A kept-alive connection would otherwise stay open for a minute after its last answer.
  const closeIdle = setInterval(() => http.server.closeIdleConnections(), CHECK_EVERY_MS);
  const cutOff = setTimeout(() => {
    http.server.closeAllConnections();
    for (const socket of http.websocketServer.clients) socket.terminate();
  }, GRACE_MS);
  await http.close().finally(() => {
    clearInterval(closeIdle);
    clearTimeout(cutOff);
  });
}
