import { button, sheet, test } from '../support';
import { beginRequest } from '../support/requesting';
import { busyCast, longJob, longTechnician } from './cast';
import { loaded, shoot } from './shoot';

// What is reached by a tap and has no address of its own.

test('the steps of a request, and its offer', async ({ world, open }) => {
  const technician = await longTechnician(world);
  const page = await open(await world.person());
  await beginRequest(page);
  await shoot(page, 'request-details');
  await button(page, 'Continue').click();
  await shoot(page, 'request-photos');
  await button(page, 'Skip photos').click();
  await shoot(page, 'request-review');
  const van = await open(technician, '/work');
  await loaded(van);
  await shoot(van, 'work-on-duty');
  await world.submit(await world.person(), longJob);
  await button(van, 'Accept').waitFor();
  await shoot(van, 'work-offer');
});

test('the sheets', async ({ world, open }) => {
  const cast = await busyCast(world);
  const visits = [
    [cast.requester, '/', { menu: 'Menu', safe: /^We Are Safe/ }],
    [cast.friend, '/', { answer: 'Answer Help Needed' }],
    [cast.requester, '/network', { contact: 'Add a contact', join: /^Join your building/ }],
    [cast.requester, '/household', { print: /^Print/, regenerate: 'Regenerate code' }],
    [cast.requester, '/settings', { deletion: 'Delete my data' }],
    [cast.requester, `/requests/${cast.billed.id}/bill`, { question: 'Question this amount' }],
    [cast.support, `/support/disputes/${cast.disputed.id}`, { refund: /^Refund/ }],
    [cast.landlord, `/units/${cast.unit.id}`, { unit: 'Edit unit', raise: 'Raise a request' }],
  ];
  for (const [person, path, sheets] of visits) {
    const page = await open(person, path);
    await loaded(page);
    for (const [name, opener] of Object.entries(sheets)) {
      await button(page, opener).first().click();
      await sheet(page).first().waitFor();
      await shoot(page, `sheet-${name}`, ['small', 'large-text', 'phone']);
      await page.keyboard.press('Escape');
    }
    await page.close();
  }
});
