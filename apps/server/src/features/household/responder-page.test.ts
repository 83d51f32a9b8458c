import { householdRoutes, PUBLIC_FIELDS } from '@repair/contract/household';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MINUTE } from '#platform/clock';
import { transact } from '#platform/work';
import { useTestServer } from '#testing/test-server';
import { HOME } from '#testing/world';

import { revokeQrCode } from './qr-codes';
import { DEAD_CODES_PER_CLIENT, READS_PER_MINUTE } from './reader-limits';

const { get, save, regenerateQr, preview } = householdRoutes;
const world = useTestServer();

const PROFILE = {
  ...HOME,
  address: '12 Elm Street, Apt 3, Cambridge, MA 02139',
  occupants: [
    { label: 'Rosa Rivera', ageBand: 'senior', medical: 'Uses oxygen. Allergic to penicillin.' },
    { label: 'Ben Rivera', ageBand: 'child', medical: 'Asthma inhaler in his backpack' },
    { label: 'Ada Rivera', ageBand: 'adult' },
  ],
  pets: 'One cat, hides under the bed',
  shutoffs: 'Water: basement, left of the stairs. Gas: at the meter.',
  hazards: 'Propane tanks in the garage',
  accessNote: 'Lockbox by the side door, code 4471',
};

const VALUES = {
  address: [PROFILE.address],
  occupantNames: PROFILE.occupants.map(({ label }) => label),
  occupantAges: ['Senior', 'Child', 'Adult'],
  medical: PROFILE.occupants.flatMap(({ medical }) => medical ?? []),
  pets: [PROFILE.pets],
  shutoffs: [PROFILE.shutoffs],
  hazards: [PROFILE.hazards],
  accessNote: [PROFILE.accessNote],
  updatedAt: ['January 6, 2027'],
};

const scan = (url, options?) => world.stranger.fetch(url, options);
const unknownCode = (index) => `/responder/${String(index).padStart(22, 'A')}`;

async function household(changes = {}) {
  const owner = await world.person();
  return { owner, ...(await owner.call(save, { body: { ...PROFILE, ...changes } })) };
}

test('for every subset of fields, shows each public value and no private one', async () => {
  const { owner, id, qrUrl } = await household();
  for (let subset = 0; subset < 2 ** PUBLIC_FIELDS.length; subset++) {
    const chosen = PUBLIC_FIELDS.filter((_, bit) => subset & (1 << bit));
    await world.db.updateTable('households').set({ public_fields: chosen }).execute();
    const { text } = await scan(qrUrl);
    for (const field of PUBLIC_FIELDS) {
      const shown = VALUES[field].filter((value) => text.includes(value));
      expect(shown, `${field} of ${chosen}`).toEqual(chosen.includes(field) ? VALUES[field] : []);
    }
    for (const secret of [id, owner.id, owner.phone, String(HOME.lat)]) {
      expect(text).not.toContain(secret);
    }
  }
}, 120_000);

