import { accountRoutes } from '@repair/contract/accounts';
import { alertRoutes } from '@repair/contract/alerts';
import { chatRoutes } from '@repair/contract/chat';
import { ROLES } from '@repair/contract/route';
import { clientFrame } from '@repair/contract/socket';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';

import { frameRules, nameOf, routeRules } from '#testing/access/rules';
import { buildScene } from '#testing/access/scene';
import { takeSnapshot } from '#testing/access/snapshot';
import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';
import { north } from '#testing/world';

const REFUSALS = [401, 403, 404];
const FRAME_REFUSALS = ['signed_out', 'forbidden', 'not_found'];
/** Nothing that they do may touch the owner's data. */
const OUTSIDERS = ['neighbour', 'left', 'applicant', 'otherManager'];

vi.setConfig({ testTimeout: 400_000 });

const world = useTestServer({ shared: true });
let scene, undo;
beforeAll(async () => {
  scene = await buildScene(world);
  undo = await takeSnapshot(world);
});
afterEach(() => undo());

const leaksTo = (name, text, shows = []) =>
  Object.entries(scene.secrets)
    .filter(
      ([words, readers]) =>
        text.includes(words) && !readers.includes(name) && !shows.includes(words),
    )
    .map(([words]) => `was shown "${words}"`);

const tablesOf = (rows) =>
  [...new Set(rows.map(({ name }) => name))].filter((name) => name !== 'rate_limits');

function* damage(name, refused, { gone, come }) {
  const changed = tablesOf([...gone, ...come]);
  if (refused && changed.length > 0) yield `was refused, yet changed ${changed}`;
  const owners = tablesOf(gone.filter(({ row }) => row.includes(scene.cast.owner.id)));
  if (OUTSIDERS.includes(name) && owners.length > 0) yield `changed the owner's ${owners}`;
}

function isRight(rule, name, status) {
  if (!rule.who.includes(name)) return REFUSALS.includes(status) || status === rule.alsoRefusedWith;
  if (rule.own && name !== rule.who[0]) return status < 400 || status === 404 || status === 409;
  return rule.status ? status === rule.status : status < 400;
}

test('every route and frame declares its access, and has a rule in testing/access/rules.ts', () => {
  const { routes } = world.server;
  const declares = ({ access }) =>
    ['public', 'signed_in'].includes(access) ||
    (access?.length > 0 && access.every((role) => ROLES.includes(role)));
  expect(routes.filter((route) => !declares(route)).map(nameOf)).toEqual([]);

  // The demo's own routes are open by design, and `serve` has none of them.
  const guarded = routes.filter(
    ({ path, access }) => !(path.startsWith('/demo/') && access === 'public'),
  );
  const frames = clientFrame.options.map(({ shape }) => shape.type.value);
  const ruled = new Set([...routeRules(scene), ...frameRules(scene)].map(({ route }) => route));
  expect([...ruled].sort()).toEqual([...guarded.map(nameOf), ...frames].sort());
});

test('each route admits exactly those whom its rule names, and shows no secret to others', async () => {
  const faults = [];
  for (const rule of routeRules(scene)) {
    const route = world.server.routes.find((served) => nameOf(served) === rule.route);
    const callAs = async (name) => {
      const { status, text } = await scene.cast[name].attempt(route, rule.input);
      const wrong = isRight(rule, name, status) ? [] : [`got ${status} ${text.slice(0, 80)}`];
      return [...wrong, ...leaksTo(name, text, rule.shows)].map(
        (fault) => `${rule.route}: ${name} ${fault}`,
      );
    };
    const report = (name, found) =>
      faults.push(...[...found].map((fault) => `${rule.route}: ${name} ${fault}`));

    const barred = Object.keys(scene.cast).filter((name) => !rule.who.includes(name));
    faults.push(...(await Promise.all(barred.map(callAs))).flat());
    if (barred.length > 0) report('someone', damage('someone', true, await undo()));
    for (const name of rule.who) {
      faults.push(...(await callAs(name)));
      if (route.method !== 'GET') report(name, damage(name, false, await undo()));
    }
    // A scan of a QR code is recorded after the page has gone.
    if (route.output === 'html') await world.server.catchUp();
    if (route.method === 'GET') await undo();
  }
  expect(faults).toEqual([]);
});

test('each frame admits exactly those whom its rule names', async () => {
  const faults = [];
  for (const rule of frameRules(scene)) {
    for (const [name, person] of Object.entries(scene.cast)) {
      const socket = await openSocket({ url: world.url });
      if (person.token) socket.send({ type: 'auth', token: person.token });
      socket.send({ type: rule.route, ...rule.input });
      await Promise.race([socket.all('error'), socket.closed]);
      socket.close();
      const code = socket.frames.find(({ type }) => type === 'error')?.code;
      const allowed = rule.who.includes(name);
      const right = allowed
        ? !code
        : code && [...FRAME_REFUSALS, rule.alsoRefusedWith].includes(code);
      const found = [...(right ? [] : [`got ${code}`]), ...damage(name, !allowed, await undo())];
      faults.push(...found.map((fault) => `${rule.route}: ${name} ${fault}`));
    }
  }
  expect(faults).toEqual([]);
});

test('what happens on a job, in support chat or in an alert reaches no other socket', async () => {
  const { stranger, signedOut, ...signedIn } = scene.cast;
  const { owner, technician } = signedIn;
  const sockets = { stranger: await openSocket(stranger) };
  for (const [name, person] of Object.entries(signedIn)) sockets[name] = await openSocket(person);

  await technician.setStatus(scene.job.id, 'en_route');
  await technician.moveTo(north(1));
  await owner.call(chatRoutes.send, { params: scene.job, body: { body: 'mind the wet stairs' } });
  await owner.call(chatRoutes.send, {
    params: scene.supportThread,
    body: { body: 'my landlord is angry' },
  });
  await owner.call(alertRoutes.send, { body: { status: 'safe', note: 'trapped in the attic' } });
  await world.server.outbox.flush();

  const heard = {};
  for (const [name, socket] of Object.entries(sockets)) {
    await Promise.race([socket.all('pong'), socket.closed]);
    heard[name] = JSON.stringify(socket.frames);
    expect(leaksTo(name, heard[name]), name).toEqual([]);
  }
  const whoHeard = (words) => Object.keys(heard).filter((name) => heard[name].includes(words));
  expect(whoHeard(scene.job.id)).toEqual(['owner', 'technician']);
  expect(whoHeard('tech.location')).toEqual(['owner']);
  expect(whoHeard('my landlord is angry')).toEqual(['owner', 'support']);
  expect(whoHeard('trapped in the attic')).toEqual(['relative']);
});

test('an open socket loses a role as soon as its account does', async () => {
  const { left } = scene.cast;
  const socket = await openSocket(left);
  await left.call(accountRoutes.updateMe, { body: { role: 'requester' } });
  socket.send({ type: 'tech.location', ...north(1) });
  expect(await socket.next('error')).toMatchObject({ code: 'forbidden' });
});
