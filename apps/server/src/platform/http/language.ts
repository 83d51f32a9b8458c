import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@repair/contract/languages';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** The best of our languages for the request's `Accept-Language`. */
export const languageOf = (request: Pick<FastifyRequest, 'headers'>) =>
  (new Negotiator(request).language([...LANGUAGES]) as Language | undefined) ?? DEFAULT_LANGUAGE;
