import { expect } from '@playwright/test';

import { button } from './locators';

/** From Home to the second step. */
export async function beginRequest(page, category = 'Burst pipe') {
  await button(page, 'Need Help Now').click();
  await button(page, category).click();
}

/** From the second step to the review, with no photos. */
export async function continueToReview(page) {
  await button(page, 'Continue').click();
  await button(page, 'Skip photos').click();
}

/** From the review to Tracking. Gives the request's id. */
export async function sendRequest(page) {
  await button(page, 'Send request').click();
  return trackedRequestId(page);
}

export async function trackedRequestId(page) {
  await expect(page).toHaveURL(/\/requests\/[\da-f-]{36}$/);
  return page.url().split('/').at(-1);
}

export const headline = (page) => page.getByTestId('headline').filter({ visible: true });
