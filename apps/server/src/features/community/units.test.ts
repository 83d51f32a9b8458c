import { randomUUID } from 'node:crypto';

import { alertRoutes } from '@repair/contract/alerts';
import { chatRoutes } from '@repair/contract/chat';
import { communityRoutes, residentRoutes } from '@repair/contract/community';
import { deletionRoutes } from '@repair/contract/deletion';
import { householdRoutes } from '@repair/contract/household';
import { requestRoutes } from '@repair/contract/requests';
import { expect, test } from 'vitest';

import { addContact } from '#testing/alerts';
import { ADDRESS, manager } from '#testing/community';
import { useTestServer } from '#testing/test-server';
import { HOME, north } from '#testing/world';

const world = useTestServer();
const DAY = 24 * 3600;
const NO_PIN = { lat: undefined, lng: undefined };

const join = (person, inviteCode) => person.outcome(residentRoutes.join, { body: { inviteCode } });
const residencyOf = async (person) => (await person.call(residentRoutes.get)).residency;
const answer = (person, status, id?) =>
  person.outcome(residentRoutes.answer, { body: { status, id } });
const firstUnit = async (mona) => (await mona.dashboard()).units[0];
const textsTo = async (to) => (await world.sent(to)).map(({ text }) => text);

test('units are placed, edited and removed, by their own manager only', async () => {
  const [mona, rival] = [await manager(world), await manager(world)];
  const unit = await mona.addUnit({ label: ' Flat 10 ' });
  const lost = await mona.addUnit({ label: 'Flat 2', address: 'Nowhere at all', ...NO_PIN });
  expect(lost.place).toBeNull();
  expect((await mona.dashboard()).units.map(({ label }) => label)).toEqual(['Flat 2', 'Flat 10']);
  const raise = { params: { id: lost.id }, body: { category: 'fire' } };
  expect(await mona.outcome(communityRoutes.raiseRequest, raise)).toMatch(/^422/);

  const edit = ({ id }) =>
    mona.call(communityRoutes.editUnit, { params: { id }, body: { label: 'A', address: ADDRESS } });
  expect((await edit(unit)).place).toEqual({ ...HOME, precision: 'address' });
  expect((await edit(lost)).place.precision).toBe('postcode');

  const add = (who, fields) => who.outcome(communityRoutes.addUnit, { body: who.unitBody(fields) });
  expect(await add(mona, { label: ' ' })).toBe('400 invalid_input');
  expect(await add(mona, { lng: undefined })).toBe('400 invalid_input');
  expect(await add(mona, { id: unit.id })).toBe('409 id_reused');
  expect(await add(rival, { id: unit.id })).toBe('404 not_found');
  const check = await mona.startCheck();
  for (const route of Object.values(communityRoutes).filter(({ params }) => params)) {
    const params = { id: route === communityRoutes.endCheck ? check.id : unit.id };
    const body = route.body && { ...rival.unitBody(), category: 'fire' };
    expect(await rival.outcome(route, { params, body }), route.path).toBe('404 not_found');
  }
  expect((await rival.dashboard()).units).toEqual([]);
});

test("a request for a unit is dispatched without the manager's own home notes", async () => {
  const mona = await manager(world);
  await mona.call(householdRoutes.save, { body: { address: ADDRESS, ...HOME, pets: 'Her dog' } });
  const { id } = await mona.addUnit();
  const technician = await world.technician();
  const input = { params: { id }, body: { id: randomUUID(), category: 'burst_pipe' } };
  await mona.call(communityRoutes.raiseRequest, input);
  await mona.call(communityRoutes.raiseRequest, input);
  await technician.accept();
  const job = { address: ADDRESS, accessDetails: 'Flat 1', ...HOME, home: null };
  expect((await technician.work()).job).toMatchObject(job);
  expect((await firstUnit(mona)).openRequests).toMatchObject([
    { id: input.body.id, status: 'accepted', raisedByManager: true },
  ]);
  await mona.call(communityRoutes.removeUnit, { params: { id } });
  expect((await technician.work()).job).toMatchObject(job);
});

