import { accountRoutes } from '@repair/contract/accounts';
import { householdRoutes } from '@repair/contract/household';
import { PHONE_RETURN_URL } from '@repair/contract/provider-sign-in';
import { billedJob } from '@repair/server/testing/payments';
import { HOME } from '@repair/server/testing/world';

import { button, expect, expectAccessible, screenTitle, sheet, test, visibleText } from './support';
import { headline, trackedRequestId } from './support/requesting';

const MOST_TABS = 60;

const spoken = (page) => page.locator('#announcer > *');

async function pressByKeyboard(page, name) {
  const target = button(page, name);
  await target.waitFor();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await page.keyboard.press('Enter');
}

test('a request is sent by keyboard alone, and its offer and status are spoken', async ({
  world,
  open,
}) => {
  const technician = await world.technician();
  const [van, page] = await Promise.all([open(technician, '/chats'), open(await world.person())]);
  await expect(screenTitle(van)).toHaveText('Chats');
  for (const name of ['Need Help Now', 'Burst pipe', 'Continue', 'Skip photos', 'Send request'])
    await pressByKeyboard(page, name);
  await trackedRequestId(page);
  await expect(spoken(van)).toHaveAccessibleName(/Burst pipe/);

  await expect(headline(page)).toContainText('Asking technician');
  await technician.accept();
  await expect(spoken(page)).toHaveAccessibleName(/Tom Becker/);

  await pressByKeyboard(page, 'Cancel request');
  await expect(sheet(page, 'Cancel this request?')).toBeVisible();
  // A sheet listens for Escape only once it has faded in.
  await expect(async () => {
    await page.keyboard.press('Escape');
    await expect(sheet(page)).toHaveCount(0, { timeout: 500 });
  }).toPass();
  await expect(button(page, 'Cancel request')).toBeFocused();
});

test('the screens and pages at which no journey stops have no WCAG violation', async ({
  world,
  open,
}) => {
  const { requester, pay } = await billedJob(world);
  await requester.call(householdRoutes.save, { body: { address: '12 Elm Street', ...HOME } });
  const payment = await pay();
  const page = await open(requester, '/household/preview');
  await expect(page.frameLocator('iframe').getByText('12 Elm Street')).toBeVisible();
  // axe cannot run in this frame, which allows no script. It holds the responder page, checked elsewhere.
  await page.locator('iframe').evaluate((frame) => frame.remove());
  await expectAccessible(page);
  await page.goto('/app/nowhere');
  await expect(visibleText(page, 'Page not found')).toBeVisible();
  await expectAccessible(page);

  const query = new URLSearchParams({
    redirect_uri: PHONE_RETURN_URL,
    state: 'any',
    nonce: 'any',
    code_challenge: 'any',
  });
  const pages = {
    'Test payment': payment.url,
    'This payment is not finished': `/payments/${payment.id}/return`,
    'This link has ended': '/a/unknown',
    'Demo ID': `/demo/issuer/authorize?${query}`,
    'Demo outbox': '/demo/outbox',
  };
  for (const [title, address] of Object.entries(pages)) {
    await page.goto(address);
    await expect(screenTitle(page)).toContainText(title);
    await expectAccessible(page);
  }

  await world.stranger.call(accountRoutes.startSignIn, { body: { phone: '+16175550142' } });
  await expect(visibleText(page, 'Text to +16175550142')).toBeVisible();
});
