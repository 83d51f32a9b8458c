import { accountRoutes } from '@repair/contract/accounts';
import { alertRoutes } from '@repair/contract/alerts';
import { MAX_CONTACTS, networkRoutes } from '@repair/contract/network';
import { expect, test } from 'vitest';

import { DAY } from '#platform/clock';
import { addContact, family, personWithApp, readAlert, sendAlert } from '#testing/alerts';
import { POSTGRES_URL } from '#testing/postgres';
import { useTestServer } from '#testing/test-server';

const world = useTestServer();
const contactsOf = async (owner) => (await owner.call(networkRoutes.list)).items;
const tryAdding = (owner, body) =>
  owner.outcome(networkRoutes.add, { body: { label: 'Someone', ...body } });

test('a number is one contact however it is typed, from any country', async () => {
  const ada = await world.person();
  for (const typed of ['(617) 555-0142', '617.555.0142', '+1 617 555 0142', '001 6175550142'])
    await addContact(ada, 'Mum', typed);
  for (const typed of ['+44 (0)7911 123456', '0044 7911 123456', '011 44 7911 123456'])
    await addContact(ada, 'Gran', typed);
  expect(await contactsOf(ada)).toMatchObject([
    { label: 'Mum', phone: '+16175550142', reach: 'sms' },
    { label: 'Gran', phone: '+447911123456', reach: 'sms' },
  ]);
});

test('bad contacts are refused with the cause', async () => {
  const ada = await world.person();
  expect(await tryAdding(ada, { phone: '555' })).toBe('400 phone_invalid');
  expect(await tryAdding(ada, { phone: '1 900 555 0142' })).toBe('400 phone_cannot_receive_texts');
  expect(await tryAdding(ada, { phone: ada.phone })).toBe('409 contact_is_you');
  expect(await tryAdding(ada, {})).toBe('400 invalid_input');
  expect(await tryAdding(ada, { phone: '6175550142', inviteCode: 'A' })).toBe('400 invalid_input');
  expect(await tryAdding(ada, { inviteCode: 'NOPE' })).toBe('404 invite_code_unknown');
  expect(await contactsOf(ada)).toEqual([]);
});

test('a number reveals no name, a code no number, and both make one contact', async () => {
  const ada = await world.person();
  const ben = await personWithApp(world);
  const { code } = await ben.call(networkRoutes.invite);
  const inviteCode = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  const byCode = await ada.call(networkRoutes.add, { body: { label: 'B', inviteCode } });
  expect(byCode).toEqual({
    id: byCode.id,
    label: 'B',
    phone: null,
    displayPhone: null,
    reach: 'push',
  });
  await addContact(ada, 'Neighbour', ben.phone);
  expect(await contactsOf(ada)).toEqual([
    {
      id: byCode.id,
      label: 'Neighbour',
      phone: ben.phone,
      displayPhone: '+1 617 555 2001',
      reach: 'push',
    },
  ]);

  await world.advance(DAY);
  expect(await tryAdding(ada, { inviteCode })).toBe('404 invite_code_unknown');
  for (let guess = 0; guess < 29; guess++) await tryAdding(ada, { inviteCode: `GUESS${guess}` });
  expect(await tryAdding(ada, { inviteCode })).toBe('429 rate_limited');
});

test('having the app means a signed-in device with pushes on', async () => {
  const ada = await world.person();
  const phone = world.newPhone();
  const reach = async () => (await contactsOf(ada))[0].reach;
  await addContact(ada, 'Ben', phone);
  await world.person({ phone });
  expect(await reach()).toBe('sms');
  const ben = await personWithApp(world, { phone });
  expect(await reach()).toBe('push');
  await ben.call(accountRoutes.updateMe, { body: { pushOptIn: false } });
  expect(await reach()).toBe('sms');
  await ben.call(accountRoutes.updateMe, { body: { pushOptIn: true } });
  await ben.call(accountRoutes.signOut);
  expect(await reach()).toBe('sms');
});

test('a network holds 20, adding has a daily limit, and only the owner removes', async () => {
  const ada = await world.person();
  const add = () => tryAdding(ada, { phone: world.newPhone() });
  for (let round = 0; round < 2; round++) {
    for (let count = 0; count < MAX_CONTACTS; count++) expect(await add()).toBe('200');
    expect(await add()).toBe('409 network_full');
    const contacts = await contactsOf(ada);
    expect(await tryAdding(ada, { phone: contacts[0].phone })).toBe('200');
    const other = await world.person();
    expect(await other.outcome(networkRoutes.remove, { params: contacts[0] })).toBe(
      '404 not_found',
    );
    for (const { id } of contacts) await ada.call(networkRoutes.remove, { params: { id } });
  }
  expect(await add()).toBe('429 too_many_additions');
  await world.advance(DAY);
  expect(await add()).toBe('200');
});

test('someone who leaves hears no more until they share a new code', async () => {
  const { ada, ben, contacts } = await family(world);
  const { code } = await ben.call(networkRoutes.invite);
  const before = await sendAlert(ada, 'safe');
  await world.sent();
  const { items } = await ben.call(networkRoutes.memberships);
  expect(items).toEqual([{ id: contacts.ben.id, ownerName: 'Ada Rivera' }]);
  expect(await ben.outcome(networkRoutes.leave, { params: contacts.mum })).toBe('404 not_found');
  await ben.call(networkRoutes.leave, { params: items[0] });
  expect(await ben.outcome(alertRoutes.getReceived, { params: before })).toBe('404 link_ended');

  await ada.call(networkRoutes.remove, { params: contacts.ben });
  expect((await addContact(ada, 'Ben', ben.phone)).reach).toBe('left');
  expect(await tryAdding(ada, { inviteCode: code })).toBe('404 invite_code_unknown');
  const after = await readAlert(ada, await sendAlert(ada, 'help_needed'));
  expect(after.deliveries[1]).toMatchObject({ state: 'failed', reason: 'left' });
  await world.advance(180);
  expect([...(await world.sent(ben.id)), ...(await world.sent(ben.phone))]).toHaveLength(1);

  await tryAdding(ada, { inviteCode: (await ben.call(networkRoutes.invite)).code });
  expect((await contactsOf(ada)).map(({ reach }) => reach)).toEqual(['sms', 'push']);
});

test.runIf(POSTGRES_URL)('calls made at once cannot pass a limit', async () => {
  const ada = await world.person();
  const adding = Array.from({ length: 25 }, () => tryAdding(ada, { phone: world.newPhone() }));
  await Promise.all(adding);
  expect(await contactsOf(ada)).toHaveLength(MAX_CONTACTS);
  const body = { status: 'help_needed' };
  const sending = Array.from({ length: 8 }, () => ada.outcome(alertRoutes.send, { body }));
  expect((await Promise.all(sending)).filter((outcome) => outcome === '200')).toHaveLength(1);
  expect(await world.sent()).toHaveLength(MAX_CONTACTS);
});
