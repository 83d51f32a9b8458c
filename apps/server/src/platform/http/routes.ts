import { commonErrors } from '@repair/contract/errors';
import type { CheckedInput, Route, RouteOutput } from '@repair/contract/route';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Authenticate, Caller, Context } from '../context';
import { checkInput, Refusal } from '../errors';
import { admit, bearerToken } from './access';
import { sendRefusal, sendRefusalPage, toRefusal } from './refusals';
import { readUpload, type Upload } from './upload';

export type Call<R extends Route> = CheckedInput<R> & {
  /** On a public route, whoever sent a valid token all the same. */
  caller: R['access'] extends 'public' ? Caller | undefined : Caller;
  /** Reads the upload. Call it after the cheap checks. */
  readFile: R['upload'] extends true ? () => Promise<Upload> : never;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Pages and files are sent by the handler, which returns the reply. */
type Answer<R extends Route> = R['output'] extends 'html' | 'file'
  ? unknown
  : R extends { output: object }
    ? RouteOutput<R>
    : unknown;

export type AddRoute = <R extends Route>(
  route: R,
  handle: (call: Call<R>) => PromiseLike<Answer<R>> | Answer<R>,
) => void;

function checkParts(route: Route, request: FastifyRequest) {
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw new Refusal(commonErrors.not_found);
  return {
    params: params?.data,
    query: route.query && checkInput(route.query, request.query),
    body: route.body && checkInput(route.body, request.body ?? {}),
  };
}

/** Every route goes through the same steps: who is calling, may they, is the input sound, act. */
export function createRouter(
  http: FastifyInstance,
  context: Context,
  authenticate: Authenticate,
): AddRoute {
  http.decorateRequest('caller', undefined);
  return (route, handle) => {
    const refuse = (reply: FastifyReply, refusal: Refusal) =>
      route.output === 'html'
        ? sendRefusalPage(reply, refusal, context.settings)
        : sendRefusal(reply, refusal);
    http.route({
      method: route.method,
      url: route.path,
      // Before the body is read, so that a stranger cannot make the server buffer one.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        const token = bearerToken(request);
        const caller = token === undefined ? undefined : await authenticate(token);
        request.setDecorator(
          'caller',
          route.access === 'public' ? caller : admit(route.access, caller),
        );
      },
      async handler(request, reply) {
        const { params, query, body } = checkParts(route, request);
        const answer = await handle({
          params,
          query,
          body,
          caller: request.getDecorator('caller'),
          readFile: () => readUpload(request),
          request,
          reply,
        } as never);
        if (!route.output) return reply.status(204).send();
        return typeof route.output === 'string' ? reply : answer;
      },
      errorHandler: (error, _request, reply) => void refuse(reply, toRefusal(error, context.log)),
    });
  };
}
