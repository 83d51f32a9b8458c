import { commonErrors } from '@repair/contract/errors';
import type { Route } from '@repair/contract/route';
import type { FastifyRequest } from 'fastify';

import type { Caller } from '../context';
import { Refusal } from '../errors';

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export function admit(access: Route['access'], caller: Caller | undefined): Caller {
  if (!caller) throw new Refusal(commonErrors.signed_out);
  if (typeof access !== 'string' && !access.includes(caller.role)) {
    throw new Refusal(commonErrors.forbidden);
  }
  return caller;
}
