import { accountRoutes } from '@repair/contract/accounts';
import { placeRoutes } from '@repair/contract/places';
import { requestRoutes } from '@repair/contract/requests';
import { supportRoutes } from '@repair/contract/support';
import { technicianRoutes } from '@repair/contract/technicians';
import { north, PDF } from '@repair/server/testing/world';
import {
  closeApp,
  network,
  openServices,
  returnToApp,
  setUpServer,
  socketReady,
} from '@testing/app';
import { fakeNetInfo } from '@testing/fakes/@react-native-community/netinfo';
import { fakeFiles } from '@testing/fakes/expo-file-system';
import { fakePush } from '@testing/fakes/expo-notifications';
import { fakeKeychain } from '@testing/fakes/expo-secure-store';
import { fakeDisk } from '@testing/fakes/react-native-mmkv';
import { waitFor } from '@testing-library/react-native';

import { call } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { sendJobStep } from '@/api/work';
import { keepFile, keptFileUri } from '@/lib/storage/kept-files';
import { signIn, signOut } from '@/services/session';
import { defineUnsentKind, discardUnsent, retryUnsent } from '@/services/unsent';
import { createAccountStore } from '@/stores/account-store';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { useQueue } from '@/stores/unsent';

const world = setUpServer();
const useDraft = createAccountStore('test-draft', { text: '' });

const status = () => useSession.getState().status;
const isOnline = () => useConnection.getState().isOnline;
const queued = () => useQueue.getState().items;
const cachedJob = () => queryClient.getQueryData(['work'])?.job;
const onDisk = () => JSON.stringify([...fakeDisk.files.values()].map(({ values }) => [...values]));
const failureOf = (promise) => promise.then(() => 'no failure').catch((error) => error);

let kilometresOut = 0;

/** Opens the app as a technician on a job, far from those of earlier tests. */
async function openOnJob() {
  const at = north((kilometresOut += 200));
  const job = await world.job({
    technician: await world.technician({ at }),
    description: 'Water through the ceiling',
    ...at,
  });
  openServices({ as: job.technician });
  await waitFor(() => expect(cachedJob()?.id).toBe(job.id));
  return job;
}

async function keepDocument() {
  fakeFiles.contents.set('file:///cache/picked.pdf', PDF.content);
  const name = await keepFile('file:///cache/picked.pdf');
  fakeFiles.contents.delete('file:///cache/picked.pdf');
  return name;
}

describe('calls', () => {
  test('a failure has a sentence to show, and neither a 403 nor no signal signs anyone out', async () => {
    openServices({ as: await world.person() });

    const forbidden = await failureOf(call(supportRoutes.queue));
    expect(forbidden).toMatchObject({ kind: 'refused', status: 403, code: 'forbidden' });
    expect(forbidden.message).toMatch(/^[A-Z].*\.$/);
    const from = { lat: 91, lng: 0 };
    const invalid = await failureOf(call(placeRoutes.eta, { body: { from, to: from } }));
    expect(invalid).toMatchObject({ status: 400, field: 'from.lat' });

    network.cut();
    const lost = await failureOf(call(accountRoutes.updateMe, { body: { address: '12 Elm St' } }));
    expect(lost).toMatchObject({ kind: 'unreachable', message: expect.stringMatching(/signal/) });
    expect(JSON.stringify(lost)).not.toContain('Elm');
    expect([status(), isOnline()]).toEqual(['signed_in', false]);

    network.restore();
    await waitFor(() => expect(isOnline()).toBe(true));
    expect(fakeNetInfo.configuration.reachabilityUrl).toMatch(/^http:\/\/127.0.0.1:\d+\/health$/);
  });

  test('a reply that arrives after the account changed is dropped', async () => {
    const next = await world.person();
    openServices({ as: await world.person() });
    const late = failureOf(call(accountRoutes.me));
    signIn(next);
    expect(await late).toMatchObject({ kind: 'cancelled' });
    expect(useSession.getState().user.id).toBe(next.id);
  });

  test('a slow call gives up at 15 s, and a socket that does not answer a ping is replaced', async () => {
    const person = await world.person();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    openServices({ as: person });
    await socketReady();

    const slow = failureOf(call(accountRoutes.me));
    returnToApp();
    const replaced = socketReady();
    jest.advanceTimersByTime(15_000);

    expect(await slow).toMatchObject({ kind: 'timed_out' });
    await replaced;
    expect(network.calls('GET /socket').length).toBeGreaterThan(1);
    expect(status()).toBe('signed_in');
  });

  test('a socket that broke unnoticed reconnects, and what was missed is fetched', async () => {
    const { id, requester } = await openOnJob();
    await waitFor(() => expect(network.calls('GET /socket')).toHaveLength(1));
    network.dropConnections();
    await requester.call(requestRoutes.cancel, { params: { id } });
    await waitFor(() => expect(cachedJob()).toBeNull());
    expect(network.calls('GET /socket').length).toBeGreaterThan(1);
  });
});

