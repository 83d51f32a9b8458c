import { accountRoutes } from '@repair/contract/accounts';
import { placeRoutes } from '@repair/contract/places';
import { currentPath, openApp, setUpServer } from '@testing/app';
import { fakeLinking } from '@testing/fakes/expo-linking';
import { fakeLocation } from '@testing/fakes/expo-location';
import { fakePush } from '@testing/fakes/expo-notifications';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const world = setUpServer();

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a technician signs in, refuses notifications and lands on Work', async () => {
  const phone = '+16175550143';
  fakeLocation.permission = 'undetermined';
  Object.assign(fakePush, { permission: 'undetermined', answer: 'denied' });
  openApp();

  await type('Mobile number', '617.555.0143');
  expect(screen.queryByText('Keep me signed in')).toBeNull();
  await press('Text me a code');
  await waitFor(async () => expect(await world.sent(phone)).toHaveLength(1));
  await type('Code', /\d{6}/.exec((await world.sent(phone))[0].text)[0]);
  await press('Sign in');

  await press('Technician', 'radio');
  await press('Continue');
  await type('Your name', ' Tom Becker ');
  await press('Continue');
  await press('Allow location');
  await press('Allow notifications');
  await screen.findByText('Allowed');
  await press('Continue');

  await waitFor(() => expect(currentPath()).toBe('/work'));
  const { user } = await world.person({ phone, displayName: undefined, onboarded: undefined });
  expect(user).toMatchObject({ role: 'technician', displayName: 'Tom Becker', onboarded: true });
});

test('someone with no location and an address that is not found still gets in', async () => {
  fakeLocation.permission = 'denied';
  const person = await world.person({ onboarded: undefined });
  openApp({ as: person });

  await press('Continue');
  await screen.findByLabelText('Your name');
  await press('Continue');
  await screen.findByText('Allowed');
  await press('Continue');
  const address = 'the blue house';
  await type('Home address', address);
  await press('Save address');
  const refusal = await person.attempt(placeRoutes.geocode, { body: { address } });
  await screen.findByText(refusal.body.error.message);
  await press('Type it when I need help');

  await waitFor(() => expect(currentPath()).toBe('/'));
  expect(await person.call(accountRoutes.me)).toMatchObject({ address: '', onboarded: true });
});

test('the emergency button dials, and shows the number when it cannot', async () => {
  openApp();
  await press('Call 911');
  await waitFor(() => expect(fakeLinking.opened).toEqual(['tel:911']));
  expect(screen.queryByText('911')).toBeNull();

  fakeLinking.canOpen = false;
  await press('Call 911');
  expect(await screen.findByText('911')).toBeOnTheScreen();
});
