import {
  button,
  expect,
  expectAccessible,
  field,
  screenTitle,
  sheet,
  snap,
  test,
  visibleText,
} from './support';
import { beginRequest, continueToReview, sendRequest } from './support/requesting';

test.use({ serverOptions: { empty: false } });

test('with no position, a newcomer is matched at once in the sample town, and works there', async ({
  world,
  open,
}) => {
  const page = await open(null, '/', { at: null });
  await button(page, 'Try as requester').click();
  await beginRequest(page);
  await button(page, '12 Sample Street, Sampleton').click();
  await expect(field(page, 'Address')).toHaveValue('12 Sample Street, Sampleton');
  await snap(page, 'demo-address');
  await continueToReview(page);
  await sendRequest(page);
  await expect(page.getByTestId('technician-card')).toBeVisible();
  expect(JSON.stringify(await world.sent())).not.toContain('Support is finding');
  await page.close();

  const van = await open(null, '/', { at: null });
  await button(van, 'Try as technician').click();
  await van.getByRole('switch').click();
  await button(sheet(van), 'Agree').click();
  await button(van, 'place me in Sampleton').waitFor();
  await expectAccessible(van, 'demo-no-position');
  await button(van, 'place me in Sampleton').click();
  await button(van, 'Accept').click();
  await expect(visibleText(van, 'A pipe has burst under the kitchen sink')).toBeVisible();

  await button(van, 'On my way').click();
  await button(van, 'Arrived').click();
  await button(sheet(van), 'Yes').click();
  await expect(button(van, /^Send amount$/)).toBeVisible();
  await expect(van.getByTestId('unsent-steps')).toBeHidden();
  await button(van, 'Completed').click();
  await button(sheet(van), 'Yes').click();
  await button(van, 'Send amount, Burst pipe').click();
  await field(van, /^Item 1/).fill('Repair');
  await field(van, 'Price of item 1').fill('150');
  await button(van, /^Send amount$/).click();
  await expect(screenTitle(van)).toHaveText('Work');
  await snap(van, 'demo-amount-sent');
  await button(van, 'Menu').click();
  await button(van, /^History$/).click();
  await expect(button(van, 'Burst pipe, Paid, $150.00')).toBeVisible();
});
