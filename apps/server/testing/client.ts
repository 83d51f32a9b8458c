import http from 'node:http';

import { fillPath } from '@repair/contract/route';

// Plain node:http, because Jest's React Native presets replace fetch.
export function send(url, { method = 'GET', token, body, file, headers = {} } = {}) {
  const boundary = 'test-boundary';
  let payload = Buffer.isBuffer(body) || body === undefined ? body : JSON.stringify(body);
  let type = 'application/json';
  if (file) {
    const head = `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="${file.name}"\r\n\r\n`;
    payload = Buffer.concat([
      Buffer.from(head),
      file.content,
      Buffer.from(`\r\n--${boundary}--\r\n`),
    ]);
    type = `multipart/form-data; boundary=${boundary}`;
  }
  const allHeaders = {
    ...(payload !== undefined && {
      'content-type': type,
      'content-length': Buffer.byteLength(payload),
    }),
    ...(token && { authorization: `Bearer ${token}` }),
    ...headers,
  };
  return new Promise((resolve, reject) => {
    const request = http.request(url, { method, headers: allHeaders }, (response) => {
      const chunks = [];
      response.on('data', (chunk) => chunks.push(chunk));
      response.on('error', reject);
      response.on('end', () => {
        const bytes = Buffer.concat(chunks);
        const text = bytes.toString();
        const json = text && response.headers['content-type']?.includes('json');
        resolve({
          status: response.statusCode,
          headers: response.headers,
          bytes,
          text,
          body: json ? JSON.parse(text) : text,
        });
      });
    });
    request.on('error', reject).end(payload);
  });
}

/** Calls the API as one person, or as a stranger with no token. */
export function createClient(url, token?) {
  /** Gives `{status, headers, body, text, bytes}`, whatever the status. */
  const attempt = (route, { params, query = {}, ...rest } = {}) => {
    const given = Object.entries<string>(query).filter(([, value]) => value !== undefined);
    const search = given.length > 0 ? `?${new URLSearchParams(given)}` : '';
    return send(url + fillPath(route, params) + search, { method: route.method, token, ...rest });
  };
  /** Gives the body, checked against the contract, and throws on a refusal. */
  const call = async (route, input?) => {
    const { status, body, text } = await attempt(route, input);
    if (status >= 300) throw new Error(`${route.method} ${route.path}: ${status} ${text}`);
    if (typeof route.output === 'object') route.output.parse(body);
    return body;
  };
  /** Gives `"409 some_code"`, or the status alone on success. */
  const outcome = async (route, input?) => {
    const { status, body } = await attempt(route, input);
    return `${status} ${body.error?.code ?? ''}`.trim();
  };
  return {
    url,
    token,
    attempt,
    call,
    outcome,
    fetch: (path, options?) => send(new URL(path, url).href, { token, ...options }),
  };
}
