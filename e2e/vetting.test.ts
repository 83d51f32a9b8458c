import { technicianRoutes } from '@repair/contract/technicians';
import { PDF } from '@repair/server/testing/world';

import {
  button,
  expect,
  expectAccessible,
  field,
  sheet,
  snap,
  tab,
  test,
  visibleText,
} from './support';

async function addDocument(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a document').click();
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
}

async function openDocument(desk, name) {
  const reply = desk.context().waitForEvent('response', (r) => r.url().includes('/documents/'));
  await button(desk, name).click();
  expect((await reply).status()).toBe(200);
  expect((await reply).headers()['content-type']).toBe('application/pdf');
}

async function turnDown(desk, action, reason) {
  await button(desk, action).click();
  const question = sheet(desk, `${action} Becker Plumbing?`);
  await field(question, 'Reason').fill(reason);
  await button(question, action).click();
  await expect(question).toBeHidden();
}

test('vetting: a technician applies, is refused, is approved, changes a licence and is suspended', async ({
  world,
  open,
}) => {
  const tom = await world.person({ displayName: 'Tom Becker', onboarded: undefined });
  const page = await open(tom);
  const desk = await open(await world.support(), '/console');

  await test.step('choose the role', async () => {
    await page.getByRole('radio', { name: 'Technician' }).click();
    await button(page, 'Continue').click();
    await expect(field(page, 'Your name')).toBeVisible();
    await button(page, 'Continue').click();
    await expect(visibleText(page, 'Allowed', { exact: true }).first()).toBeVisible();
    await button(page, 'Continue').click();
    await expect(visibleText(page, 'Get approved to take jobs')).toBeVisible();
    await expectAccessible(page, 'vetting-new');
  });

  await test.step('describe the business', async () => {
    await button(page, 'Add business details').click();
    await field(page, 'Business name').fill('Becker Plumbing');
    await field(page, 'Licence number').fill('PL-1001');
    await page.getByLabel('Insured until').fill('2099-03-01');
    await page.getByRole('checkbox', { name: 'Burst pipe' }).click();
    await snap(page, 'vetting-form');
    await field(page, 'Service radius').fill('90');
    await field(page, 'Call-out fee').fill('1.200');
    await button(page, 'Save').click();
    await expect(visibleText(page, 'from 1 to 80')).toBeVisible();
    await expect(visibleText(page, 'could be read two ways')).toBeVisible();
    await expectAccessible(page, 'vetting-form-errors');
    await button(page, 'Back').click();
    await button(page.getByRole('dialog'), 'Keep editing').click();
    await field(page, 'Service radius').fill('30 km');
    await field(page, 'Call-out fee').fill('$120.5');
    await button(page, 'Save').click();
    await expect(visibleText(page, 'One step left: add a document')).toBeVisible();
    expect(await tom.call(technicianRoutes.get)).toMatchObject({
      insuranceExpiry: '2099-03-01',
      radiusKm: 30,
      callOutFeeMinor: 12050,
      hourlyRateMinor: null,
    });
  });

  await test.step('add a document', async () => {
    await addDocument(page, 'notes.pdf', Buffer.from('Not a PDF at all.'));
    await expect(page.getByRole('alert').filter({ hasText: 'PDF' })).toBeVisible();
    await addDocument(page, 'licence.pdf', PDF.content);
    await expect(visibleText(page, 'Support is checking your details')).toBeVisible();
    await expectAccessible(page, 'vetting-pending');
  });

  await test.step('support refuses with a reason', async () => {
    await tab(desk, 'Technicians, 1').click();
    await expect(button(desk, 'Tom Becker')).toBeVisible();
    await snap(desk, 'console-technicians');
    await button(desk, 'Tom Becker').click();
    await turnDown(desk, 'Refuse', 'We also need your insurance certificate.');
    await expect(visibleText(page, 'Support says: We also need your insurance')).toBeVisible();
    await snap(page, 'vetting-refused');
    await addDocument(page, 'insurance.pdf', PDF.content);
  });

  await test.step('support opens a document, and only then can approve', async () => {
    await expect(button(desk, 'Approve')).toBeDisabled();
    await openDocument(desk, 'insurance.pdf');
    await expectAccessible(desk, 'console-file');
    await button(desk, 'Approve').click();
    await page.getByRole('switch', { name: 'Available for jobs' }).click();
    await expect(visibleText(page, 'Ready for offers')).toBeVisible();
  });

  await test.step('a new licence waits, while the old one keeps working', async () => {
    await button(page, 'Edit business details').click();
    await field(page, 'Licence number').fill('PL-2002');
    await page.getByRole('checkbox', { name: 'Flooding' }).click();
    await button(page, 'Save').click();
    await expect(visibleText(page, 'Support is checking your change')).toBeVisible();
    await expect(visibleText(page, 'Ready for offers')).toBeVisible();
    await expect(visibleText(desk, 'PL-1001')).toBeVisible();
    await expect(visibleText(desk, 'PL-2002')).toBeVisible();
    await expect(button(desk, 'Approve change')).toBeDisabled();
    await snap(page, 'vetting-change');
    await desk.setViewportSize({ width: 1280, height: 800 });
    await openDocument(desk, 'licence.pdf');
    await snap(desk, 'console-file-desk');
    await button(desk, 'Approve change').click();
    await expect(visibleText(page, 'PL-1001')).toBeHidden();
  });

  await test.step('support finds them by licence, and suspends them', async () => {
    await button(desk, 'Back').click();
    await desk.getByLabel('Find a technician').fill('pl-2');
    await button(desk, 'Becker Plumbing, Tom Becker, Approved').click();
    await turnDown(desk, 'Suspend', 'The licence was revoked.');
    await expect(visibleText(page, 'Your account is suspended')).toBeVisible();
    await expect(page.getByRole('switch')).toBeHidden();
  });
});
