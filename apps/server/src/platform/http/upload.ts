import { commonErrors } from '@repair/contract/errors';
import type { FastifyRequest } from 'fastify';

import { Refusal } from '../errors';

export interface Upload {
  name: string;
  content: Buffer;
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) throw new Refusal(commonErrors.file_missing);
  let upload: Upload | undefined;
  try {
    const part = await request.file();
    if (part) upload = { name: part.filename, content: await part.toBuffer() };
  } catch (error) {
    const tooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new Refusal(tooLarge ? commonErrors.file_too_large : commonErrors.malformed_request);
  }
  if (!upload?.content.length) throw new Refusal(commonErrors.file_missing);
  return upload;
}
