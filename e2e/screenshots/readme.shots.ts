import { householdRoutes } from '@repair/contract/household';
import { addContact, personWithApp, sendAlert } from '@repair/server/testing/alerts';
import { HOME, north } from '@repair/server/testing/world';
import sharp from 'sharp';

import { expect, test, visibleText } from '../support';
import { loaded } from './shoot';

const ADDRESS = '12 Elm Street, Cambridge, MA 02139';

test("the README's pictures", async ({ world, open }) => {
  const maya = await world.person({ displayName: 'Maya Okafor' });
  async function picture(name, path, text) {
    const page = await open(maya, path, { deviceScaleFactor: 2 });
    await loaded(page);
    await expect(visibleText(page, text).first()).toBeVisible();
    await sharp(await page.screenshot())
      .resize(585)
      .png({ palette: true })
      .toFile(`docs/images/${name}.png`);
    await page.close();
  }

  await maya.call(householdRoutes.save, {
    body: {
      ...HOME,
      address: ADDRESS,
      occupants: [{ label: 'Rosa', ageBand: 'senior', medical: 'Uses oxygen.' }],
      pets: 'One cat. Hides under the bed.',
      shutoffs: 'Water: basement, left of the stairs.',
      hazards: 'Propane tanks in the garage.',
      accessNote: 'Side door.',
    },
  });
  await addContact(maya, 'Ben', (await personWithApp(world)).phone);
  await addContact(maya, 'Mum', world.newPhone());
  await addContact(maya, 'Jonas next door', world.newPhone());
  await picture('home', '/', 'Need Help Now');
  await picture('household', '/household', 'Edition 1');

  const at = { ...north(1.4), lng: HOME.lng + 0.025 };
  const technician = await world.technician({
    at,
    insuranceExpiry: `${new Date().getFullYear() + 1}-06-30`,
    callOutFeeMinor: 8900,
    hourlyRateMinor: 12000,
  });
  const job = { requester: maya, technician, address: ADDRESS, category: 'burst_pipe' };
  const { id } = await world.job({ ...job, status: 'en_route' });
  await technician.moveTo(at);
  await picture('tracking', `/requests/${id}`, 'is on the way');

  const alert = await sendAlert(maya, 'safe', { ...HOME, note: 'The water is off. All fine.' });
  await picture('alert', `/alerts/${alert.id}`, 'SMS sent');
});