test('an invite is read first, works once, and ends when replaced or old', async () => {
  const mona = await manager(world);
  const [unit, next] = await mona.addUnits(2);
  const people = await Promise.all([1, 2, 3].map(() => world.person()));
  const replaced = await mona.invite(unit);
  const code = await mona.invite(unit);
  expect(await join(people[0], replaced)).toBe('404 unit_invite_unknown');
  const typed = ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase();
  expect(await people[0].call(residentRoutes.preview, { body: { inviteCode: typed } })).toEqual({
    label: 'Flat 1',
    address: ADDRESS,
    managerName: 'Mona Greer',
  });
  expect((await firstUnit(mona)).resident).toBeNull();

  const outcomes = await Promise.all(people.map((person) => join(person, typed)));
  expect([...outcomes].sort()).toEqual(['200', ...Array(2).fill('404 unit_invite_unknown')]);
  const resident = people[outcomes.indexOf('200')];
  const params = { id: unit.id };
  expect(await mona.outcome(communityRoutes.invite, { params })).toBe('409 unit_occupied');
  const later = await mona.invite(next);
  expect(await join(resident, later)).toBe('409 already_resident');

  await mona.call(communityRoutes.removeResident, { params });
  expect(await residencyOf(resident)).toBeNull();
  expect(await textsTo(resident.id)).toEqual([expect.stringContaining('removed you')]);
  await world.advance(14 * DAY);
  expect(await join(resident, later)).toBe('404 unit_invite_unknown');
  for (let guess = 1; guess < 30; guess++) await join(resident, 'WRONG');
  expect(await join(resident, await mona.invite(next))).toBe('429 rate_limited');
});

test("the manager sees a status and the unit's requests, from joining until leaving", async () => {
  const [mona, ada] = [await manager(world), await world.person()];
  const unit = await mona.addUnit();
  const occupants = [{ label: 'Secret Sam', ageBand: 'child', medical: 'Secret insulin' }];
  await ada.call(householdRoutes.save, { body: { address: 'Secret St', ...north(9), occupants } });
  await addContact(ada, 'Mum', world.newPhone());
  const alert = (status) =>
    ada.call(alertRoutes.send, { body: { status, note: 'Secret note', lat: 11.5, lng: 12.5 } });
  await alert('help_needed');
  await world.submit(ada);
  await mona.moveIn(unit, ada);
  expect(await firstUnit(mona)).toMatchObject({ safety: null, openRequests: [] });

  await world.advance(5);
  const sent = await alert('safe');
  const here = await world.submit(ada, { description: 'Secret leak', ...north(0.05) });
  await world.submit(ada, north(9));
  await world.advance(5);
  const seen = await firstUnit(mona);
  expect(seen).toMatchObject({
    resident: { name: 'Ada Rivera' },
    safety: { status: 'safe', at: sent.createdAt, ageSeconds: 5 },
    openRequests: [{ id: here.id, category: 'water_damage', raisedByManager: false }],
  });
  expect(JSON.stringify(seen)).not.toMatch(/Secret|11\.5|\+1617/);
  for (const route of [requestRoutes.get, chatRoutes.messages])
    expect(await mona.outcome(route, { params: { id: here.id } })).toBe('404 not_found');

  const moved = { params: { id: unit.id }, body: mona.unitBody(north(9)) };
  expect((await mona.call(communityRoutes.editUnit, moved)).openRequests).toEqual(
    seen.openRequests,
  );
  await ada.call(residentRoutes.leave);
  const empty = { safety: null, openRequests: [] };
  expect(await firstUnit(mona)).toMatchObject({ ...empty, resident: null });
  expect(await answer(ada, 'safe')).toBe('404 not_found');
  await mona.moveIn(unit, ada);
  expect(await firstUnit(mona)).toMatchObject(empty);
});

