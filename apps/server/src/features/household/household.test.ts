import { householdRoutes } from '@repair/contract/household';
import { describe, expect, test } from 'vitest';

import { DAY } from '#platform/clock';
import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';
import { HOME } from '#testing/world';

const { get, save, confirm, regenerateQr, confirmSticker, preview } = householdRoutes;
const world = useTestServer();

const PROFILE = {
  address: '12 Elm Street, Cambridge, MA 02139',
  occupants: [
    { label: 'Ada', ageBand: 'senior', medical: 'Uses oxygen' },
    { label: 'Ben', ageBand: 'child' },
  ],
  pets: 'One cat',
  shutoffs: 'Water: under the sink',
  hazards: 'Propane in the garage',
  accessNote: 'Lockbox 4471',
};

describe('the profile', () => {
  test('starts with safe defaults, keeps omitted fields and keeps its code', async () => {
    const ada = await world.person();
    for (const route of [get, preview, confirm, regenerateQr, confirmSticker]) {
      expect(await ada.outcome(route)).toBe('404 not_found');
      expect(await world.stranger.outcome(route)).toBe('401 signed_out');
    }
    expect(await ada.outcome(save, { body: { pets: 'A dog' } })).toBe('400 address_required');

    const first = await ada.call(save, { body: PROFILE });
    expect(first).toMatchObject({ ...PROFILE, version: 1, qrEdition: 1, stickerOutdated: false });
    expect(first.publicFields).toEqual([
      'address',
      'occupantAges',
      'pets',
      'shutoffs',
      'hazards',
      'updatedAt',
    ]);
    expect(Buffer.from(first.qrUrl.split('/').at(-1), 'base64url')).toHaveLength(16);

    await ada.call(save, { body: { pets: '', hazards: '  Solar panels ' } });
    const second = await ada.call(get);
    expect(second).toEqual({ ...first, pets: '', hazards: 'Solar panels', version: 2 });
    expect(await ada.call(save, { body: second })).toEqual({ ...second, version: 3 });
    expect(await (await world.person()).outcome(get)).toBe('404 not_found');
  });

  test.each([
    [{ publicFields: ['address', 'ownerPhone'] }, 'publicFields.1'],
    [{ occupants: [{ label: 'Ada', ageBand: 'elderly' }] }, 'occupants.0.ageBand'],
    [{ occupants: Array(31).fill(PROFILE.occupants[1]) }, 'occupants'],
    [{ address: '   ' }, 'address'],
    [{ hazards: 'x'.repeat(2001) }, 'hazards'],
    [{ pets: 'cat\0' }, 'pets'],
    [{ lat: 42 }, 'lat'],
  ])('refuses bad input %#, names the field and saves nothing', async (changes, field) => {
    const ada = await world.person();
    const saved = await ada.call(save, { body: PROFILE });
    const { status, body } = await ada.attempt(save, { body: { shutoffs: 'New', ...changes } });
    expect([status, body.error.field]).toEqual([400, field]);
    expect(await ada.call(get)).toEqual(saved);
  });

  test('keeps a position only as long as its address', async () => {
    const ada = await world.person();
    const saving = (body) => ada.call(save, { body });
    const pinned = { ...HOME, precision: 'address' };
    expect(await saving(PROFILE)).toMatchObject({ precision: 'postcode' });
    expect(await saving(HOME)).toMatchObject(pinned);
    expect(await saving(PROFILE)).toMatchObject(pinned);

    expect(await saving({ address: 'The blue house', pets: 'Two cats' })).toMatchObject({
      address: 'The blue house',
      pets: 'Two cats',
      lat: null,
      lng: null,
      precision: null,
    });
    expect((await saving({ address: '1 Main St, Seattle, WA 98101' })).lat).toBeCloseTo(47.6, 1);
  });

  test('lets one of two phones win, on the first save too, and tells the other', async () => {
    const ada = await world.person();
    const otherPhone = await openSocket(ada);
    for (const version of [0, 1]) {
      const pets = ['A cat', 'A dog'];
      const outcomes = await Promise.all(
        pets.map((pet) => ada.outcome(save, { body: { ...PROFILE, pets: pet, version } })),
      );
      expect(outcomes.toSorted()).toEqual(['200', '409 edited_elsewhere']);
      expect((await ada.call(get)).pets).toBe(pets[outcomes.indexOf('200')]);
    }
    expect(await otherPhone.next('refresh')).toMatchObject({ topic: 'household' });
  });

  test('asks for confirmation every six months', async () => {
    const ada = await world.person();
    await ada.call(save, { body: PROFILE });
    const after = async (days) => {
      await world.advance(days * DAY);
      const again = await world.person({ phone: ada.phone });
      return [(await again.call(get)).confirmDue, (await world.sent(ada.id)).length];
    };
    expect(await after(179)).toEqual([false, 0]);
    expect(await after(4)).toEqual([true, 1]);
    expect(await after(30)).toEqual([true, 1]);
    expect(await after(160)).toEqual([true, 2]);

    await (await world.person({ phone: ada.phone })).call(confirm);
    expect(await after(179)).toEqual([false, 2]);
    expect(await after(6)).toEqual([true, 3]);
    expect((await world.sent(ada.id))[0].text).toContain('still right');
  });
});

test('regenerating raises the edition, and reminds until the sticker is replaced', async () => {
  const ada = await world.person();
  const before = await ada.call(save, { body: PROFILE });
  const after = await ada.call(regenerateQr);
  expect(after).toEqual({ ...before, qrUrl: after.qrUrl, qrEdition: 2, stickerOutdated: true });
  expect(after.qrUrl).not.toBe(before.qrUrl);
  expect((await ada.call(save, { body: { pets: '' } })).stickerOutdated).toBe(true);
  expect((await ada.call(confirmSticker)).stickerOutdated).toBe(false);

  const move = { address: '3 Oak Lane', regenerateQr: true };
  expect(await ada.outcome(save, { body: { ...move, version: 1 } })).toBe('409 edited_elsewhere');
  expect((await ada.call(get)).qrUrl).toBe(after.qrUrl);
  expect(await ada.call(save, { body: move })).toMatchObject({
    address: '3 Oak Lane',
    qrEdition: 3,
  });
});