describe('a sign-in', () => {
  test('is back at once after a cold start with no signal, with its job and draft', async () => {
    const { id } = await openOnJob();
    useDraft.setState({ text: 'Gate code' });
    closeApp();
    expect([cachedJob(), useDraft.getState().text]).toEqual([undefined, '']);

    network.cut();
    for (let starts = 0; starts < 2; starts++) {
      openServices();
      expect([status(), cachedJob().id]).toEqual(['signed_in', id]);
      expect(useDraft.getState().text).toBe('Gate code');
      // A failed refetch must not cost the copy.
      await waitFor(() => expect(queryClient.getQueryState(['work']).status).toBe('error'));
      closeApp();
    }
    expect(fakeDisk.files.get('vault').encryptionKey).toHaveLength(32);
    expect(onDisk()).not.toContain(JSON.parse(fakeKeychain.items.get('session').value).token);
  });

  test('outlives state that another version of the app stored', async () => {
    openServices({ as: await world.person() });
    useDraft.setState({ text: 'Gate code' });
    closeApp();
    expect(JSON.parse(fakeKeychain.items.get('session').value).version).toBe(1);

    const vault = fakeDisk.files.get('vault');
    const older = [...vault.values].map(([key, value]) => [key.replace(/:\d+:/, ':0:'), value]);
    vault.values = new Map(older);
    openServices();
    expect([status(), useDraft.getState().text]).toEqual(['signed_in', '']);
    expect(onDisk()).not.toContain('Gate code');
  });

  test('is not lost when the keychain cannot be read', async () => {
    openServices({ as: await world.person() });
    useDraft.setState({ text: 'Gate code' });
    closeApp();

    fakeKeychain.isReadable = false;
    openServices();
    fakeKeychain.isReadable = true;
    returnToApp();
    expect([status(), useDraft.getState().text]).toEqual(['signed_in', 'Gate code']);
  });

  test('ended offline is erased at once, and the server is told after a restart', async () => {
    const { technician } = await openOnJob();
    useDraft.setState({ text: 'Gate code' });
    await keepDocument();
    await waitFor(() => expect(fakePush.token).not.toBeNull());
    expect(onDisk()).toContain('Water through the ceiling');

    network.cut();
    signOut();
    expect(onDisk()).not.toMatch(/Water through|Gate code/);
    expect([status(), cachedJob(), fakeFiles.contents.size]).toEqual(['signed_out', undefined, 0]);
    await waitFor(() => expect(fakePush.token).toBeNull());
    expect(await technician.outcome(accountRoutes.me)).toBe('200');

    closeApp();
    network.restore();
    openServices();
    expect(status()).toBe('signed_out');
    await waitFor(() => expect(fakeKeychain.items.get('ended-sessions').value).toBe('null'));
    expect(await technician.outcome(accountRoutes.me)).toBe('401 signed_out');
  });

  test('ended by the server keeps drafts for that account alone, and no server data', async () => {
    const { technician } = await openOnJob();
    useDraft.setState({ text: 'Gate code' });
    const file = await keepDocument();
    const expire = async (person) => {
      await person.call(accountRoutes.signOut);
      await waitFor(() => expect(useSession.getState().expired).toBe(true));
    };

    await expire(technician);
    expect(onDisk()).not.toContain('Water through');
    const again = await world.person({ phone: technician.phone });
    signIn(again);
    expect([useDraft.getState().text, cachedJob()]).toEqual(['Gate code', undefined]);
    expect(keptFileUri(file)).not.toBeNull();

    await expire(again);
    signIn(await world.person());
    expect([useDraft.getState().text, keptFileUri(file)]).toEqual(['', null]);
    expect(onDisk()).not.toContain('Gate code');
  });
});

describe('unsent work', () => {
  const steps = defineUnsentKind('test-step', ({ lane, payload }, { signal }) =>
    sendJobStep(lane, payload, signal),
  );
  const progress = [];
  const documents = defineUnsentKind('test-document', ({ file }, { signal }) =>
    call(technicianRoutes.addDocument, {
      file: { uri: keptFileUri(file), name: 'licence.pdf', type: 'application/pdf' },
      onProgress: (fraction) => progress.push(fraction),
      signal,
    }),
  );
  let stops = [];
  const startKinds = () => (stops = [steps.start(), documents.start()]);
  afterEach(() => stops.forEach((stop) => stop()));

  test('survives a restart, and arrives in order and once', async () => {
    const { id, requester, technician } = await openOnJob();
    startKinds();
    network.cut();
    steps.enqueue({ lane: id, payload: 'en_route' });
    steps.enqueue({ lane: id, payload: 'on_site' });
    documents.enqueue({ lane: 'documents', payload: null, file: await keepDocument() });
    closeApp();

    network.restore();
    network.loseRepliesTo(`POST /requests/${id}/status`);
    openServices();
    startKinds();
    // The other lane is not held up, and the second step waits for the first.
    await waitFor(() => expect(queued()).toHaveLength(2));
    await waitFor(() => expect(network.calls(`POST /requests/${id}`).length).toBeGreaterThan(1));
    const request = () => requester.call(requestRoutes.get, { params: { id } });
    expect((await request()).status).toBe('en_route');

    network.restore();
    await waitFor(() => expect(queued()).toEqual([]));
    const statuses = (await request()).events.map((event) => event.status);
    expect(statuses.slice(-3)).toEqual(['accepted', 'en_route', 'on_site']);
    expect((await technician.call(technicianRoutes.get)).documents).toHaveLength(2);
    expect([progress.length > 0, fakeFiles.contents.size]).toEqual([true, 0]);
  });

  test('that is refused stays with its reason until retried or discarded', async () => {
    const { id } = await openOnJob();
    startKinds();
    const tooEarly = steps.enqueue({ lane: id, payload: 'on_site' });
    const neverLegal = steps.enqueue({ lane: id, payload: 'completed' });
    steps.enqueue({ lane: id, payload: 'en_route' });
    await waitFor(() => expect(queued()).toHaveLength(2));
    const refusal = { code: 'illegal_move', message: expect.stringMatching(/^[A-Z].*\.$/) };
    expect(queued()).toMatchObject([{ refusal }, { refusal }]);
    expect(network.calls(`POST /requests/${id}`)).toHaveLength(3);

    discardUnsent(neverLegal);
    retryUnsent(tooEarly);
    await waitFor(() => expect(queued()).toEqual([]));
    await waitFor(() => expect(cachedJob().status).toBe('on_site'));
  });
});