test('a safety check asks every unit, counts only later word, and puts help first', async () => {
  const mona = await manager(world);
  const residents = [];
  for (const unit of (await mona.addUnits(5)).slice(0, 4)) residents.push(await mona.moveIn(unit));
  const [early, silent, hurt, direct] = residents;
  const mum = world.newPhone();
  for (const person of [hurt, direct]) await addContact(person, 'Mum', mum);
  await answer(early, 'safe');

  const body = { id: randomUUID() };
  await mona.call(communityRoutes.startCheck, { body });
  const { check } = await mona.call(communityRoutes.startCheck, { body });
  expect(check.counts).toEqual({ help_needed: 0, no_reply: 5, safe: 0 });
  for (const { id } of residents)
    expect(await textsTo(id)).toEqual([expect.stringContaining('is safe')]);

  // No contacts, and within a minute of saying the same.
  expect(await answer(early, 'safe')).toBe('200');
  await world.advance(1);
  const id = randomUUID();
  for (const repeat of [id, id, undefined]) await answer(hurt, 'help_needed', repeat);
  expect(await textsTo(mum)).toEqual([expect.stringContaining('needs help')]);
  expect(await textsTo(mona.id)).toEqual([expect.stringContaining('Flat 3')]);
  await direct.call(alertRoutes.send, { body: { status: 'safe' } });

  const dashboard = await mona.dashboard();
  expect(dashboard.check.counts).toEqual({ help_needed: 1, no_reply: 2, safe: 2 });
  expect(dashboard.units.map(({ label, reply }) => `${label} ${reply}`)).toEqual([
    'Flat 3 help_needed',
    'Flat 2 no_reply',
    'Flat 5 no_reply',
    'Flat 1 safe',
    'Flat 4 safe',
  ]);
  expect((await residencyOf(early)).check.reply).toBe('safe');

  const second = await mona.startCheck();
  expect(second.counts).toEqual({ help_needed: 0, no_reply: 5, safe: 0 });
  await mona.call(communityRoutes.endCheck, { params: { id: check.id } });
  expect((await residencyOf(silent)).check).toMatchObject({ id: second.id, reply: 'no_reply' });
  await mona.call(communityRoutes.endCheck, { params: { id: second.id } });
  expect((await residencyOf(silent)).check).toBeNull();
  expect(await firstUnit(mona)).toMatchObject({ label: 'Flat 3', reply: null });

  await mona.startCheck();
  await world.advance(3 * DAY);
  expect((await mona.dashboard()).check).toBeNull();
});

test('help, safe and help again within a minute ends as help', async () => {
  const mona = await manager(world);
  const ada = await mona.moveIn(await mona.addUnit());
  await mona.startCheck();
  for (const status of ['help_needed', 'safe', 'help_needed']) {
    await world.advance(5);
    expect(await answer(ada, status)).toBe('200');
    expect(await firstUnit(mona)).toMatchObject({ reply: status, safety: { ageSeconds: 0 } });
  }
  expect(await answer(ada, 'safe')).toBe('429 alert_too_soon');
  expect((await firstUnit(mona)).reply).toBe('help_needed');
  expect(await textsTo(mona.id)).toHaveLength(2);
});

test('the manager hears once of an ordinary call for help, unless it came before joining', async () => {
  const [mona, ada] = [await manager(world), await world.person()];
  await addContact(ada, 'Mum', world.newPhone());
  const callForHelp = () => ada.call(alertRoutes.send, { body: { status: 'help_needed' } });
  await callForHelp();
  await mona.moveIn(await mona.addUnit(), ada);
  await world.advance(60);
  expect(await textsTo(mona.id)).toEqual([]);

  await callForHelp();
  await world.advance(2);
  await answer(ada, 'help_needed');
  await world.advance(2);
  expect(await textsTo(mona.id)).toEqual([expect.stringContaining('Flat 1')]);
});

test('deleting an account ends a residency, or a whole organisation, at once', async () => {
  const mona = await manager(world);
  const [ada, ben] = await Promise.all((await mona.addUnits(2)).map((unit) => mona.moveIn(unit)));
  await ada.call(deletionRoutes.deleteMe);
  expect((await firstUnit(mona)).resident).toBeNull();
  await mona.call(deletionRoutes.deleteMe);
  expect(await residencyOf(ben)).toBeNull();
});
