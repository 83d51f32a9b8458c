import { writeFileSync } from 'node:fs';

import { householdRoutes } from '@repair/contract/household';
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
import { catchPrint, readOnPaper, scanScreen } from './support/qr';
import { beginRequest, continueToReview, sendRequest } from './support/requesting';

const ADDRESS = '12 Elm Street, Cambridge, MA 02139';
const PROFILE = {
  ...HOME,
  address: ADDRESS,
  occupants: [
    { label: 'Rosa Rivera', ageBand: 'senior', medical: 'Uses oxygen. Allergic to penicillin.' },
    { label: 'Ben Rivera', ageBand: 'child' },
  ],
  pets: 'One cat. Hides under the bed.',
  shutoffs: 'Water: basement, left of the stairs.\nGas: at the meter.',
  hazards: 'Propane tanks <b>in the garage</b>',
  accessNote: 'Lockbox by the side door, code 4471',
};

const code = (page, edition = 1) => page.getByRole('img', { name: `edition ${edition}` });
const toggle = (page, name) => page.getByRole('switch', { name });

async function owner(world, changes = {}) {
  const person = await world.person();
  const save = (body) => person.call(householdRoutes.save, { body });
  const load = () => person.call(householdRoutes.get);
  return { ...person, save, load, ...(await save({ ...PROFILE, ...changes })) };
}

test('acceptance 1: a new profile gets a QR code that shows only the public fields', async ({
  world,
  open,
}) => {
  const ada = await world.person({ address: ADDRESS });
  const page = await open(ada, '/household');
  await expect(button(page, 'Set up your profile')).toBeVisible();
  await snap(page, 'household-empty');
  await button(page, 'Set up your profile').click();
  await expect(field(page, 'Address')).toHaveValue(ADDRESS);
  await snap(page, 'household-edit');
  await button(page, 'Add a person').click();
  await button(page, 'Save profile').click();
  await expect(visibleText(page, 'Fill this in.')).toBeVisible();
  await field(page, 'Name').fill('Rosa Rivera');
  await page.getByRole('radio', { name: 'Senior' }).click();
  await field(page, 'Medical notes').fill('Uses oxygen');
  await expectAccessible(page, 'household-edit-person');
  await field(page, 'Access note').fill('Lockbox 4471');
  await snap(page, 'household-edit-notes');
  await button(page, 'Save profile').click();
  await expect(sheet(page, 'Show medical notes to responders?')).toBeVisible();
  await snap(page, 'household-medical-question');
  await button(page, 'Keep medical notes private').click();

  await expect(code(page)).toBeVisible();
  await expect(visibleText(page, 'Profile saved')).toBeHidden({ timeout: 15_000 });
  await expect(visibleText(page, '3 of 6 sections filled in')).toBeVisible();
  await expectAccessible(page, 'household-qr');
  const url = await scanScreen(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => scanScreen(page)).toBe(url);

  await button(page, 'What responders see').click();
  const preview = page.frameLocator('iframe[title="What responders see"]');
  await expect(preview.getByText(ADDRESS)).toBeVisible();
  await snap(page, 'household-preview');
  await button(page, 'Back').click();
  await expect(visibleText(page, 'Nobody has opened your page yet')).toBeVisible();

  const responder = await open(null, url, { javaScriptEnabled: false });
  await expect(responder.getByText(ADDRESS)).toBeVisible();
  await expect(responder.getByText('Senior')).toBeVisible();
  expect(await responder.content()).not.toMatch(/Rosa|oxygen|4471|Pets|Hazards/);
  await expect(visibleText(page, /^Opened /)).toBeVisible();

  await button(page, 'Hazards').click();
  await expect(field(page, 'Hazards')).toBeFocused();
  await page.keyboard.type('Solar panels');
  await toggle(page, 'Show medical notes').click();
  await expect(visibleText(page, 'Anyone who scans your code can read this.')).toBeVisible();
  await button(page, 'Save profile').click();
  await expect(code(page)).toBeVisible();
  await responder.reload();
  await expect(responder.locator('section').first()).toHaveText('Medical notesSeniorUses oxygen');
  await expect(responder.getByText('Solar panels')).toBeVisible();
});

