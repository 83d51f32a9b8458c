import { requestRoutes } from '@repair/contract/requests';
import { north } from '@repair/server/testing/world';

import {
  button,
  expect,
  expectAccessible,
  field,
  screenTitle,
  setReachable,
  sheet,
  snap,
  tab,
  test,
  visibleText,
} from './support';

const ADDRESS = '12 Elm Street, Cambridge MA 02139';

const offerCard = (page) => page.getByTestId('offer-card');
const readRequest = (requester, id) => requester.call(requestRoutes.get, { params: { id } });

/** An approved water technician, `km` from the home, with Work open and ready. */
async function onDuty({ world, open }, km, details = {}) {
  const technician = await world.technician({ at: north(km), ...details });
  const page = await open(technician, '/work', { at: north(km) });
  await expect(visibleText(page, 'Ready for offers')).toBeVisible();
  return { ...technician, page };
}

test('check 4, matching: the technician 3 km away is offered the job before the one 8 km away', async ({
  world,
  open,
}) => {
  const far = await onDuty({ world, open }, 8);
  const near = await onDuty({ world, open }, 3, { callOutFeeMinor: 9500, hourlyRateMinor: 12000 });
  const { page } = near;
  await expectAccessible(page, 'work-duty');
  const ada = await world.person();
  const { id } = await world.submit(ada, {
    address: ADDRESS,
    accessDetails: 'Flat 2, side door',
    description: 'Water through the kitchen ceiling. Call 617-555-0142.',
  });

  await test.step('the offer shows the distance, and not the address', async () => {
    await expect(offerCard(page)).toContainText('Water damage');
    await expect(offerCard(page)).toContainText('1.9 mi away');
    await expect(page.locator('body')).not.toContainText('Elm Street');
    expect((await far.work()).offer).toBeNull();
    await expect(offerCard(far.page)).toBeHidden();
    await snap(page, 'work-offer');
    await button(page, 'Accept').click();
  });

  await test.step('the job has the address and the door code, and no phone number', async () => {
    await expect(visibleText(page, ADDRESS)).toBeVisible();
    await expect(visibleText(page, 'Flat 2, side door')).toBeVisible();
    await expect(page.getByTestId('door-code')).toHaveText((await readRequest(ada, id)).doorCode);
    await expect(visibleText(page, 'kitchen ceiling')).not.toContainText('0142');
    await expectAccessible(page, 'work-job');
  });

  await test.step('taps with no signal outlast a reload, then arrive in order', async () => {
    await setReachable(page, false);
    await button(page, 'On my way').click();
    await button(page, 'Arrived').click();
    await button(sheet(page, 'Have you arrived?'), 'Yes').click();
    await page.reload();
    await expect(page.getByTestId('unsent-steps')).toContainText('On my way, Arrived');
    await expectAccessible(page, 'work-job-offline');
    expect((await readRequest(ada, id)).status).toBe('accepted');
    await setReachable(page, true);
    await expect(page.getByTestId('unsent-steps')).toBeHidden();
  });

  await test.step('finish', async () => {
    await button(page, 'Completed').click();
    await button(sheet(page, 'Is the work finished?'), 'Yes').click();
    await expect(visibleText(page, 'The customer has been told')).toBeVisible();
    await snap(page, 'work-completed');
    const statuses = (await readRequest(ada, id)).events.map(({ status }) => status);
    expect(statuses.slice(-4)).toEqual(['accepted', 'en_route', 'on_site', 'completed']);
  });
});

test('check 5, offer timeout: ignored for 60 s, the offer moves to the second technician', async ({
  world,
  open,
}) => {
  const first = await onDuty({ world, open }, 3);
  const second = await onDuty({ world, open }, 8);
  await tab(second.page, 'Home').click();
  const ada = await world.person();
  const { id } = await world.submit(ada);
  await expect(offerCard(first.page)).toBeVisible();
  expect((await second.work()).offer).toBeNull();

  await world.advance(60);
  await expect(offerCard(first.page)).toBeHidden();
  const { page } = second;

  await test.step('it finds them on another tab', async () => {
    await expect(button(page, 'New job offer, Water damage')).toBeVisible();
    await snap(page, 'work-offer-elsewhere');
    await button(page, 'New job offer, Water damage').click();
    await expect(offerCard(page)).toContainText('5 mi away');
    await expectAccessible(page);
    await button(page, 'Accept').click();
    await expect(button(page, 'On my way')).toBeVisible();
  });

  await test.step('a cancellation shows at once, and stays until dismissed', async () => {
    await ada.call(requestRoutes.cancel, { params: { id } });
    await expect(page.getByTestId('ended-job')).toContainText('Job cancelled');
    await page.reload();
    await expect(page.getByTestId('ended-job')).toContainText('Job cancelled');
    await expectAccessible(page, 'work-cancelled');
    await button(page.getByTestId('ended-job'), 'Dismiss').click();
    await expect(page.getByTestId('ended-job')).toBeHidden();
  });
});

