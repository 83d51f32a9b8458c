import { accountRoutes } from '@repair/contract/accounts';
import { alertRoutes } from '@repair/contract/alerts';
import { networkRoutes } from '@repair/contract/network';

export const addContact = (owner, label, phone) =>
  owner.call(networkRoutes.add, { body: { label, phone } });

/** Someone who has the app: signed in on a device with a push token. */
export async function personWithApp(world, details = {}) {
  const person = await world.person({ displayName: 'Ben Okafor', ...details });
  const body = { pushToken: `token-${person.id}`, platform: 'ios' };
  await person.call(accountRoutes.registerDevice, { body });
  return person;
}

/** Ada, whose contacts are Ben, who has the app, and Mum, who has only a phone. */
export async function family(world) {
  const ada = await world.person();
  const ben = await personWithApp(world);
  const mum = { phone: world.newPhone() };
  const contacts = {
    ben: await addContact(ada, 'Ben', ben.phone),
    mum: await addContact(ada, 'Mum', mum.phone),
  };
  return { ada, ben, mum, contacts };
}

export const sendAlert = (sender, status, fields = {}) =>
  sender.call(alertRoutes.send, { body: { status, ...fields } });

export const readAlert = (sender, { id }) => sender.call(alertRoutes.get, { params: { id } });

export const linkIn = (text) => /http\S+$/.exec(text)[0];

/** The link in the latest text to this number. */
export const linkSentTo = async (world, phone) => linkIn((await world.sent(phone)).at(-1).text);