test('acceptance 2: after regenerating, the old link shows "Code no longer valid"', async ({
  world,
  open,
}) => {
  const ada = await owner(world, {
    publicFields: ['address', 'occupantNames', 'occupantAges', 'medical', 'pets', 'hazards'],
  });
  const page = await open(ada, '/household');
  await expect(code(page)).toBeVisible();
  const oldUrl = await scanScreen(page);
  const responder = await open(null, oldUrl, { viewport: { width: 320, height: 640 } });
  await expect(responder.getByText(PROFILE.hazards)).toBeVisible();
  expect(await responder.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await expectAccessible(responder, 'responder');

  await button(page, 'Regenerate code').click();
  await expect(sheet(page, 'Regenerate the QR code?')).toContainText('edition 1 stops working');
  await snap(page, 'household-regenerate');
  await button(page, 'Revoke and regenerate').click();
  await expect(code(page, 2)).toBeVisible();
  expect((await responder.reload()).status()).toBe(404);
  await expect(screenTitle(responder)).toHaveText('Code no longer valid');
  await expectAccessible(responder, 'responder-dead');

  await page.reload();
  await expect(visibleText(page, 'Replace your door sticker')).toBeVisible();
  await snap(page, 'household-sticker-reminder');
  await button(page, 'I replaced it').click();
  await expect(visibleText(page, 'Replace your door sticker')).toBeHidden();
  await responder.goto(await scanScreen(page));
  await expect(responder.getByText('Edition 2')).toBeVisible();
});

test('with the API unreachable, the profile and QR code show, and both papers scan', async ({
  world,
  open,
}, testInfo) => {
  const ada = await owner(world);
  const page = await open(ada, '/household');
  await expect(code(page)).toBeVisible();
  await expect(visibleText(page, /^Demo: /)).toBeVisible();
  await setReachable(page, false);
  await page.reload();
  await expect(visibleText(page, /^Showing the copy from /)).toBeVisible();
  await code(page).scrollIntoViewIfNeeded();
  expect(await scanScreen(page)).toBe(ada.qrUrl);
  await snap(page, 'household-offline');

  async function print(name) {
    const press = () => button(sheet(page, 'Print your code'), 'Print').click();
    const paper = await readOnPaper(page.context(), await catchPrint(page, press));
    writeFileSync(testInfo.outputPath(`${name}.pdf`), paper.pdf);
    expect(paper).toMatchObject({ pages: 1, code: ada.qrUrl });
    expect(paper.text).toMatch(/^(?=.*Edition 1)(?=.*Demo: nothing real)/s);
    await expect(sheet(page, 'Print your code')).toBeHidden();
    return paper.text;
  }
  await button(page, 'Print').click();
  expect(await print('sticker')).not.toMatch(/Elm|Senior|cat\b|Propane|Water/);

  await button(page, 'Print').click();
  await page.getByRole('radio', { name: 'Indoor sheet' }).click();
  await expect(visibleText(page, 'Paper cannot be revoked')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Medical notes' }).click();
  await page.getByRole('checkbox', { name: 'Pets' }).click();
  await expectAccessible(page, 'household-print');
  const text = await print('sheet');
  for (const shown of [ADDRESS, 'Uses oxygen', PROFILE.hazards, 'Printed ']) {
    expect(text).toContain(shown);
  }
  expect(text).not.toMatch(/Rosa|4471|One cat/);

  await tab(page, 'Profile').click();
  await expect(visibleText(page, PROFILE.accessNote)).toBeVisible();
  await setReachable(page, true);
  await expect(visibleText(page, /^Showing the copy from /)).toBeHidden();
  await expectAccessible(page, 'household-profile');
});

test('editing asks before anything is lost, overwritten or left on an old door', async ({
  world,
  open,
}) => {
  const ada = await owner(world);
  const page = await open(ada, '/household?view=profile');
  await button(page, 'Edit profile').click();
  await field(page, 'Pets').fill('A parrot');
  await page.goBack();
  await button(sheet(page, 'Leave without saving?'), 'Keep editing').click();
  await expect(field(page, 'Pets')).toHaveValue('A parrot');

  await ada.save({ hazards: 'Loose stair', publicFields: ['pets', 'hazards'] });
  await button(page, 'Save profile').click();
  await expect(sheet(page, 'Changed on another device')).toContainText('Loose stair');
  await snap(page, 'household-conflict');
  await button(page, 'Save my changes too').click();
  await expect(visibleText(page, 'A parrot').and(page.locator('div'))).toBeVisible();
  expect(await ada.load()).toMatchObject({
    pets: 'A parrot',
    hazards: 'Loose stair',
    publicFields: ['pets', 'hazards'],
    qrUrl: ada.qrUrl,
  });

  await button(page, 'Edit profile').click();
  await field(page, 'Address').fill('The blue house');
  await button(page, 'Save profile').click();
  await button(sheet(page, 'New address, new QR code?'), 'Regenerate the code').click();
  await expect(visibleText(page, 'We could not find your address')).toBeVisible();
  expect(await ada.load()).toMatchObject({ address: 'The blue house', lat: null, qrEdition: 2 });

  await button(page, 'Fix address').click();
  await expect(visibleText(page, /^Correct the address/)).toBeVisible();
  await snap(page, 'household-unplaced');
  await button(page, 'pin my position').click();
  await expect(visibleText(page, /will be pinned/)).toBeVisible();
  await button(page, 'Save profile').click();
  await expect(button(page, 'Edit profile')).toBeVisible();
  expect(await ada.load()).toMatchObject(HOME);

  await button(page, 'Edit profile').click();
  await field(page, 'Pets').fill('A typo');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.goBack();
  await button(page, 'Discard changes').click();
  await expect(screenTitle(page)).toHaveText('Household');
  await expect(page).toHaveURL(/\/household(\?|$)/);
  expect((await ada.load()).pets).toBe('A parrot');
});

test('a request at home gives its technician the notes, until the job ends', async ({
  world,
  open,
}) => {
  const [ada, tom] = [await owner(world), await world.technician()];
  const page = await open(ada);
  await beginRequest(page);
  await expect(visibleText(page, 'left of the stairs')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Share my access note' }).click();
  await continueToReview(page);
  const id = await sendRequest(page);

  await tom.accept();
  const van = await open(tom, '/work');
  for (const note of [PROFILE.hazards, PROFILE.pets, 'left of the stairs', PROFILE.accessNote]) {
    await expect(visibleText(van, note)).toBeVisible();
  }
  await snap(van, 'job-home-notes');
  expect(await van.content()).not.toContain('oxygen');
  for (const status of ['en_route', 'on_site', 'completed']) await tom.setStatus(id, status);
  await expect(van.getByText(PROFILE.accessNote)).toHaveCount(0);
});
