import { readdirSync } from 'node:fs';

import { linkSentTo } from '@repair/server/testing/alerts';
import { manager } from '@repair/server/testing/community';

import { button, setReachable, test } from '../support';
import { busyCast } from './cast';
import { loaded, shoot } from './shoot';

/** Every route of the app, such as `requests/[id]/bill`, or those that match SCREENS. */
const ROUTES = readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => file.replaceAll('\\', '/').replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, ''))
  .filter((route) => new RegExp(process.env.SCREENS ?? '').test(route))
  .sort();

const nameOf = (route) => route.replace(/\/\[id]|\+/g, '').replaceAll('/', '-') || 'home';

/** Who opens a route, and with which id. The requester opens any that is not listed. */
async function visitOf(route, cast, world) {
  const [person, subject] = {
    'alerts/[id]': [cast.requester, cast.alert],
    'alerts/received/[id]': [cast.friend, cast.alert],
    community: [cast.landlord],
    console: [cast.support],
    onboarding: [await world.person({ onboarded: undefined })],
    plan: [cast.landlord],
    'requests/[id]': [cast.requester, cast.underWay],
    'requests/[id]/amount': [cast.technician, cast.unbilled],
    'requests/[id]/bill': [cast.requester, cast.billed],
    'requests/[id]/review': [cast.requester, cast.disputed],
    'sign-in': [null],
    'support/disputes/[id]': [cast.support, cast.disputed],
    'support/requests/[id]': [cast.support, cast.stuck],
    'support/technicians/[id]': [cast.support, cast.applicant],
    'technician/details': [cast.technician],
    'technicians/[id]': [cast.requester, cast.technician],
    'threads/[id]': [cast.requester, cast.thread],
    'units/[id]': [cast.landlord, cast.unit],
    work: [cast.technician],
  }[route] ?? [cast.requester];
  if (route.includes('[id]') && !subject) throw new Error(`Say in visitOf what ${route} shows.`);
  return { person, path: `/${route.replace('[id]', subject?.id)}` };
}

test('every screen, full', async ({ world, open }) => {
  const cast = await busyCast(world);
  for (const route of ROUTES) {
    const { person, path } = await visitOf(route, cast, world);
    const page = await open(person, path);
    await loaded(page);
    await shoot(page, nameOf(route));
    await setReachable(page, false);
    await shoot(page, `${nameOf(route)}-offline`, ['large-text', 'phone']);
    await page.close();
  }
});

test('every screen, loading and failed', async ({ world, open }) => {
  const cast = await busyCast(world);
  for (const route of ROUTES) {
    const { person, path } = await visitOf(route, cast, world);
    const page = await open(person, 'about:blank');
    let refuse;
    const refused = new Promise((resolve) => (refuse = resolve));
    const [status, code] = route.includes('[id]') ? [404, 'not_found'] : [429, 'rate_limited'];
    await page.route(
      ({ pathname }) => !/^\/(app|service|health|me$)/.test(pathname),
      (call) => refused.then(() => call.fulfill({ status, json: { error: { code } } })),
    );
    await page.goto(`/app${path}`);
    await page.getByRole('heading').first().waitFor();
    await shoot(page, `${nameOf(route)}-loading`, ['phone']);
    refuse();
    await loaded(page);
    await shoot(page, `${nameOf(route)}-failed`, ['large-text', 'phone']);
    await page.close();
  }
});

test('every list, empty', async ({ world, open }) => {
  const requester = await world.person();
  const visits = [
    ...['', 'chats', 'history', 'household', 'network', 'plan'].map((route) => [requester, route]),
    [await world.person({ role: 'technician' }), 'work'],
    [await world.support(), 'console'],
    [await manager(world), 'community'],
  ];
  for (const [person, route] of visits) {
    const page = await open(person, `/${route}`);
    await loaded(page);
    await shoot(page, `${nameOf(route)}-empty`);
    await page.close();
  }
});

test('every public page', async ({ world, open }) => {
  const cast = await busyCast(world);
  const payment = await cast.billed.pay();
  const addresses = {
    responder: cast.qrUrl,
    'dead-code': `${world.url}/responder/unknown`,
    answer: await linkSentTo(world, cast.textedPhone),
    'dead-link': `${world.url}/a/unknown`,
    payment: payment.url,
    'payment-return': `${world.url}/payments/${payment.id}/return`,
    outbox: `${world.url}/demo/outbox`,
  };
  const page = await open(null, '/sign-in');
  await button(page, 'Demo ID').click();
  await page.waitForURL(/issuer/);
  await shoot(page, 'page-provider');
  for (const [name, address] of Object.entries(addresses)) {
    await page.goto(address);
    await shoot(page, `page-${name}`);
  }
});
