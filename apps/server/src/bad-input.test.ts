import { MAX_UPLOAD_BYTES } from '@repair/contract/fields';
import { fillPath } from '@repair/contract/route';
import { clientFrame } from '@repair/contract/socket';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';

import { MAX_BODY_BYTES } from '#platform/http/create-http';
import { BAD_ESCAPES, NOT_OBJECTS, spoil } from '#testing/access/bad-values';
import { frameRules, nameOf, routeRules } from '#testing/access/rules';
import { buildScene } from '#testing/access/scene';
import { takeSnapshot } from '#testing/access/snapshot';
import { beginUpload, FORM_END, formPart, MULTIPART } from '#testing/raw-upload';
import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';

const AT_ONCE = 32;
const REFUSED = [400, 404, 413, 415];

vi.setConfig({ testTimeout: 400_000 });

const world = useTestServer({ shared: true });
const faults = [];
let scene, undo;
beforeAll(async () => {
  scene = await buildScene(world);
  undo = await takeSnapshot(world);
});
afterEach(async () => {
  await undo();
  expect(faults.splice(0)).toEqual([]);
});

/**
 * Every route served, with a sound call by someone who may make it, so that a bad value gets past
 * the guards and as far as the code that uses it.
 */
function targets(wanted) {
  const rules = routeRules(scene);
  return world.server.routes.filter(wanted).map((route) => {
    const { who = ['owner'], input = {} } =
      rules.find((rule) => rule.route === nameOf(route)) ?? {};
    const address = (params = input.params, search = new URLSearchParams(input.query)) =>
      `${fillPath(route, params)}?${search}`;
    /** With no `statuses`, anything but a 5xx will do. */
    async function probe(label, { path = address(), statuses, ...options }) {
      const { status, body, text } = await scene.cast[who[0]].fetch(path, {
        method: route.method,
        ...('body' in options ? {} : { body: input.body, file: input.file }),
        ...options,
      });
      const explained =
        status < 400 || route.output === 'html' || (body.error?.code && body.error.message);
      const keepsContract = status >= 300 || !route.output?.safeParse?.(body).error;
      if (status >= 500 || !explained || !keepsContract || statuses?.includes(status) === false)
        faults.push(`${nameOf(route)} with ${label}: ${status} ${text.slice(0, 120)}`);
      if (!statuses && status < 400) await undo();
    }
    return { route, input, address, probe, person: scene.cast[who[0]] };
  });
}

const utf8Escaped = (value) =>
  Buffer.from(typeof value === 'string' ? value : 'null')
    .toString('hex')
    .replace(/../g, '%$&');

test('a spoilt field of a body is refused or handled', async () => {
  // Moving the demo's clock would change the scene for good.
  for (const { route, input, probe } of targets(
    ({ body, path }) => body && path !== '/demo/clock',
  )) {
    const cases = spoil(route.body, input.body);
    expect(cases.length, nameOf(route)).toBeGreaterThan(0);
    const invalid = cases.filter(({ valid }) => !valid);
    const refuse = ({ json, label }) =>
      probe(label, { body: Buffer.from(json), statuses: REFUSED });
    while (invalid.length > 0) await Promise.all(invalid.splice(0, AT_ONCE).map(refuse));
    for (const { json, label, valid } of cases)
      if (valid) await probe(label, { body: Buffer.from(json) });
  }
});

test('a spoilt path or query is refused or handled', async () => {
  for (const { route, input, address, probe } of targets(({ params, query }) => params || query)) {
    for (const part of ['params', 'query'].filter((name) => route[name])) {
      for (const name of Object.keys(route[part].shape)) {
        const texts = spoil(route[part].pick({ [name]: true }))
          .map(({ json }) => JSON.parse(json)[name])
          .filter((value) => typeof value === 'string' && value.length <= 1000)
          .map(utf8Escaped);
        const marked = { ...input[part], [name]: 'SPOILT' };
        const around =
          part === 'params' ? address(marked) : address(undefined, new URLSearchParams(marked));
        const values = [...texts, ...BAD_ESCAPES, `1&${name}=2`];
        await Promise.all(
          values.map((value) =>
            probe(`${name} = ${value.slice(0, 30)}`, {
              path: around.replace('SPOILT', value),
              statuses: [200, 204, 400, 401, 404, 409, 414, 429],
            }),
          ),
        );
        await undo();
      }
    }
  }
});

