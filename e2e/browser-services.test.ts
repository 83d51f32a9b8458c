import { requestRoutes } from '@repair/contract/requests';
import { technicianRoutes } from '@repair/contract/technicians';
import { north } from '@repair/server/testing/world';

import { button, expect, field, screenTitle, setReachable, sheet, test } from './support';

const stored = (page, storage) => page.evaluate((name) => JSON.stringify(window[name]), storage);

async function signInByText(page, world, { phone, keep }) {
  const earlier = (await world.sent(phone)).length;
  await field(page, 'Mobile number').fill(phone);
  await page.getByRole('checkbox', { name: 'Keep me signed in' }).setChecked(keep);
  await button(page, 'Text me a code').click();
  await expect.poll(() => world.sent(phone)).toHaveLength(earlier + 1);
  await field(page, 'Code').fill(/\d{6}/.exec((await world.sent(phone)).at(-1).text)[0]);
  await button(page, 'Sign in').click();
  await expect(screenTitle(page)).toHaveText('Settings');
}

test('a sign-in lasts for the tab unless kept, and signing out offline erases it', async ({
  world,
  open,
}) => {
  const [ada, ben] = [await world.person(), await world.person({ displayName: 'Ben Ito' })];
  const first = await open(null, '/settings');
  const newTab = async () => {
    const page = await first.context().newPage();
    await page.goto('/app/settings');
    return page;
  };

  await signInByText(first, world, { phone: ada.phone, keep: false });
  expect(await stored(first, 'localStorage')).not.toContain(ada.id);
  await signInByText(await newTab(), world, { phone: ben.phone, keep: true });
  const third = await newTab();
  await expect(button(third, 'Ben Ito, change name')).toBeVisible();
  await first.reload();
  await expect(button(first, 'Ada Rivera, change name')).toBeVisible();

  const { token } = JSON.parse(await third.evaluate(() => localStorage.getItem('session')));
  await setReachable(third, false);
  await button(third, /^Sign out$/).click();
  await button(sheet(third, 'Sign out?'), 'Sign out').click();
  await expect(field(third, 'Mobile number')).toBeVisible();
  expect(await stored(third, 'localStorage')).not.toContain(ben.id);
  await setReachable(third, true);
  await expect.poll(async () => (await ben.fetch('/me', { token })).status).toBe(401);
});

test("a technician's open page shares its position, and a notice opens its screen", async ({
  world,
  open,
}) => {
  const technician = await world.technician({ at: null });
  const requester = await world.person();
  const working = await open(technician, '/settings', { at: north(3) });
  const waiting = await open(requester, '/settings');
  await expect(screenTitle(waiting)).toHaveText('Settings');
  const fixAge = async () => (await technician.call(technicianRoutes.get)).fixAgeSeconds;
  await expect.poll(fixAge).not.toBeNull();

  const { id } = await world.job({ technician, requester });
  const { lat, lng } = north(1);
  await working.context().setGeolocation({ latitude: lat, longitude: lng });
  const seen = async () => (await requester.call(requestRoutes.get, { params: { id } })).technician;
  await expect.poll(async () => (await seen()).position).toEqual({ lat, lng });

  await technician.setStatus(id, 'en_route');
  await waiting
    .getByText(/on the way/i)
    .first()
    .click();
  await expect(waiting).toHaveURL(`/app/requests/${id}`);
});
