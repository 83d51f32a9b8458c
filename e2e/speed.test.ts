import { chatRoutes } from '@repair/contract/chat';

import { button, expect, test } from './support';
import { redrawnByMessage, redrawnByPosition, watchRedraws } from './support/redraws';

test('Home waits for no call, and a position or a message redraws only its own part', async ({
  world,
  open,
}) => {
  const { id, requester, technician } = await world.job({ status: 'en_route' });
  for (const body of ['On my way', 'Shut the valve', 'Ten minutes']) {
    await technician.call(chatRoutes.send, { params: { id }, body: { body } });
  }
  const page = await open(requester);
  await expect(page.getByTestId('request-card')).toBeVisible();
  await watchRedraws(page);

  const isCall = ({ pathname }) => !pathname.startsWith('/app');
  await page.route(isCall, () => undefined);
  await page.reload();
  await expect(page.getByTestId('request-card')).toContainText('Tom Becker is on the way');
  await expect(button(page, 'Need Help Now')).toBeEnabled();
  await page.unroute(isCall);

  // A screen's own first calls may end during a try. A real fault shows in every try.
  await page.goto(`/app/requests/${id}`, { waitUntil: 'networkidle' });
  await expect(page.getByTestId('technician-pin')).toBeVisible();
  await expect
    .poll(() => redrawnByPosition(page, technician))
    .toEqual({ markerAndEta: 2, anythingElse: false });

  await page.goto(`/app/threads/${id}`, { waitUntil: 'networkidle' });
  await expect(page.getByTestId('message')).toHaveCount(3);
  await expect
    .poll(() => redrawnByMessage(page, technician, id))
    .toEqual([expect.stringContaining('At door')]);
});
