import { paymentRoutes } from '@repair/contract/payments';
import { reviewRoutes } from '@repair/contract/reviews';
import { billedJob, chooseOutcome, paidJob } from '@repair/server/testing/payments';
import { currentPath, openApp, setUpServer } from '@testing/app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const world = setUpServer();

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name, busy: false }));
}

/** The only one on duty, since the tests share a server. */
let technician;
beforeAll(async () => {
  technician = await world.technician();
});

test("the web view's address proves nothing; the server's word opens the review", async () => {
  const job = await billedJob(world, { technician });
  openApp({ as: job.requester, at: `/requests/${job.id}/bill` });
  await press('Pay $150.00');
  const page = await screen.findByLabelText('Payment page');
  const payment = await job.pay();
  expect(new URL(page.props.source.uri).pathname).toBe(payment.path);

  const url = `${world.url}/payments/${payment.id}/return?status=paid`;
  fireEvent(page, 'navigationStateChange', { url });
  await chooseOutcome(world, payment, 'pending');
  await screen.findByText('Payment in progress');
  expect(currentPath()).toBe(`/requests/${job.id}/bill`);

  await chooseOutcome(world, payment, 'paid');
  await press('Post review');
  await screen.findByText('Tap a star to give your rating.');
  expect(currentPath()).toBe(`/requests/${job.id}/review`);
});

test('on site, the amount form names what is wrong and keeps what was typed', async () => {
  const { id } = await world.job({ status: 'on_site', technician });
  openApp({ as: technician, at: '/work' });
  await press('Send amount');
  const price = await screen.findByLabelText('Price of item 1 (USD)');
  const attempts = [
    ['', 'Fill in at least one item.'],
    ['0', 'Enter an amount above 0.'],
    ['€80', 'Enter the amount in USD.'],
    ['$1,250.5', 'Fill this in.'],
  ];
  for (const [typed, problem] of attempts) {
    fireEvent.changeText(price, typed);
    await press('Send amount');
    await screen.findByText(problem);
  }
  fireEvent.changeText(screen.getByLabelText('Item 1'), 'Boiler');
  await press('Send amount');
  await waitFor(() => expect(currentPath()).toBe('/work'));
  const { amount } = await technician.call(paymentRoutes.bill, { params: { id } });
  expect(amount.lines).toEqual([{ label: 'Boiler', amountMinor: 125_050 }]);
  await technician.setStatus(id, 'completed');
});

test('after 7 days a review is shown, but cannot be changed', async () => {
  const { id, requester, params } = await paidJob(world, { technician });
  await requester.call(reviewRoutes.save, { params, body: { stars: 2, text: 'Late' } });
  await world.advance(7 * 24 * 3600);
  openApp({ as: requester, at: `/requests/${id}/review` });
  await screen.findByText(/days for changing this review have passed/);
  expect(screen.getByLabelText('2 stars')).toBeTruthy();
  expect(screen.queryByRole('radio')).toBeNull();
});
