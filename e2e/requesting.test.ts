import { accountRoutes } from '@repair/contract/accounts';
import { householdRoutes } from '@repair/contract/household';
import { requestRoutes } from '@repair/contract/requests';
import { HOME, north } from '@repair/server/testing/world';

import {
  button,
  expect,
  expectAccessible,
  field,
  screenTitle,
  setReachable,
  sheet,
  test,
  visibleText,
} from './support';
import {
  beginRequest,
  continueToReview,
  headline,
  sendRequest,
  trackedRequestId,
} from './support/requesting';

const requestsOf = async (person) => (await person.call(requestRoutes.list, { query: {} })).items;

test('five taps and no typing send a technician; a second request warns first', async ({
  world,
  open,
}) => {
  const ada = await world.person();
  const tom = await world.technician();
  const page = await open(ada);
  await button(page, 'Need Help Now').waitFor();
  await expectAccessible(page, 'home');
  await page.evaluate(() => {
    window.inputs = [];
    for (const type of ['pointerdown', 'keydown']) {
      addEventListener(type, () => window.inputs.push(type), true);
    }
  });

  await button(page, 'Need Help Now').click();
  await expect(screenTitle(page)).toHaveText('What happened?');
  await expectAccessible(page, 'request-category');
  await button(page, 'Burst pipe').click();
  await expect(visibleText(page, 'Shut the main water valve')).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Where I am now' })).toBeChecked();
  await expectAccessible(page, 'request-details');
  await button(page, 'Continue').click();
  await expect(screenTitle(page)).toHaveText('Add photos?');
  await expectAccessible(page, 'request-photos');
  await button(page, 'Skip photos').click();
  await expect(screenTitle(page)).toHaveText('Ready to send?');
  await expectAccessible(page, 'request-review');
  const id = await sendRequest(page);

  await expect(headline(page)).toHaveText('Asking technician 1 of up to 5');
  expect(await page.evaluate(() => window.inputs)).toEqual(Array(5).fill('pointerdown'));
  expect(await requestsOf(ada)).toMatchObject([{ id, category: 'burst_pipe', ...HOME }]);
  await expect(visibleText(page, 'Shut the main water valve')).toBeVisible();
  await expectAccessible(page, 'tracking-asking');

  await tom.decline();
  await expect(headline(page)).toHaveText('Support is finding a technician');
  await world.advance(10 * 60);
  await expect(visibleText(page, 'Try elsewhere as well')).toBeVisible();
  await expectAccessible(page, 'tracking-unmatched');

  await page.goBack();
  await expect(button(page, 'Support is finding a technician')).toBeVisible();
  await beginRequest(page);
  await continueToReview(page);
  await button(page, 'Send request').click();
  await button(sheet(page, 'You already asked for this'), 'Track the first request').click();
  expect(await trackedRequestId(page)).toBe(id);

  await button(page, 'Cancel request').click();
  await button(sheet(page, 'Cancel this request?'), 'Cancel the request').click();
  await expect(headline(page)).toHaveText('Request cancelled');
  expect(await requestsOf(ada)).toMatchObject([{ id, status: 'cancelled' }]);
});

test('check 8: "On my way" sends a push, and the map shows the technician', async ({
  world,
  open,
}) => {
  const start = { ...north(1.4), lng: HOME.lng + 0.035 };
  const tom = await world.technician({ at: start, callOutFeeMinor: 8900, hourlyRateMinor: 12000 });
  const { id, request, requester } = await world.job({ technician: tom, address: '12 Maple St' });
  const page = await open(requester, `/requests/${id}`);
  const van = await open(tom, '/work', { at: start });
  await expect(headline(page)).toHaveText('Tom Becker took your job');
  const pushes = async () => (await world.sent(requester.id)).map(({ text }) => text).join('\n');
  expect(await pushes()).not.toMatch(/on the way/i);

  await button(van, 'On my way').click();

  await expect(headline(page)).toHaveText('Tom Becker is on the way');
  await expect.poll(pushes).toMatch(/on the way/i);
  await expect(page.getByRole('img', { name: 'the technician is 2 mi away' })).toBeVisible();
  await expect(page.getByTestId('technician-pin')).toBeInViewport();
  await expect(page.getByTestId('door-code')).toHaveText(request.doorCode);
  await expect(van.getByTestId('door-code')).toHaveText(request.doorCode);
  await expect(page.getByTestId('technician-card')).toContainText(/PL-20417.*\$89\.00.*\$120\.00/);
  await van.close();
  await expectAccessible(page, 'tracking-en-route');

  await tom.moveTo({ ...north(0.7), lng: HOME.lng + 0.0175 });
  await expect(page.getByRole('img', { name: 'the technician is 1 mi away' })).toBeVisible();

  // The saved copy opens with no signal, and its position does not pass for a live one.
  await setReachable(page, false);
  await page.clock.setFixedTime(Date.now() + 5 * 60 * 1000);
  await page.reload();
  await expect(page.getByTestId('technician-pin-stale')).toBeVisible();
  await expect(page.getByTestId('eta')).toContainText(/Last estimate.*Seen \d+ min ago/);
  await expectAccessible(page, 'tracking-stale');
});

