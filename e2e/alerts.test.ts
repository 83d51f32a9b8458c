import { alertRoutes } from '@repair/contract/alerts';
import { householdRoutes } from '@repair/contract/household';
import {
  addContact,
  family,
  linkSentTo,
  personWithApp,
  sendAlert,
} from '@repair/server/testing/alerts';
import { HOME } from '@repair/server/testing/world';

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

const ADDRESS = '795 Massachusetts Avenue, Cambridge, MA 02139';
const row = (page, name) => page.getByTestId(`recipient-${name}`).filter({ visible: true });

async function fillContact(page, name, phone) {
  await field(page, 'Name').fill(name);
  await field(page, 'Mobile number').fill(phone);
  await button(page, 'Add contact').click();
}

test('acceptance check 3: "We Are Safe" records one push and one SMS as sent', async ({
  world,
  open,
}) => {
  const ben = await personWithApp(world);
  const page = await open(await world.person(), '/network');
  await expect(visibleText(page, 'No contacts yet')).toBeVisible();
  await snap(page, 'network-empty');
  await button(page, 'Add a contact').click();
  await fillContact(page, 'Mum', '555');
  await expect(visibleText(page, 'does not look like a phone number')).toBeVisible();
  await expectAccessible(page, 'network-add');
  await fillContact(page, 'Mum', '(617) 555-0142');
  await expect(page.getByTestId('contact-Mum')).toContainText('Gets alerts by SMS');
  await button(page, 'Add a contact').click();
  await fillContact(page, 'Ben', ben.phone);
  await expect(page.getByTestId('contact-Ben')).toContainText('Gets alerts in the app');
  await expectAccessible(page, 'network');

  await tab(page, 'Home').click();
  await button(page, /^We Are Safe/).click();
  await snap(page, 'safe-sheet');
  await button(page, 'Send We Are Safe').click();
  await expect(row(page, 'Ben')).toContainText('Push sent');
  await expect(row(page, 'Mum')).toContainText('SMS sent');
  await snap(page, 'safe-sent');
  expect((await world.sent()).map(({ channel, to }) => [channel, to]).sort()).toEqual([
    ['push', ben.id],
    ['sms', '+16175550142'],
  ]);

  await button(page, 'Done').click();
  await button(page, /^We Are Safe/).click();
  await expect(button(page, /^Send again in \d+ s/)).toBeDisabled();
});

test('three browsers: help, an answer from the link, and the all-clear', async ({
  world,
  open,
}) => {
  const { ada, ben, mum } = await family(world);
  await ada.call(householdRoutes.save, { body: { address: ADDRESS, ...HOME } });
  const [sender, friend] = [await open(ada), await open(ben)];
  await button(sender, /^Help Needed/).click();
  await field(sender, 'Note').fill('Water is rising. We are upstairs.');
  await expectAccessible(sender, 'help-sheet');
  await button(sender, 'Send Help Needed').click();
  await expect(row(sender, 'Mum')).toContainText('SMS sent');
  await expect(button(sender, /^Need Help Now/)).toBeVisible();

  const viewport = { width: 320, height: 900 };
  const link = await open(null, await linkSentTo(world, mum.phone), { viewport });
  await expect(screenTitle(link)).toHaveText('Ada Rivera needs help');
  await expect(visibleText(link, ADDRESS)).toBeVisible();
  await expectAccessible(link, 'page-help');

  await world.advance(180);
  await expect(visibleText(sender, 'Nobody has said they are coming')).toBeVisible();
  await snap(sender, 'help-unanswered');
  await button(link, "I'm on it").click();
  await expect(button(link, "I'm on it")).toHaveAttribute('aria-pressed', 'true');
  await expect(visibleText(sender.getByRole('main'), 'Mum is on it')).toBeVisible();
  await expectAccessible(sender, 'help-answered');

  await snap(friend, 'home-call');
  await button(friend.getByRole('main'), /^Ada Rivera needs help/).click();
  await expect(visibleText(friend, 'Mum is on it')).toBeVisible();
  await friend.getByRole('radio', { name: "I've called emergency services" }).click();
  await expect(row(sender, 'Ben')).toContainText('Called emergency services');
  await expect(visibleText(link, 'Ben has called emergency services')).toBeVisible();
  await expectAccessible(friend, 'received');
  await snap(link, 'page-answered');

  await button(sender, 'We Are Safe').click();
  await button(sender, 'Send We Are Safe').click();
  await expect(visibleText(sender, 'You said you are safe')).toBeVisible();
  for (const page of [friend, link])
    await expect(
      page.getByRole('heading', { name: 'All clear: Ada Rivera is safe' }),
    ).toBeVisible();

  await button(link, 'Stop these texts').click();
  await expect(visibleText(link, 'Texts are stopped')).toBeVisible();
  await expectAccessible(link, 'page-all-clear');
  await button(sender, 'Done').click();
  await button(sender, /^Help Needed/).click();
  await world.advance(60);
  await button(sender, 'Send Help Needed').click();
  await expect(row(sender, 'Mum')).toContainText('SMS failed: they opted out');
  await expect(button(sender, 'Text from my phone')).toBeVisible();
  await snap(sender, 'help-opted-out');
  await button(link, 'Allow texts again').click();
  await button(sender, 'Retry failed').click();
  await expect(row(sender, 'Mum')).toContainText('SMS sent');
});