test('keeps anything typed as text', async () => {
  const { owner, qrUrl } = await household({ publicFields: PUBLIC_FIELDS });
  const markup = ['<script>', '</p>', '"', "'", '&amp;', '<!--', '{{count}}', '$t(a)', 'é', '火'];
  const typed = fc.string({ unit: fc.constantFrom(...markup), minLength: 1, maxLength: 8 });
  const pageWith = async (text) => {
    const notes = { address: text, pets: text, shutoffs: text, hazards: text, accessNote: text };
    const occupants = [{ label: text, ageBand: 'adult', medical: text }];
    await owner.call(save, { body: { ...HOME, ...notes, occupants } });
    return (await scan(qrUrl)).text;
  };
  const plain = await pageWith('PLAIN');
  const decode = (page) => page.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  await fc.assert(
    fc.asyncProperty(typed, async (text) => {
      const page = await pageWith(text);
      expect(page.match(/<[^>]*>/g)).toEqual(plain.match(/<[^>]*>/g));
      expect(decode(page)).toBe(decode(plain).replaceAll('PLAIN', () => text));
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('is one small document, urgent facts first, that nothing may keep or follow', async () => {
  const { owner, qrUrl } = await household({ publicFields: PUBLIC_FIELDS });
  const { text, bytes, headers } = await scan(qrUrl);
  const headings = (page) => [...page.matchAll(/<h2>(.*?)<\/h2>/g)].map(([, title]) => title);
  expect(headings(text).slice(0, 3)).toEqual(['Medical notes', 'Hazards', '3 people live here']);
  expect(bytes.length).toBeLessThan(5000);
  expect(text).not.toMatch(/<script|src=|url\(|@import|@font-face|http/);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
  expect((await owner.call(preview)).html).toBe(text);

  await owner.call(save, { body: { occupants: [], pets: '', hazards: ' ', accessNote: '' } });
  expect(headings((await scan(qrUrl)).text)).toEqual(['Utility shutoffs', 'Address']);
  await owner.call(save, { body: { publicFields: [] } });
  expect((await scan(qrUrl)).text).toContain('has not shared any details');
});

test('answers revoked, deleted, unknown and malformed codes alike', async () => {
  const [revoked, deleted] = [await household(), await household()];
  const { qrUrl } = await revoked.owner.call(regenerateQr);
  await transact(world.context, (work) => revokeQrCode(work, deleted.owner.id));

  const unknown = await scan(unknownCode(1));
  expect(unknown.text).toContain('<h1>Code no longer valid</h1>');
  for (const url of [revoked.qrUrl, deleted.qrUrl, '/responder/%00', qrUrl.slice(0, -1)]) {
    const { status, text, headers } = await scan(url);
    expect([status, text]).toEqual([404, unknown.text]);
    expect({ ...headers, date: '' }).toEqual({ ...unknown.headers, date: '' });
  }
  expect((await scan(qrUrl)).status).toBe(200);
});

test('stops a guesser early, and never a crew at the same address', async () => {
  const [{ qrUrl }, neighbour] = [await household(), await household()];
  for (let guess = 0; guess < DEAD_CODES_PER_CLIENT.limit; guess++) {
    expect((await scan(unknownCode(guess))).status).toBe(404);
  }
  const refused = await scan(unknownCode(99));
  expect(refused).toMatchObject({ status: 429, headers: { 'retry-after': '600' } });
  expect(refused.text).toMatch(/^<!doctype html>.*A current code still works/s);

  for (let read = 0; read < READS_PER_MINUTE; read++) expect((await scan(qrUrl)).status).toBe(200);
  expect(await scan(qrUrl)).toMatchObject({ status: 429, text: expect.stringMatching(/Reload/) });
  expect((await scan(neighbour.qrUrl)).status).toBe(200);
  await world.advance(MINUTE);
  expect((await scan(qrUrl)).status).toBe(200);
}, 120_000);

test('tells the owner of scans, at most once in 10 minutes, and not of their own', async () => {
  const { owner, qrUrl } = await household();
  const counts = async () => {
    await world.server.catchUp();
    return [(await owner.call(get)).scans.length, (await world.sent(owner.id)).length];
  };
  await Promise.all([owner.call(preview), owner.fetch(qrUrl), scan(qrUrl, { method: 'HEAD' })]);
  expect(await counts()).toEqual([0, 0]);

  await Promise.all(Array.from({ length: 8 }, () => scan(qrUrl)));
  expect(await counts()).toEqual([1, 1]);
  await world.advance(9 * MINUTE);
  await scan(qrUrl);
  expect(await counts()).toEqual([2, 1]);
  await world.advance(MINUTE);
  await scan(qrUrl);
  expect(await counts()).toEqual([3, 2]);
  expect(await owner.call(get)).toMatchObject({
    version: 1,
    scans: ['02:10', '02:09', '02:00'].map((time) => `2027-01-06T${time}:00.000Z`),
  });
});
