import assert from 'node:assert/strict';

import { chatRoutes } from '@repair/contract/chat';
import { communityRoutes, planRoutes } from '@repair/contract/community';
import { householdRoutes } from '@repair/contract/household';
import { mediaRoutes } from '@repair/contract/media';
import { demoPaymentRoutes, paymentRoutes } from '@repair/contract/payments';
import { requestRoutes } from '@repair/contract/requests';
import { reviewRoutes } from '@repair/contract/reviews';

import { family, readAlert, sendAlert } from './alerts';
import { createClient } from './client';
import { jpeg } from './photos';
import { HOME } from './world';

const ADDRESS = '11 Quillon Ave, Cambridge, MA 02139';
const MEDICAL = 'Insulin, "top" shelf \\ 胰岛素 🧊';
const MESSAGE = 'The valve is behind the boiler';

const pathOf = (url) => new URL(url, 'http://server').pathname;

/** Uses most of the product on a demo server, and gives what `checkLivedIn` needs, as JSON. */
export async function liveIn(world) {
  const { ada } = await family(world);
  const occupants = [{ label: 'Nan', ageBand: 'senior', medical: MEDICAL }];
  const revoked = await ada.call(householdRoutes.save, {
    body: { address: ADDRESS, ...HOME, occupants, publicFields: ['address', 'medical'] },
  });
  const { qrUrl } = await ada.call(householdRoutes.regenerateQr);
  const alert = await sendAlert(ada, 'help_needed', HOME);

  const { id, technician } = await world.job({ requester: ada, status: 'on_site' });
  const params = { id };
  const photo = await ada.call(mediaRoutes.upload, {
    query: { requestId: id },
    file: await jpeg(),
  });
  await ada.call(chatRoutes.send, { params, body: { body: MESSAGE } });
  await technician.setStatus(id, 'completed');
  const lines = [{ label: 'Valve', amountMinor: 12_000 }];
  await technician.call(paymentRoutes.sendAmount, { params, body: { lines } });
  const payment = await ada.call(paymentRoutes.pay, { params, body: {} });
  await ada.call(demoPaymentRoutes.choose, { params: payment, body: { status: 'paid' } });
  await ada.call(reviewRoutes.save, { params, body: { stars: 5, text: 'Quick and kind' } });

  const manager = await world.person({ displayName: 'Mia Chen' });
  await manager.call(planRoutes.buy, { body: { plan: 'small' } });
  await manager.call(communityRoutes.addUnit, { body: { label: '1A', address: ADDRESS, ...HOME } });
  await world.submit(manager, { category: 'lockout' });
  const offered = await world.submit(ada);

  return {
    sessions: { ada: ada.token, manager: manager.token },
    paths: { qr: pathOf(qrUrl), revokedQr: pathOf(revoked.qrUrl), photo: pathOf(photo.url) },
    photoBytes: (await ada.fetch(photo.url)).bytes.toString('base64'),
    ids: { alert: alert.id, paid: id, offered: offered.id },
  };
}

/** Checks that a demo server still has what `liveIn` made, and carries on from there. */
export async function checkLivedIn(world, { sessions, paths, photoBytes, ids }) {
  const ada = createClient(world.url, sessions.ada);
  const read = (route, id?) => ada.call(route, { params: { id } });

  assert.match((await world.stranger.fetch(paths.qr)).text, /胰岛素/);
  assert.equal((await world.stranger.fetch(paths.revokedQr)).status, 404);
  assert.equal((await read(householdRoutes.get)).occupants[0].medical, MEDICAL);
  assert.equal((await ada.fetch(paths.photo)).bytes.toString('base64'), photoBytes);
  assert.equal((await readAlert(ada, { id: ids.alert })).deliveries.length, 2);
  assert.equal((await read(chatRoutes.messages, ids.paid)).items[0].body, MESSAGE);
  assert.equal((await read(reviewRoutes.get, ids.paid)).review.stars, 5);
  const units = await createClient(world.url, sessions.manager).call(communityRoutes.listUnits);
  assert.equal(units.items[0].label, '1A');

  await world.advance(61);
  const { status, lat, lng } = await read(requestRoutes.get, ids.paid);
  assert.deepEqual({ status, lat, lng }, { status: 'paid', ...HOME });
  assert.equal((await read(requestRoutes.get, ids.offered)).status, 'unmatched');
  assert.equal((await world.submit(ada, { category: 'burst_pipe' })).status, 'dispatched');
}
