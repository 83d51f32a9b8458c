import { communityRoutes } from '@repair/contract/community';
import { personWithApp } from '@repair/server/testing/alerts';
import { ADDRESS, manager } from '@repair/server/testing/community';

import {
  button,
  expect,
  expectAccessible,
  field,
  screenTitle,
  sheet,
  snap,
  tab,
  test,
  visibleText,
} from './support';

const choose = (page, name) => page.getByRole('radio', { name }).click();
const back = (page) => button(page, /^Back$/).click();

test('check 11, unit limit: on the small plan with 25 units, a 26th is refused', async ({
  world,
  open,
}) => {
  const mona = await manager(world);
  await mona.addUnits(25);
  const page = await open(mona);
  await expect(visibleText(page, '25 of 25 units')).toBeVisible();
  async function addUnit() {
    await button(page, 'Add a unit').click();
    await field(page, 'Unit name').fill('Flat 26');
    await button(page, 'Save').click();
  }
  await addUnit();
  await expect(sheet(page, 'Add a unit')).toContainText('Your plan covers 25 units, and all are');
  await snap(page, 'unit-limit');
  expect((await mona.call(communityRoutes.listUnits)).items).toHaveLength(25);

  await button(page, 'Close').click();
  await button(page, 'Community Manager plan').click();
  await choose(page, 'Past due');
  await expect(page.getByTestId('plan-status')).toHaveText('Past due');
  await button(page, 'Restore purchase').click();
  await expect(visibleText(page, 'still not active')).toBeVisible();
  await expectAccessible(page, 'plan-past-due');
  await back(page);
  await expect(button(page, 'Add a unit')).toBeDisabled();
  await expect(button(page, /^Safety check/)).toBeDisabled();
  await snap(page, 'dashboard-read-only');

  await button(page, 'Manage plan').click();
  await choose(page, 'Large plan');
  await button(page, 'Subscribe to the large plan').click();
  await addUnit();
  await expect(visibleText(page, '26 of 250 units')).toBeVisible();
});

test('a manager subscribes, invites a household, runs a safety check and sends a technician', async ({
  world,
  open,
}) => {
  const technician = await world.technician();
  const page = await open(await world.person({ displayName: 'Mona Greer' }), '/settings');
  const home = await open(await personWithApp(world), '/network');
  await button(page, /^Community Manager plan/).click();
  await expect(button(page, 'Subscribe to the small plan')).toBeVisible();
  await snap(page, 'plan');
  await button(page, 'Subscribe to the small plan').click();
  await expect(visibleText(page, 'No units yet')).toBeVisible();
  await snap(page, 'dashboard-empty');
  await button(page, 'Add a unit').click();
  await field(page, 'Unit name').fill('Flat 2B');
  await field(page, 'Address').fill('Nowhere');
  await button(page, 'Save').click();
  await button(page, /^Flat 2B.*Address not found/s).click();
  await button(page, 'Edit unit').click();
  await field(page, 'Address').fill(ADDRESS);
  await button(page, 'Save').click();
  await button(page, 'Invite a household').click();
  const code = await page.getByTestId('invite-code').textContent();
  await snap(page, 'unit-invite');

  await button(home, /^Join your building/).click();
  await field(home, 'Invite code').fill(code.toLowerCase());
  await button(home, 'Continue').click();
  await expect(sheet(home, 'Join Flat 2B?')).toContainText('Managed by Mona Greer');
  await snap(home, 'join');
  await button(home, 'Accept invite').click();
  await expect(button(home, 'Leave unit')).toBeVisible();
  await snap(home, 'building');
  await tab(home, 'Home').click();
  await expect(visibleText(page, 'Ben Okafor')).toBeVisible();

  await back(page);
  await button(page, /^Safety check/).click();
  await button(page, 'Ask every unit').click();
  await expect(page.getByTestId('count-no_reply')).toContainText('1');
  await expect(home.getByTestId('safety-check')).toContainText('Is everyone at Flat 2B safe?');
  await expectAccessible(home, 'check-asked');
  await button(home, 'Answer Help Needed').click();
  await snap(home, 'check-answer');
  await button(home, 'Send Help Needed').click();
  await expect(page.getByTestId('count-help_needed')).toContainText('1');
  await expect(visibleText(home, 'You answered that you need help')).toBeVisible();
  await snap(home, 'check-answered');
  await expectAccessible(page, 'dashboard');

  await button(page, /^Flat 2B.*Ben Okafor/s).click();
  await button(page, 'Raise a request').click();
  await choose(page, 'Burst pipe');
  await snap(page, 'unit-request');
  await button(page, 'Send a technician').click();
  await expect(page).toHaveURL(/requests/);
  await technician.accept();
  expect((await technician.work()).job).toMatchObject({ accessDetails: 'Flat 2B' });
  await back(page);
  await expect(button(page, /^Burst pipe.*Raised by you/s)).toBeVisible();
  await expectAccessible(page, 'unit');
  await back(page);
  await button(page, 'End check').click();
  await button(sheet(page, 'End this safety check?'), 'End check').click();

  // With no contacts and no check, the call for help can still be taken back.
  await expect(home.getByTestId('safety-check')).toBeHidden();
  await button(home, /^We Are Safe/).click();
  await button(home, 'Tell my building manager').click();
  await button(home, 'Send We Are Safe').click();
  await expect(button(page, /^Flat 2B.*Last safe/s)).toBeVisible();
  await tab(home, 'Network').click();
  await button(home, 'Leave unit').click();
  await button(sheet(home, 'Leave Flat 2B?'), 'Leave unit').click();
  await button(page, /^Flat 2B.*No household/s).click();
  await button(page, 'Remove unit').click();
  await button(sheet(page, 'Remove Flat 2B?'), 'Remove unit').click();
  await expect(screenTitle(page)).toHaveText('Community');
  await expect(visibleText(page, 'No units yet')).toBeVisible();
});

test.describe('with the sample people', () => {
  test.use({ serverOptions: { empty: false } });

  test('"Try as manager" opens a building whose residents answer', async ({ open }) => {
    const page = await open(null, '/sign-in');
    await button(page, 'Try as manager').click();
    await expect(visibleText(page, '6 of 25 units')).toBeVisible();
    await button(page, /^Safety check/).click();
    await button(page, 'Ask every unit').click();
    await expect(page.getByTestId('count-safe')).toContainText(/[12]/);
    await snap(page, 'sample-building');
  });
});
