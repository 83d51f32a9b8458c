import { householdRoutes } from '@repair/contract/household';
import { HOME } from '@repair/server/testing/world';
import { closeApp, currentPath, network, openApp, setUpServer } from '@testing/app';
import { fakeFiles } from '@testing/fakes/expo-file-system';
import { fakePrinter } from '@testing/fakes/expo-print';
import { fakeSharing } from '@testing/fakes/expo-sharing';
import { fakeDisk } from '@testing/fakes/react-native-mmkv';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import QRCode from 'react-native-qrcode-svg';

const world = setUpServer();

const PROFILE = {
  ...HOME,
  address: '12 Elm Street, Cambridge, MA 02139',
  occupants: [{ label: 'Rosa', ageBand: 'senior', medical: 'Uses oxygen' }],
  hazards: 'Propane in the garage',
};

const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

const filesHolding = (text) =>
  [...fakeDisk.files.values()].filter(({ values }) => [...values.values()].join().includes(text));

test('shows, prints and shares from a cold start with no signal, until sign-out', async () => {
  const ada = await world.person();
  const { qrUrl } = await ada.call(householdRoutes.save, { body: PROFILE });
  openApp({ as: ada, at: '/settings' });
  await waitFor(() => expect(filesHolding('Uses oxygen')).toHaveLength(1));
  expect(filesHolding('Uses oxygen')[0].encryptionKey).toHaveLength(32);
  closeApp();

  network.cut();
  openApp({ at: '/household' });
  await screen.findByText(/^Showing the copy from /);
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(qrUrl);

  await press('Print');
  fakePrinter.failure = new Error('No print service');
  await press('Print');
  await screen.findByText('Printing did not start. Try again.');
  fakePrinter.failure = undefined;
  await press('Print');
  await waitFor(() => expect(screen.queryByText('Print your code')).not.toBeOnTheScreen());
  expect(fakePrinter.documents).toEqual([expect.stringMatching(/<svg.*Edition 1/s)]);

  await press('Share');
  await press('Share');
  await waitFor(() => expect(fakeSharing.shared).toHaveLength(1));
  expect(String(fakeFiles.contents.get(fakeSharing.shared[0].uri))).toBe(fakePrinter.documents[0]);

  await press('Profile', 'tab');
  await screen.findByText('Rosa: Uses oxygen');

  act(() => router.navigate('/settings'));
  await press('Sign out');
  await press('Sign out');
  await waitFor(() => expect(currentPath()).toBe('/sign-in'));
  expect([...filesHolding('Uses oxygen'), ...filesHolding(qrUrl)]).toEqual([]);
  expect(fakeFiles.contents.size).toBe(0);
});

test('a save whose reply was lost can be repeated, and regenerates only once', async () => {
  const ada = await world.person();
  await ada.call(householdRoutes.save, { body: PROFILE });
  openApp({ as: ada, at: '/household?view=profile' });
  await press('Edit profile');
  const address = await screen.findByDisplayValue(PROFILE.address);
  fireEvent.changeText(address, '3 Oak Lane, Cambridge, MA 02139');

  network.loseRepliesTo('PUT /household');
  await press('Save profile');
  await press('Regenerate the code');
  await waitFor(async () => expect((await ada.call(householdRoutes.get)).qrEdition).toBe(2));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save profile' })).not.toBeBusy());
  expect(currentPath()).toBe('/household/edit');

  network.restore();
  await press('Save profile');
  await press('Regenerate the code');
  await screen.findByText('Replace your door sticker');
  expect((await ada.call(householdRoutes.get)).qrEdition).toBe(2);

  await press('What responders see');
  await waitFor(() =>
    expect(screen.getByLabelText('What responders see').props.source.html).toContain('3 Oak Lane'),
  );
});
