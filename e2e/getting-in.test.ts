import { accountRoutes } from '@repair/contract/accounts';

import {
  button,
  expect,
  expectAccessible,
  field,
  screenTitle,
  setReachable,
  sheet,
  tab,
  test,
  visibleText,
} from './support';

const PHONE = '+16175550142';
const ADDRESS = '12 Elm Street, Cambridge MA 02139';

async function newestCode(world) {
  await expect.poll(() => world.sent(PHONE)).not.toEqual([]);
  return /\d{6}/.exec((await world.sent(PHONE)).at(-1).text)[0];
}

test('a newcomer follows a link, signs in by text, refuses location and arrives', async ({
  world,
  open,
}) => {
  const page = await open(null, '/settings', { at: null });

  await test.step('sign in with the code that was texted', async () => {
    await expect(button(page, 'Call 911')).toBeVisible();
    await expect(visibleText(page, 'does not call emergency services')).toBeVisible();
    await field(page, 'Mobile number').fill('555');
    await button(page, 'Text me a code').click();
    await expect(page.getByRole('alert')).toContainText('number');
    await expectAccessible(page, 'sign-in');

    await field(page, 'Mobile number').fill('(617) 555-0142');
    await page.keyboard.press('Enter');
    const code = await newestCode(world);
    await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
    await button(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toContainText('code');
    await expectAccessible(page, 'sign-in-code');
    await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await button(page, 'Sign in').click();
  });

  await test.step('choose a role and give a name', async () => {
    await expect(page.getByRole('radio', { name: 'Homeowner or tenant' })).toBeChecked();
    await expectAccessible(page, 'onboarding-role');
    await button(page, 'Continue').click();
    await button(page, 'Continue').click();
    await expect(page.getByRole('alert')).toHaveText('Fill this in.');
    await field(page, 'Your name').fill('Maya Okafor');
    await page.getByRole('switch', { name: 'Text messages' }).press('Space');
    await button(page, 'Continue').click();
  });

  await test.step('with no location, type an address', async () => {
    await expect(visibleText(page, 'Be ready before it happens')).toBeVisible();
    await expect(button(page, 'Continue')).not.toHaveAttribute('aria-busy', 'true');
    await expectAccessible(page, 'onboarding-permissions');
    await button(page, 'Continue').click();
    await field(page, 'Home address').fill('somewhere nice');
    await button(page, 'Save address').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(field(page, 'Home address')).toHaveValue('somewhere nice');
    await expectAccessible(page, 'onboarding-address');
    await field(page, 'Home address').fill(ADDRESS);
    await button(page, 'Save address').click();
  });

  await test.step('the link opens, and the answers were saved', async () => {
    await expect(screenTitle(page)).toHaveText('Settings');
    await page.reload();
    await expect(visibleText(page, ADDRESS)).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Text messages' })).toBeChecked();
    await expectAccessible(page, 'settings');
  });

  await test.step('a session ended elsewhere returns to sign-in', async () => {
    const otherDevice = await world.person({ phone: PHONE });
    await otherDevice.call(accountRoutes.signOutOthers);
    await expect(visibleText(page, 'You were signed out')).toBeVisible();
    await expect(page).toHaveURL(/\/app\/sign-in\?next=%2Fsettings$/);
  });
});

test('settings, the menu and signing out, on a phone and at a desk', async ({ world, open }) => {
  const person = await world.person();
  const page = await open(person, '/no-such-page');
  await button(page, 'Go to Home').click();
  await tab(page, 'Settings').click();

  await test.step('a change that cannot be saved is kept, and saved later', async () => {
    await button(page, 'change name').click();
    const editor = sheet(page, 'Your name');
    await field(editor, 'Your name').fill('Ada King');
    await setReachable(page, false);
    await button(editor, 'Save').click();
    await expect(editor.getByRole('alert')).toBeVisible();
    await expect(page.getByTestId('offline-banner').filter({ visible: true })).toBeVisible();
    await expectAccessible(page, 'settings-offline');
    await setReachable(page, true);
    await button(editor, 'Save').click();
    await expect(editor).toBeHidden();
    expect((await person.call(accountRoutes.me)).displayName).toBe('Ada King');
  });

  await test.step('a home address is saved only once it is found', async () => {
    await button(page, 'Home address').click();
    const editor = sheet(page, 'Home address');
    await field(editor, 'Home address').fill('12 Nowhere Road');
    await button(editor, 'Save').click();
    await expect(editor).toContainText('We could not find that address');
    await field(editor, 'Home address').fill(ADDRESS);
    await button(editor, 'Save').click();
    await expect(editor).toBeHidden();
  });

  await test.step('a chosen theme outlasts a reload', async () => {
    await page.getByRole('radio', { name: 'Dark' }).click();
    await page.reload();
    await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(16, 24, 40)');
    await page.getByRole('radio', { name: 'Automatic' }).click();
    await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(246, 247, 249)');
  });

  await test.step('a technician lands on Work, and Back still works', async () => {
    await button(page, 'Role').click();
    await page.getByRole('radio', { name: 'Technician' }).click();
    await button(sheet(page, 'Role'), 'Save').click();
    await expect(page).toHaveURL(/\/app\/work$/);
    await page.goBack();
    await expect(screenTitle(page)).toHaveText('Settings');
    await page.goto('/app/');
    await expect(page).toHaveURL(/\/app\/work$/);
  });

  await test.step('the drawer becomes a sidebar', async () => {
    await page.goto('/app/settings');
    await button(page, 'Menu').click();
    await expectAccessible(page, 'menu');
    await button(sheet(page, 'Menu'), 'Settings').click();
    await expect(screenTitle(page)).toHaveText('Settings');
    await page.setViewportSize({ width: 1280, height: 800 });
    await expect(button(page.getByRole('navigation'), /^Work/)).toBeVisible();
    await expect(button(page, 'Menu')).toBeHidden();
    await expectAccessible(page, 'settings-desktop');
  });

  await test.step('signing out ends the session and forgets the place', async () => {
    await button(page, /^Sign out$/).click();
    await button(sheet(page, 'Sign out?'), 'Sign out').click();
    await expect(page).toHaveURL(/\/app\/sign-in$/);
    await expect.poll(() => person.outcome(accountRoutes.me)).toBe('401 signed_out');
  });
});