test('a body that is broken, too large or of another kind is refused', async () => {
  const large = Buffer.from(JSON.stringify({ padding: 'x'.repeat(MAX_BODY_BYTES) }));
  for (const { probe } of targets(({ body }) => body)) {
    const bodies = [
      ...NOT_OBJECTS,
      Buffer.from([0x1f, 0x8b, 0xff]),
      Buffer.from('{"__proto__":{}}'),
    ];
    await Promise.all([
      ...bodies.map((body) =>
        probe(`body ${body.subarray(0, 12)}`, { body, statuses: [400, 404] }),
      ),
      probe('XML', {
        body: Buffer.from('<a/>'),
        headers: { 'content-type': 'text/xml' },
        statuses: [415],
      }),
      // The refusal comes from the declared length, before a byte of the body is read.
      probe('a large body', {
        body: Buffer.alloc(0),
        headers: { 'content-length': large.length, connection: 'close' },
        statuses: [413],
      }),
    ]);
  }
});

test('an upload that is broken, cut short or too large is refused, and stores nothing', async () => {
  const uploads = targets(({ upload }) => upload);
  expect(uploads.length).toBeGreaterThan(0);
  for (const { input, address, probe, person } of uploads) {
    const { content } = input.file;
    const part = (name, bytes = content) => formPart(`name="file"; ${name}`, bytes);
    const form = (...parts) => Buffer.concat([...parts, Buffer.from(FORM_END)]);
    const sound = form(part('filename="a"'));
    const broken = {
      'no parts': form(),
      'an empty file': form(part('filename="a"', '')),
      'a field and no file': form(formPart('name="file"', 'text')),
      'a thousand fields': form(...Array(1000).fill(formPart('name="a"', 'text'))),
      'another kind of file': form(part('filename="a.jpg"', '<svg onload="alert(1)"/>')),
      'a file too large': form(
        part('filename="a"', Buffer.concat([content], MAX_UPLOAD_BYTES + 1)),
      ),
      'half a header': sound.subarray(0, 30),
      'half a file': sound.subarray(0, sound.length - FORM_END.length - 8),
      'no form': Buffer.from('nonsense'),
    };
    for (const [label, body] of Object.entries(broken))
      await probe(label, { body, headers: MULTIPART, statuses: REFUSED });
    await probe('no boundary', {
      body: sound,
      headers: { 'content-type': 'multipart/form-data' },
      statuses: REFUSED,
    });
    await probe('JSON', { body: {}, statuses: REFUSED });
    for (let cuts = 0; cuts < 10; cuts++) (await beginUpload(person, address(), content)).cut();
    const { gone, come } = await undo();
    expect([...gone, ...come].filter(({ name }) => name !== 'rate_limits')).toEqual([]);

    const names = ['a\0b', '../../a', 'x'.repeat(5000), `x${'🌊'.repeat(500)}`].map(
      (name) => `filename="${name}"`,
    );
    for (const name of [...names, "filename*=utf-8''a%00%ED%A0%80", "filename*=utf-16le''%00%D8"])
      await probe(name.slice(0, 30), { body: form(part(name)), headers: MULTIPART });
    await probe('two files', {
      body: form(part('filename="a"'), part('filename="b"')),
      headers: MULTIPART,
    });
    await probe('a sound file after all that', { statuses: [200] });
    await undo();
  }
});

test('a spoilt frame gets an error or is handled, and its socket lives on', async () => {
  const rules = frameRules(scene);
  for (const schema of clientFrame.options) {
    const type = schema.shape.type.value;
    const { who = [], input } = rules.find(({ route }) => route === type) ?? {};
    const socket = await openSocket(scene.cast[who[0] ?? 'owner']);
    const broken = NOT_OBJECTS.map((json) => ({
      json,
      label: String(json).slice(0, 12),
      valid: false,
    }));
    for (const { json, label, valid } of [...spoil(schema, { type, ...input }), ...broken]) {
      if (type === 'ping' && valid) continue;
      socket.socket.send(json);
      const codes = (await socket.all('error')).map(({ code }) => code);
      socket.frames.length = 0;
      if (codes.includes('server_error') || (!valid && codes.length !== 1))
        faults.push(`${type} with ${label}: ${codes}`);
    }
    socket.close();
    await undo();
  }
});
