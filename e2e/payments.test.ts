import { chatRoutes } from '@repair/contract/chat';
import { requestRoutes } from '@repair/contract/requests';
import { paidJob } from '@repair/server/testing/payments';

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

const exactly = (within, name) => within.getByRole('button', { name, exact: true });
const paymentPage = (page) => page.frameLocator('iframe[title="Payment page"]');

test('check 9, payment: after paying 150.00 the request is paid and the review screen opens', async ({
  world,
  open,
}) => {
  const { id, requester, technician } = await world.job({
    status: 'completed',
    address: '12 Elm Street, Cambridge',
  });
  const [van, page] = await Promise.all([open(technician, '/work'), open(requester)]);

  await test.step('the technician sends an amount, as people type it', async () => {
    await expect(button(van, 'Send amount, Water damage')).toBeVisible();
    await snap(van, 'payment-unbilled');
    await button(van, 'Send amount, Water damage').click();
    await field(van, /^Item 1/).fill('Call-out');
    await field(van, 'Price of item 1').fill('$85');
    await button(van, 'Add an item').click();
    await field(van, /^Item 2/).fill('Shut-off valve');
    await field(van, 'Price of item 2').fill('20,000');
    await button(van, 'Add an item').click();
    await exactly(van, 'Send amount').click();
    await expect(visibleText(van, 'The total must be $20,000.00 or less.')).toBeVisible();
    await expectAccessible(van, 'payment-amount');
    await field(van, 'Price of item 2').fill('65,00');
    await exactly(van, 'Send amount').click();
    await expect(screenTitle(van)).toHaveText('Work');
    await expect(button(van, 'Send amount')).toBeHidden();
  });

  await test.step('a declined card can be tried again', async () => {
    await page.getByTestId('request-card').click();
    await expect(button(page, 'Amount, $150.00')).toBeVisible();
    await snap(page, 'payment-tracking');
    await button(page, 'View and pay').click();
    await expect(page.getByTestId('bill')).toContainText('Shut-off valve$65.00');
    await snap(page, 'payment-due');
    await button(page, 'Pay $150.00').click();
    await expect(paymentPage(page).getByText('$150.00')).toBeVisible();
    await snap(page, 'payment-page');
    await button(paymentPage(page), 'Decline the card').click();
    await expect(page.getByTestId('bill-standing')).toContainText('did not go through');
    await expectAccessible(page, 'payment-failed');
  });

  await button(page, 'Pay $150.00').click();
  await button(paymentPage(page), 'Pay successfully').click();
  await expect(screenTitle(page)).toHaveText('Review');
  await expect(visibleText(page, 'You paid $150.00')).toBeVisible();
  expect((await requester.call(requestRoutes.get, { params: { id } })).status).toBe('paid');

  await test.step("the review shows on the technician's profile", async () => {
    await page.getByRole('radio', { name: '4 stars' }).click();
    await field(page, 'What should others know?').fill('Quick and tidy. Ask me: 617-555-0142');
    await expectAccessible(page, 'review');
    await button(page, 'Post review').click();
    await button(page, '4 (1 review), See reviews').click();
    await expect(page.getByTestId('review')).toContainText(
      /Ada\w+ \d{4}Quick and tidy. Ask me: •••/,
    );
    await expectAccessible(page, 'review-profile');
  });

  await test.step('the technician finds the receipt in History', async () => {
    await button(van, 'Menu').click();
    await exactly(van, 'History').click();
    await button(van, 'Water damage, Paid, $150.00').click();
    await expect(screenTitle(van)).toHaveText('Receipt');
    await expect(van.getByTestId('total')).toHaveText('$150.00');
  });
});

test('a receipt is questioned from History; support sees live counts, refunds it and answers', async ({
  world,
  open,
}) => {
  const { requester } = await paidJob(world, { address: '12 Elm Street, Cambridge' });
  const [page, desk] = await Promise.all([
    open(requester),
    open(await world.support(), '/console'),
  ]);
  await expect(tab(desk, /^Disputes$/)).toBeVisible();

  await expect(button(page, 'History and receipts')).toBeVisible();
  await snap(page, 'history-home');
  await button(page, 'History and receipts').click();
  await expect(button(page, 'Water damage, Paid, $150.00')).toBeVisible();
  await expectAccessible(page, 'history');
  await button(page, 'Water damage, Paid, $150.00').click();
  await button(page, 'Receipt, $150.00').click();
  await button(page, 'Question this amount').click();
  await field(page, 'Reason').fill('The valve was never fitted.');
  await button(page, 'Send to support').click();
  await expect(visibleText(page, 'Support is looking at this amount')).toBeVisible();

  const [thread] = (await requester.call(chatRoutes.threads)).items;
  await requester.call(chatRoutes.send, { params: thread, body: { body: 'Any news?' } });
  await world.submit(await world.person(), { category: 'lockout' });
  await world.technician({ approved: false });
  await expect(desk.getByRole('tablist', { name: 'Queues' }).getByRole('tab')).toContainText([
    'Requests1',
    'Chats1',
    'Technicians1',
    'Disputes1',
  ]);

  await tab(desk, 'Disputes').click();
  await snap(desk, 'dispute-queue');
  await button(desk, /^Water damage/).click();
  await expect(visibleText(desk, 'The valve was never fitted.')).toBeVisible();
  await expectAccessible(desk, 'dispute');
  await button(desk, 'Refund $150.00').click();
  const question = sheet(desk, 'Refund in full?');
  await field(question, 'Reason').fill('The technician agrees.');
  await button(question, 'Refund $150.00').click();
  await expect(visibleText(desk, 'Refund by Sam Support')).toBeVisible();
  await expect(button(desk, 'Refund $150.00')).toHaveCount(0);
  await expect(page.getByTestId('bill-standing')).toContainText('Refunded');
  await expect(visibleText(page, 'The technician agrees.')).toBeVisible();
  await snap(page, 'payment-refunded');

  await exactly(desk, 'Back').click();
  await expect(tab(desk, /^Disputes$/)).toBeVisible();
  await tab(desk.getByRole('tablist', { name: 'Queues' }), 'Chats').click();
  await button(desk, /^Ada Rivera/).click();
  await field(desk, 'Message').fill('Your refund is on its way.');
  await field(desk, 'Message').press('Enter');
  await expect
    .poll(async () => (await requester.call(chatRoutes.messages, { params: thread })).items.at(-1))
    .toMatchObject({ body: 'Your refund is on its way.' });
});