test('check 12: offline, Need Help Now shows a banner and the emergency button dials', async ({
  world,
  open,
}) => {
  const ada = await world.person();
  const page = await open(ada);
  await button(page, 'Need Help Now').waitFor();
  await page.waitForLoadState('networkidle');
  const browser = await page.context().newCDPSession(page);
  const opened = [];
  await browser.send('Page.enable');
  browser.on('Page.frameRequestedNavigation', ({ url }) => opened.push(url));
  await page.context().setOffline(true);
  await setReachable(page, false);

  await beginRequest(page, 'Fire');
  const banner = page.getByTestId('offline-banner').filter({ visible: true });
  await expect(banner).toContainText('You are offline');
  await expect(page.getByRole('heading', { name: 'Get out and call 911' })).toBeInViewport();
  await expectAccessible(page, 'request-fire-offline');
  await continueToReview(page);
  await expect(button(page, 'Send request')).toBeDisabled();

  await button(banner, 'Call 911').click();
  await expect.poll(() => opened).toEqual(['tel:911']);
  expect(await requestsOf(ada)).toEqual([]);
});

test('a draft survives Back, a reload, no signal and a 401, and is sent only when asked', async ({
  world,
  open,
}) => {
  const ada = await world.person();
  const home = { address: '12 Maple St, Cambridge', ...north(0.5) };
  await ada.call(householdRoutes.save, {
    body: { ...home, shutoffs: 'Water: blue lever under the sink', accessNote: 'Key box 4412' },
  });
  const tom = await world.technician();
  const page = await open(ada);

  await beginRequest(page);
  await expect(visibleText(page, 'blue lever under the sink')).toBeVisible();
  await expect(visibleText(page, 'Which place needs help?')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(visibleText(page, 'Choose where the technician should go.')).toBeInViewport();
  await page.getByRole('radio', { name: 'My home' }).click();
  await page.getByRole('checkbox', { name: 'Share my access note' }).click();
  await field(page, 'What do you see?').fill('Water through the ceiling');
  await expectAccessible(page, 'request-which-place');
  await continueToReview(page);
  await expect(screenTitle(page)).toHaveText('Ready to send?');
  await page.goBack();
  await expect(screenTitle(page)).toHaveText('Add photos?');

  await setReachable(page, false);
  await page.reload();
  await page.getByText('Ready to send?').waitFor({ state: 'attached' });
  await button(page, 'Back').click();
  await expect(field(page, 'What do you see?')).toHaveValue('Water through the ceiling');
  await expect(visibleText(page, 'blue lever under the sink')).toBeVisible();
  await page.goto('/app/');
  await expect(visibleText(page, 'Not sent: Burst pipe')).toBeVisible();

  await ada.call(accountRoutes.signOut);
  await setReachable(page, true);
  await field(page, 'Mobile number').fill(ada.phone);
  await button(page, 'Text me a code').click();
  await expect.poll(() => world.sent(ada.phone)).toHaveLength(1);
  await field(page, 'Code').fill(/\d{6}/.exec((await world.sent(ada.phone))[0].text)[0]);
  await field(page, 'Code').press('Enter');

  await expect(visibleText(page, 'Do you still need a technician?')).toBeVisible();
  await expectAccessible(page, 'home-draft');
  expect((await tom.work()).offer).toBeNull();
  await button(page, 'Review and send').click();
  await sendRequest(page);
  expect(await tom.accept()).toMatchObject({
    ...home,
    description: 'Water through the ceiling',
    home: { accessNote: 'Key box 4412' },
  });
  await button(page, 'Back').click();
  await expect(button(page, 'Tom Becker took your job')).toBeVisible();
  await expect(page.getByTestId('draft-card')).toHaveCount(0);
  await expectAccessible(page, 'home-request');
});
