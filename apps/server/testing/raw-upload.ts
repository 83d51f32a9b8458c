import { once } from 'node:events';
import http from 'node:http';

const BOUNDARY = 'raw-boundary';

export const MULTIPART = { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
export const FORM_END = `--${BOUNDARY}--\r\n`;

export const formPart = (disposition, content) =>
  Buffer.concat(
    [
      `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`,
      content,
      '\r\n',
    ].map((piece) => Buffer.from(piece)),
  );

/** Sends the first half of an upload, and leaves the caller to `finish` it or `cut` the line. */
export async function beginUpload({ url, token }, path, content) {
  const form = Buffer.concat([
    formPart('name="file"; filename="a"', content),
    Buffer.from(FORM_END),
  ]);
  const request = http.request(url + path, {
    method: 'POST',
    agent: false,
    headers: {
      ...MULTIPART,
      authorization: `Bearer ${token}`,
      'content-length': form.length,
      expect: '100-continue',
    },
  });
  const status = once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    () => 'cut',
  );
  await once(request, 'continue');
  await new Promise((resolve) => request.write(form.subarray(0, form.length / 2), resolve));
  return {
    status,
    finish: () => request.end(form.subarray(form.length / 2)),
    cut: () => request.destroy(),
  };
}
