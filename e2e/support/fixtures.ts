import { expect, test as base } from '@playwright/test';
import { accountRoutes } from '@repair/contract/accounts';
import { startDemoServer } from '@repair/server/testing/demo-process';
import { borrowServer } from '@repair/server/testing/lending/borrow-server';
import { HOME } from '@repair/server/testing/world';

import { watchContext } from './network';

/** Once only, so that a sign-out survives a reload. */
export function plantSession(session) {
  if (!location.pathname.startsWith('/app') || sessionStorage.getItem('planted')) return;
  sessionStorage.setItem('planted', 'yes');
  sessionStorage.setItem('session', JSON.stringify(session));
}

export const test = base.extend({
  /** Runs the built command with these: `test.use({ serverOptions: { empty: false } })`. */
  serverOptions: [null, { option: true }],

  /** This test's own server, with its factories: `person`, `technician`, `job` and so on. */
  world: async ({ serverOptions }, use) => {
    const world = await (serverOptions ? startDemoServer(serverOptions) : borrowServer());
    await use(world);
    await world.stop();
  },

  /**
   * `open(person, '/chats')` gives a page in a browser of that person's own; `null` is a stranger.
   * A path is within the app, and a whole address is opened as it is. `at: null` refuses location.
   * Other options go to the browser context.
   */
  open: async ({ browser, world }, use) => {
    const contexts = [];
    const problems = [];

    await use(async (person, path = '/', { at = HOME, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: world.url,
        ...(at && {
          permissions: ['geolocation'],
          geolocation: { latitude: at.lat, longitude: at.lng, accuracy: at.accuracyM ?? 10 },
        }),
        ...options,
      });
      contexts.push(context);
      await watchContext(context, world.url, problems);
      const page = await context.newPage();
      if (person) {
        const user = await person.call(accountRoutes.me);
        await page.addInitScript(plantSession, { token: person.token, user, keep: false });
      }
      await page.goto(path.startsWith('/') ? `/app${path}` : path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});
