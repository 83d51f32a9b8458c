import { accountRoutes } from '@repair/contract/accounts';
import { chatRoutes } from '@repair/contract/chat';
import { deletionRoutes } from '@repair/contract/deletion';
import { PHONE_RETURN_URL } from '@repair/contract/provider-sign-in';
import { currentPath, network, openApp, setUpServer, socketReady } from '@testing/app';
import { fakeCrashlytics } from '@testing/fakes/@react-native-firebase/crashlytics';
import { fakeBuild } from '@testing/fakes/expo-constants';
import { fakeBrowser } from '@testing/fakes/expo-web-browser';
import { fakeDisk } from '@testing/fakes/react-native-mmkv';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { createAccountStore } from '@/stores/account-store';
import { useSession } from '@/stores/session';

const world = setUpServer();
const useNote = createAccountStore('test-note', { text: '' });

const press = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const onDisk = () => JSON.stringify([...fakeDisk.files.values()].map(({ values }) => [...values]));

// First, because the app decides once whether it has crash reports.
test('a screen that crashes is reported without its content, and can be tried again', async () => {
  fakeBuild.crashReports = true;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const person = await world.person();
  openApp({ as: person, at: '/settings' });
  await socketReady();
  await screen.findByText('Appearance');

  Object.defineProperty(useSession.getState().user, 'address', {
    configurable: true,
    get() {
      throw new RangeError('12 Elm Street');
    },
  });
  useSession.setState(({ user }) => ({ user: Object.create(user) }));

  await screen.findByRole('button', { name: 'Call 911' });
  await waitFor(() => expect(fakeCrashlytics.recorded).toHaveLength(1));
  expect(fakeCrashlytics.recorded[0].stack).toMatch(/^RangeError\n/);
  expect(fakeCrashlytics.recorded[0].stack).not.toContain('Elm');

  useSession.setState({ user: await person.call(accountRoutes.me) });
  await press('Try again');
  await screen.findByRole('tab', { name: 'Settings' });
});

test('a provider sign-in needs its own answer, and then a texted code', async () => {
  const person = await world.person();
  const chooseAccount = async (url) => {
    const { text } = await world.stranger.fetch(url);
    return /href="(repairdispatch:[^"]+)"/.exec(text)[1].replace(/&(amp|#38);/g, '&');
  };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, { body, ...request }) => {
    const answer = await world.stranger.fetch(url, { ...request, body: Buffer.from(body) });
    return { headers: new Map(), json: async () => answer.body };
  });
  openApp();

  fakeBrowser.visit = async (url) => (await chooseAccount(url)).replace('state=', 'state=other');
  await press('Continue with Demo ID');
  await screen.findByText(/That sign-in did not finish/);

  fakeBrowser.visit = chooseAccount;
  await press('Continue with Demo ID');
  await screen.findByText(/link Demo ID to it/);
  await type('Mobile number', person.phone);
  await press('Text me a code');
  await screen.findByLabelText('Code');
  await type('Code', /\d{6}/.exec((await world.sent(person.phone))[0].text)[0]);
  await press('Sign in');

  await screen.findByRole('tab', { name: 'Settings' });
  expect(useSession.getState().user.id).toBe(person.id);
  expect(redirectSystemPath({ path: `${PHONE_RETURN_URL}?code=1` })).toBeNull();
  expect(redirectSystemPath({ path: 'repairdispatch://work' })).toBe('repairdispatch://work');
});

test('deleting the account leaves nothing of it on the phone', async () => {
  const person = await world.person();
  openApp({ as: person, at: '/settings' });
  await socketReady();
  useNote.setState({ text: 'Key under the mat' });
  await waitFor(() => expect(onDisk()).toContain('Key under the mat'));

  await press('Delete my data');
  await screen.findByText('This cannot be undone.');
  await press('Delete my data');

  await waitFor(() => expect(currentPath()).toBe('/sign-in'));
  expect(screen.queryByText(/You were signed out/)).toBeNull();
  expect(onDisk()).not.toMatch(new RegExp(`Key under the mat|${person.id}`));
  expect(await person.outcome(accountRoutes.me)).toBe('401 signed_out');
});

test('an open chat empties once the other person is erased', async () => {
  const { id, requester, technician } = await world.job();
  await technician.call(chatRoutes.send, { params: { id }, body: { body: 'Tom here' } });
  openApp({ as: requester, at: `/threads/${id}` });
  await socketReady();
  await screen.findByText('Tom here');

  network.cut();
  await technician.call(deletionRoutes.deleteMe);
  await world.advance(600);
  network.restore();

  await waitFor(() => expect(screen.queryByText('Tom here')).not.toBeOnTheScreen());
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});
