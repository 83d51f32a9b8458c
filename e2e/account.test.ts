import { accountRoutes } from '@repair/contract/accounts';
import { householdRoutes } from '@repair/contract/household';
import { requestRoutes } from '@repair/contract/requests';
import { HOME } from '@repair/server/testing/world';

import {
  button,
  expect,
  expectAccessible,
  field,
  screenTitle,
  setReachable,
  sheet,
  snap,
  test,
  visibleText,
} from './support';

async function chooseAtProvider(page, choice) {
  await button(page, 'Continue with Demo ID').click();
  await page.getByRole('link', { name: choice }).click();
}

test('a provider sign-in is linked by a texted code, and then needs none', async ({
  world,
  open,
}) => {
  const person = await world.person();
  const page = await open(null, '/settings');

  await test.step('saying no at the provider changes nothing', async () => {
    await page.getByRole('checkbox', { name: 'Keep me signed in' }).click();
    await chooseAtProvider(page, 'Cancel');
    await expect(page).toHaveURL(/next=%2Fsettings/);
    await expect(page.getByRole('checkbox', { name: 'Keep me signed in' })).toBeChecked();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await snap(page, 'provider-button');
  });

  await test.step('the first time, the number is confirmed', async () => {
    await button(page, 'Continue with Demo ID').click();
    await expect(screenTitle(page)).toHaveText('Demo ID');
    await snap(page, 'provider-stand-in');
    await page.getByRole('link', { name: 'alex@example.com' }).click();
    await expect(screenTitle(page)).toHaveText('Confirm your number');
    await expectAccessible(page, 'provider-link');
    await field(page, 'Mobile number').fill(person.phone);
    await button(page, 'Text me a code').click();
    await expect(screenTitle(page)).toHaveText('Enter the code');
    const [text] = await world.sent(person.phone);
    await field(page, 'Code').fill(/\d{6}/.exec(text.text)[0]);
    await button(page, 'Sign in').click();
    await expect(page).toHaveURL(/\/app\/settings$/);
  });

  await test.step('in another browser, the provider is enough', async () => {
    const elsewhere = await open(null, '/settings');
    await chooseAtProvider(elsewhere, 'alex@example.com');
    await expect(screenTitle(elsewhere)).toHaveText('Settings');
    await expect(button(elsewhere, 'Ada Rivera, change name')).toBeVisible();
    expect(await world.sent(person.phone)).toHaveLength(1);
  });
});

test('Delete my data asks first, then closes the account', async ({ world, open }) => {
  const { id, requester, technician } = await world.job();
  const { qrUrl } = await requester.call(householdRoutes.save, {
    body: { address: '12 Elm Street', ...HOME },
  });
  const page = await open(requester, '/settings');
  const question = sheet(page, 'Delete your account and data?');

  await button(page, 'Delete my data').click();
  await expectAccessible(page, 'delete-my-data');
  await button(question, 'Keep my account').click();
  await expect(question).toBeHidden();
  await snap(page, 'settings-end');

  await button(page, 'Delete my data').click();
  await setReachable(page, false);
  await button(question, 'Delete my data').click();
  await expect(question.getByRole('alert')).toBeVisible();
  expect(await requester.outcome(accountRoutes.me)).toBe('200');

  await setReachable(page, true);
  await button(question, 'Delete my data').click();
  await expect(visibleText(page, 'Your account is closed').first()).toBeVisible();
  await expect(page).toHaveURL(/\/app\/sign-in$/);
  await expect(visibleText(page, 'You were signed out')).toBeHidden();
  await snap(page, 'account-closed');

  const stored = await page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));
  expect(stored).not.toMatch(new RegExp(`${requester.id}|Elm Street`));
  expect(await requester.outcome(accountRoutes.me)).toBe('401 signed_out');
  expect((await world.stranger.fetch(qrUrl)).text).toContain('Code no longer valid');
  expect((await technician.call(requestRoutes.get, { params: { id } })).status).toBe('cancelled');
});
