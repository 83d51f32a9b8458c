import type { MultipartFile } from '@fastify/multipart';
import { commonErrors } from '@repair/contract/errors';
import type { FastifyRequest } from 'fastify';

import { Refusal } from '../errors';

export interface Upload {
  name: string;
  content: Buffer;
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) throw new Refusal(commonErrors.file_missing);
  let part: MultipartFile | undefined;
  let content: Buffer | undefined;
  try {
    part = await request.file();
    // Left alone, the parser reads a file of any length to its end before refusing it.
    part?.file.once('limit', () => part?.file.destroy());
    content = await part?.toBuffer();
  } catch {
    const tooLarge = part?.file.truncated;
    throw new Refusal(tooLarge ? commonErrors.file_too_large : commonErrors.malformed_request);
  } finally {
    // Many clients read no answer until they have sent everything.
    request.raw.unpipe().resume();
  }
  if (!part || !content?.length) throw new Refusal(commonErrors.file_missing);
  return { name: part.filename, content };
}