test('a first contact is added in place, by invite code, and can leave', async ({
  world,
  open,
}) => {
  const [ada, ben] = [await world.person(), await personWithApp(world)];
  const [sender, friend] = [await open(ada, '/', { at: null }), await open(ben, '/network')];
  await button(friend, /^My invite code/).click();
  const code = await friend.getByTestId('invite-code').innerText();
  await snap(friend, 'invite');
  await button(friend, 'Close').click();

  await button(sender, /^Help Needed/).click();
  await expect(button(sheet(sender, 'Who should we tell?'), 'Call 911')).toBeVisible();
  await snap(sender, 'no-contacts');
  await field(sender, 'Name').fill('Ben');
  await tab(sender, 'By invite code').click();
  await field(sender, 'Invite code').fill(code.toLowerCase());
  await button(sender, 'Add contact').click();
  await expect(visibleText(sender, 'Location unknown')).toBeVisible();
  await button(sender, 'Send Help Needed').click();
  await expect(row(sender, 'Ben')).toContainText('Push sent');

  await tab(friend, /^Received/).click();
  await expect(button(friend.getByRole('main'), /^Ada Rivera needs help/)).toBeVisible();
  await snap(friend, 'history');
  await tab(friend, 'Contacts').click();
  await snap(friend, 'memberships');
  await button(friend, 'Leave the network of Ada Rivera').click();
  await button(sheet(friend, 'Leave the network'), 'Leave').click();
  await button(sender, 'Back').click();
  await tab(sender, 'Network').click();
  await expect(sender.getByTestId('contact-Ben')).toContainText('Left your network');
  await button(sender, 'Remove Ben').click();
  await button(sheet(sender, 'Remove Ben?'), 'Remove').click();
  await expect(visibleText(sender, 'No contacts yet')).toBeVisible();
});

test('offline, an alert is "Not sent" and goes to the SMS composer', async ({ world, open }) => {
  const ada = await world.person();
  await addContact(ada, 'Mum', '+16175550142');
  const page = await open(ada);
  await button(page, /^Help Needed/).click();
  await expect(visibleText(page, 'Mum')).toBeVisible();
  await setReachable(page, false);
  await page.reload();
  await expect(visibleText(page, 'You are offline')).toBeVisible();

  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  const opened = new Promise((resolve) => browser.once('Page.frameRequestedNavigation', resolve));
  await button(page, /^Help Needed/).click();
  await button(page, 'Send Help Needed').click();
  expect(decodeURIComponent((await opened).url)).toMatch(/^sms:\+16175550142\?&body=Help needed\./);
  await expect(visibleText(page, 'Not sent')).toBeVisible();
  await snap(page, 'not-sent');
  await setReachable(page, true);
  await expect(visibleText(page, 'You are offline')).toBeHidden();
  expect((await ada.call(alertRoutes.list)).items).toEqual([]);
});

test('a text still queued after 30 s is offered to the SMS composer', async ({ world, open }) => {
  const { ada } = await family(world);
  const { id } = await sendAlert(ada, 'safe');
  const page = await open(ada, 'about:blank');
  // The warning must not wait for the list of contacts, which a weak signal may lose.
  await page.route(`${world.url}/network`, (route) => route.abort());
  // The demo's Notifier never leaves a text queued.
  await page.route(`${world.url}/alerts/${id}`, async (route) => {
    const json = await (await route.fetch()).json();
    json.recipients[1].state = json.deliveries[1].state = 'queued';
    await route.fulfill({ json: { ...json, ageSeconds: 0 } });
  });
  await page.clock.install();
  await page.goto(`/app/alerts/${id}`);
  await expect(row(page, 'Mum')).toContainText('SMS queued');
  await expect(button(page, 'Text from my phone')).toBeHidden();
  await page.clock.fastForward(30_000);
  await expect(visibleText(page.getByRole('main'), 'Not sent to Mum')).toBeVisible();
  await expect(button(page, 'Text from my phone')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