test('check 6, unmatched: with nobody eligible, the request is unmatched and support has an item', async ({
  world,
  open,
}) => {
  const page = await open(await world.support(), '/console');
  await expect(visibleText(page, 'No stuck requests')).toBeVisible();
  await snap(page, 'console-empty');
  const ada = await world.person();
  const { id } = await world.submit(ada);

  expect((await readRequest(ada, id)).status).toBe('unmatched');
  expect(await world.queue()).toMatchObject([{ kind: 'unmatched', requestId: id }]);
  await expect(tab(page, 'Requests, 1')).toBeVisible();
  await expectAccessible(page, 'console-requests');

  const hers = await open(ada, `/requests/${id}`);
  await expect(visibleText(hers, 'Support is finding a technician').first()).toBeVisible();

  await test.step('support cancels it, and the queue empties', async () => {
    await button(page, /^Water damage.*Ada Rivera/).click();
    await button(page, 'Cancel request').click();
    const question = sheet(page, 'Cancel this request?');
    await field(question, 'Reason').fill('She found a plumber next door.');
    await button(question, 'Cancel request').click();
    await expect(visibleText(page, 'Nothing to do here')).toBeVisible();
    expect((await readRequest(ada, id)).status).toBe('cancelled');
    await page.goBack();
    await expect(visibleText(page, 'No stuck requests')).toBeVisible();
  });

  await test.step('the console is for support alone', async () => {
    await hers.goto('/app/console');
    await expect(visibleText(hers, 'For support agents only')).toBeVisible();
  });
});

test('support offers a stuck job beyond a radius, but never outside a category', async ({
  world,
  open,
}) => {
  const distant = await onDuty({ world, open }, 8, { radiusKm: 5 });
  await world.technician({
    businessName: 'Bright Electric',
    displayName: 'Nia Brooks',
    categories: ['electrical'],
  });
  const { id } = await world.submit(await world.person(), { address: ADDRESS });
  const desk = await open(await world.support(), '/console', {
    viewport: { width: 1280, height: 800 },
  });

  await button(desk, /^Water damage/).click();
  await expect(screenTitle(desk)).toHaveText('Request');
  const [plumber, electrician] = [0, 1].map((n) => desk.getByTestId('nearby-technician').nth(n));
  await expect(electrician).toContainText('Not their category');
  await expect(electrician.getByRole('button')).toHaveCount(0);
  await expect(plumber).toContainText('Outside their radius');
  await expectAccessible(desk, 'console-request-desk');
  await desk.setViewportSize({ width: 390, height: 844 });
  await snap(desk, 'console-request');

  await button(plumber, 'Offer to Harbor Plumbing').click();
  await expect(visibleText(desk, 'An offer is out')).toBeVisible();
  await button(distant.page, 'Accept').click();
  await expect(visibleText(desk, 'Nothing to do here')).toBeVisible();
  expect(await world.queue()).toEqual([]);

  await test.step('the technician withdraws, and it is back with support', async () => {
    await button(distant.page, 'Withdraw from this job').click();
    const question = sheet(distant.page, 'Withdraw from this job?');
    await button(question, 'Vehicle trouble').click();
    await expectAccessible(distant.page, 'work-withdraw');
    await button(question, 'Withdraw').click();
    await expect(visibleText(distant.page, 'Ready for offers')).toBeVisible();
    await expect(distant.page.getByTestId('ended-job')).toBeHidden();
    await expect(plumber).toContainText('Already asked');
    expect(await world.queue()).toMatchObject([{ kind: 'unmatched', requestId: id }]);
  });
});
