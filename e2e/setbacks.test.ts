import { requestRoutes } from '@repair/contract/requests';
import { north } from '@repair/server/testing/world';

import { button, expect, expectAccessible, sheet, snap, test, visibleText } from './support';
import { beginRequest, continueToReview, headline, trackedRequestId } from './support/requesting';

test('a stalled technician is replaced, and the next is told at once of a cancellation', async ({
  world,
  open,
}) => {
  const { id, requester, request } = await world.job();
  const next = await world.technician({ at: north(8), displayName: 'Nia Park' });
  const page = await open(requester, `/requests/${id}`);
  await expect(page.getByTestId('door-code')).toHaveText(request.doorCode);
  await expect(button(page, 'Find someone else')).toHaveCount(0);

  await world.advance(6 * 60);
  await expect(visibleText(page, 'Tom Becker is not getting closer')).toBeInViewport();
  await expectAccessible(page, 'tracking-stalled');
  await button(page, 'Find someone else').click();
  await button(sheet(page, 'Find someone else?'), 'Find someone else').click();
  await expect(visibleText(page, 'The last technician is no longer coming')).toBeVisible();
  await expect(page.getByTestId('door-code')).toHaveCount(0);
  await snap(page, 'tracking-replacing');

  const { doorCode } = await next.accept();
  await expect(page.getByTestId('door-code')).toHaveText(doorCode);
  const van = await open(next, '/work', { at: north(8) });
  await button(van, 'On my way').click();
  await expect(headline(page)).toHaveText('Nia Park is on the way');

  await button(page, 'Cancel request').click();
  await expect(sheet(page, 'Cancel this request?')).toContainText(
    'Nia Park will be told not to come',
  );
  await button(page, 'Cancel the request').click();
  await expect(headline(page)).toHaveText('Request cancelled');
  await expect(page.getByTestId('technician-pin')).toHaveCount(0);
  await expect(visibleText(van, 'Ready for offers')).toBeVisible();
  await expect(visibleText(van, /cancelled/).first()).toBeVisible();
  await snap(page, 'tracking-cancelled');
  await snap(van, 'job-cancelled');
});

test('a send with no answer is "Not confirmed" until it is found, and a second needs a yes', async ({
  world,
  open,
}) => {
  const ada = await world.person();
  const requests = async () => (await ada.call(requestRoutes.list)).items;
  const page = await open(ada);
  await beginRequest(page);
  await continueToReview(page);

  // The request arrives, and its answer is lost. The look-up is slow too.
  let answerLookUp;
  const lookUpMayEnd = new Promise((resolve) => (answerLookUp = resolve));
  await page.route(`${world.url}/requests/*`, (route) => lookUpMayEnd.then(() => route.continue()));
  await page.route(
    `${world.url}/requests`,
    (route) => route.fetch().then(() => route.abort('connectionreset')),
    { times: 1 },
  );
  await button(page, 'Send request').click();
  await expect(visibleText(page, 'Not confirmed', { exact: true })).toBeInViewport();
  await snap(page, 'request-not-confirmed');
  answerLookUp();
  const id = await trackedRequestId(page);
  expect(await requests()).toMatchObject([{ id }]);

  await button(page, 'Back').click();
  await beginRequest(page);
  await continueToReview(page);
  await button(page, 'Send request').click();
  const warning = sheet(page, 'You already asked for this');
  await expect(warning).toBeVisible();
  await snap(page, 'request-duplicate');
  expect(await requests()).toHaveLength(1);
  await button(warning, 'Send a second request').click();
  expect(await trackedRequestId(page)).not.toBe(id);
  await button(page, 'Back').click();
  await expect(button(page, 'Support is finding a technician')).toHaveCount(2);
});
