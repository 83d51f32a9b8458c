import { button, expect, screenTitle, test } from '../support';
import { beginRequest, continueToReview, sendRequest } from '../support/requesting';
import { shoot } from './shoot';

test.use({ serverOptions: { empty: false } });

test('the demo, from its first screen to a paid and reviewed job', async ({ open }) => {
  const page = await open(null);
  async function tap(control, picture) {
    await control.waitFor({ timeout: 120_000 });
    await shoot(page, `demo-${picture}`, ['phone']);
    await control.click();
  }
  await tap(button(page, 'Try as requester'), 'sign-in');
  await beginRequest(page);
  await continueToReview(page);
  await sendRequest(page);
  await tap(button(page, 'View and pay'), 'done');
  await tap(button(page, /^Pay /), 'bill');
  await tap(button(page.frameLocator('iframe'), 'Pay successfully'), 'paying');
  await tap(page.getByRole('radio', { name: '5 stars' }), 'review');
  await button(page, 'Post review').click();
  await expect(screenTitle(page)).not.toHaveText('Review');
  await shoot(page, 'demo-reviewed', ['phone']);
});
