import { accountRoutes } from '@repair/contract/accounts';
import { demoRoutes } from '@repair/contract/demo';
import { EARTH_RADIUS_M } from '@repair/contract/geo';
import { offerRoutes } from '@repair/contract/offers';
import { requestRoutes } from '@repair/contract/requests';
import { supportRoutes } from '@repair/contract/support';
import { technicianRoutes } from '@repair/contract/technicians';

import { createClient } from './client';

export const SUPPORT_PHONE = '+16175550100';
export const HOME = { lat: 42.367129, lng: -71.105661 };
export const PDF = { name: 'insurance.pdf', content: Buffer.from('%PDF-1.4\n%%EOF\n') };
export const BUSINESS = {
  businessName: 'Harbor Plumbing',
  licenceNo: 'PL-20417',
  insuranceExpiry: '2099-12-31',
  categories: ['water_damage', 'burst_pipe'],
};

export const north = (km, from = HOME) => ({
  lat: from.lat + ((km * 1000) / EARTH_RADIUS_M) * (180 / Math.PI),
  lng: from.lng,
});

const signInToDemo = (stranger, phone) => stranger.call(demoRoutes.signIn, { body: { phone } });

/** People and situations, made through the public API. `serve` needs a `signIn` of its own. */
export function createWorld(url, signIn = signInToDemo) {
  const stranger = createClient(url);
  let people = 0;
  let agent;

  const newPhone = () => `+1617${5552000 + people++}`;

  /** A signed-in, onboarded person: a client with `id`, `phone` and `user`. */
  async function person({ phone = newPhone(), ...changes } = {}) {
    const { token } = await signIn(stranger, phone);
    const client = createClient(url, token);
    const body = { displayName: 'Ada Rivera', onboarded: true, ...changes };
    const user = await client.call(accountRoutes.updateMe, { body });
    return { ...client, id: user.id, phone: user.phone, user };
  }

  const support = () => (agent ??= person({ phone: SUPPORT_PHONE, displayName: 'Sam Support' }));

  /** Approved, available and at `at`, unless told otherwise. Other fields are business details. */
  async function technician({
    at = north(3),
    approved = true,
    available = approved,
    displayName = 'Tom Becker',
    smsOptIn,
    ...details
  } = {}) {
    const client = await person({ role: 'technician', displayName, smsOptIn });
    await client.call(technicianRoutes.save, { body: { ...BUSINESS, ...details } });
    await client.call(technicianRoutes.addDocument, { file: PDF });
    if (approved)
      await (await support()).call(supportRoutes.approve, { params: { userId: client.id } });
    if (available) await client.call(technicianRoutes.setAvailability, { body: { available } });
    const moveTo = (fix) => client.call(technicianRoutes.reportFix, { body: fix });
    if (at) await moveTo(at);
    const work = () => client.call(offerRoutes.work);
    const answer = (route) => async () =>
      client.call(route, { params: { id: (await work()).offer.id } });
    return {
      ...client,
      moveTo,
      work,
      accept: answer(offerRoutes.accept),
      decline: answer(offerRoutes.decline),
      setStatus: (id, status) =>
        client.call(requestRoutes.setStatus, { params: { id }, body: { status } }),
    };
  }

  const submit = (requester, fields = {}) =>
    requester.call(requestRoutes.submit, {
      body: { category: 'water_damage', ...HOME, ...fields },
    });

  /** A request that a new technician has accepted and taken as far as `status`. */
  async function job({ status = 'accepted', requester, technician: given, ...fields } = {}) {
    const worker = given ?? (await technician());
    const owner = requester ?? (await person());
    const { id } = await submit(owner, fields);
    await worker.accept();
    const steps = ['en_route', 'on_site', 'completed'];
    for (const step of steps.slice(0, steps.indexOf(status) + 1)) await worker.setStatus(id, step);
    const request = await owner.call(requestRoutes.get, { params: { id } });
    return { id, request, requester: owner, technician: worker };
  }

  /** What the local Notifier was given, optionally for one user id or phone number. */
  async function sent(to?) {
    const { items } = await stranger.call(demoRoutes.outbox, {
      headers: { accept: 'application/json' },
    });
    return items.filter((item) => to === undefined || item.to === to);
  }

  return {
    url,
    stranger,
    newPhone,
    person,
    support,
    technician,
    submit,
    job,
    sent,
    advance: (advanceSeconds) =>
      stranger.call(demoRoutes.advanceClock, { body: { advanceSeconds } }),
    queue: async () => (await (await support()).call(supportRoutes.queue)).items,
  };
}
