import { randomUUID } from 'node:crypto';

import { accountRoutes } from '@repair/contract/accounts';
import { chatRoutes } from '@repair/contract/chat';
import { communityRoutes, planRoutes, residentRoutes } from '@repair/contract/community';
import { householdRoutes } from '@repair/contract/household';
import { mediaRoutes } from '@repair/contract/media';
import { networkRoutes } from '@repair/contract/network';
import { demoPaymentRoutes, paymentRoutes } from '@repair/contract/payments';
import { requestRoutes } from '@repair/contract/requests';
import { reviewRoutes } from '@repair/contract/reviews';
import { technicianRoutes } from '@repair/contract/technicians';

import { addContact, linkSentTo, personWithApp, sendAlert } from '../alerts';
import { jpeg } from '../photos';
import { HOME, north } from '../world';

export const LINES = [{ label: 'Call-out', amountMinor: 15_000 }];

/** Words that the scene stores, each with the only people who may ever be shown it. */
const SECRETS = {
  'takes warfarin': ['owner'],
  'key under the gnome': ['owner'],
  'ceiling is bulging': ['owner', 'technician'],
  'buzzer is broken': ['owner', 'technician'],
  'mind the wet stairs': ['owner', 'technician'],
  'cellar is filling': ['owner'],
  'locked out barefoot': ['owner', 'support'],
  'my landlord is angry': ['owner', 'support'],
  'charged me twice over': ['owner', 'support'],
  'trapped in the attic': ['owner', 'relative'],
  'Penthouse Zeta': ['owner', 'manager'],
};

const lastPart = (link) => link.split('/').at(-1);

async function signedOut(world) {
  const person = await world.person();
  await person.call(accountRoutes.signOut);
  return person;
}

async function newManager(world) {
  const person = await world.person({ displayName: 'Mia Manager' });
  await person.call(planRoutes.buy, { body: { plan: 'small' } });
  return person;
}

async function addUnit(manager, label) {
  const body = { label, address: '1 Main Street', ...HOME };
  const params = await manager.call(communityRoutes.addUnit, { body });
  return manager.call(communityRoutes.invite, { params });
}

async function building({ owner, manager, otherManager }) {
  const unit = await addUnit(manager, 'Penthouse Zeta');
  await owner.call(residentRoutes.join, { body: { inviteCode: unit.invite.code } });
  await addUnit(otherManager, 'Flat 1');
  const { check } = await manager.call(communityRoutes.startCheck, { body: {} });
  return { unit, check, emptyUnit: await addUnit(manager, 'Flat 2') };
}

async function home(world, { owner, relative, neighbour }) {
  const { qrUrl } = await owner.call(householdRoutes.save, {
    body: {
      address: '1 Main Street',
      ...HOME,
      occupants: [{ label: 'Ada', ageBand: 'adult', medical: 'takes warfarin' }],
      accessNote: 'key under the gnome',
    },
  });
  await neighbour.call(householdRoutes.save, { body: { address: '3 Main Street', ...north(0.1) } });
  await addContact(neighbour, 'Aunt', world.newPhone());
  const mum = await addContact(owner, 'Mum', world.newPhone());
  await addContact(owner, 'Ben', relative.phone);
  const alert = await sendAlert(owner, 'help_needed', { note: 'trapped in the attic' });
  return {
    alert,
    contact: mum,
    qrToken: lastPart(qrUrl),
    alertToken: lastPart(await linkSentTo(world, mum.phone)),
    membership: (await relative.call(networkRoutes.memberships)).items[0],
    invite: await neighbour.call(networkRoutes.invite),
  };
}

async function pastJobs(world, { owner, technician }) {
  const finish = () => world.job({ status: 'completed', requester: owner, technician });
  async function bill() {
    const { id } = await finish();
    await technician.call(paymentRoutes.sendAmount, { params: { id }, body: { lines: LINES } });
    return { id };
  }
  const [unbilled, billed, paying, paid] = [
    await finish(),
    await bill(),
    await bill(),
    await bill(),
  ];
  const payment = await owner.call(paymentRoutes.pay, { params: paying, body: {} });
  const settled = await owner.call(paymentRoutes.pay, { params: paid, body: {} });
  await world.stranger.call(demoPaymentRoutes.choose, {
    params: settled,
    body: { status: 'paid' },
  });
  await world.advance(120);
  await owner.call(reviewRoutes.save, { params: paid, body: { stars: 5, text: 'Quick and tidy' } });
  await owner.call(paymentRoutes.question, {
    params: paid,
    body: { reason: 'charged me twice over' },
  });
  return { unbilled, billed, paid, payment };
}

/** `left` takes the job and leaves it, `offered` declines it, and `technician` is now on it. */
async function openRequests(world, { owner, technician, left, offered }) {
  await left.moveTo(north(1));
  await offered.moveTo(north(2));
  const job = await world.submit(owner, {
    description: 'ceiling is bulging',
    accessDetails: 'buzzer is broken',
  });
  await left.accept();
  await left.call(requestRoutes.withdraw, { params: job, body: { reason: 'Flat tyre' } });
  await offered.decline();
  await technician.accept();
  const waiting = await world.submit(owner, { description: 'cellar is filling', ...north(2) });
  const unmatched = await world.submit(owner, { description: 'locked out barefoot', ...north(60) });
  return { job, waiting, unmatched, offer: (await offered.work()).offer };
}

async function conversations({ owner }, job) {
  const file = await jpeg();
  const say = (params, body) => owner.call(chatRoutes.send, { params, body });
  const [supportThread] = (await owner.call(chatRoutes.threads)).items;
  const chatPhoto = await owner.call(mediaRoutes.upload, { query: { threadId: job.id }, file });
  return {
    file,
    supportThread,
    chatPhoto,
    photo: await owner.call(mediaRoutes.upload, {
      query: { requestId: job.id, id: randomUUID() },
      file,
    }),
    message: await say(job, { body: 'mind the wet stairs', photoUrl: chatPhoto.url }),
    supportMessage: await say(supportThread, { body: 'my landlord is angry' }),
  };
}

/** One household, the `owner`'s, with something of every kind, and the people around it. */
export async function buildScene(world) {
  const cast = {
    stranger: world.stranger,
    signedOut: await signedOut(world),
    owner: await world.person(),
    relative: await personWithApp(world),
    neighbour: await world.person(),
    technician: await world.technician(),
    offered: await world.technician({ at: null }),
    left: await world.technician({ at: null }),
    applicant: await world.technician({ at: null, approved: false }),
    manager: await newManager(world),
    otherManager: await newManager(world),
    support: await world.support(),
  };
  const things = {
    ...(await building(cast)),
    ...(await pastJobs(world, cast)),
    ...(await home(world, cast)),
    ...(await openRequests(world, cast)),
  };
  return {
    cast,
    ...things,
    ...(await conversations(cast, things.job)),
    document: (await cast.applicant.call(technicianRoutes.get)).documents[0],
    secrets: {
      ...SECRETS,
      [cast.owner.phone]: ['owner'],
      [cast.technician.phone]: ['technician'],
      [things.contact.phone]: ['owner'],
      [things.qrToken]: ['owner'],
      [things.emptyUnit.invite.code]: ['manager'],
    },
  };
}
