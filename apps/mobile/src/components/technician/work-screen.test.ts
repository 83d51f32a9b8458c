import { householdRoutes } from '@repair/contract/household';
import { requestRoutes } from '@repair/contract/requests';
import { supportRoutes } from '@repair/contract/support';
import { technicianRoutes } from '@repair/contract/technicians';
import { north } from '@repair/server/testing/world';
import { advancePhoneClock, closeApp, network, openApp, setUpServer } from '@testing/app';
import { fakeDatePicker } from '@testing/fakes/@react-native-community/datetimepicker';
import { fakeLinking } from '@testing/fakes/expo-linking';
import { fakeLocation } from '@testing/fakes/expo-location';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useSharing } from '@/stores/sharing';

const world = setUpServer();

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const readRequest = (requester, id) => requester.call(requestRoutes.get, { params: { id } });
const secondsShown = () => parseInt(screen.getByText(/s left$/).props.children);

let towns = 0;

/** A home far from every other test's, with a technician and their phone 3 km from it. */
async function newTown(details = {}) {
  const home = north(200 * ++towns);
  fakeLocation.position = north(3, home);
  const technician = await world.technician({ at: fakeLocation.position, ...details });
  return { home, technician, requester: await world.person() };
}

test('an offer is spoken, keeps true time through a restart, and a lost race says why', async () => {
  const { home, technician, requester } = await newTown();
  openApp({ as: technician, at: '/work' });
  await screen.findByText('Ready for offers');
  await world.submit(requester, home);
  await screen.findByText('1.9 mi away');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('New job offer: Water damage.'),
  );

  closeApp();
  network.cut();
  advancePhoneClock(20);
  openApp({ at: '/work' });
  await screen.findByText('1.9 mi away');
  expect(secondsShown()).toBeLessThanOrEqual(40);
  await press('Accept');
  await screen.findByText(/can't reach the service/);

  // The tap leaves before the phone has heard that the offer is over.
  await world.advance(60);
  const accept = screen.getByRole('button', { name: 'Accept' });
  network.restore();
  fireEvent.press(accept);
  await screen.findByText('You did not get that job');
  expect(screen.getByText(/ran out|expired/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test('a job: notes on the home, directions, and taps that wait for a signal', async () => {
  const { home, technician, requester } = await newTown();
  const body = { address: '12 Elm Street', ...home, hazards: 'Oxygen tanks', pets: 'A shy dog' };
  await requester.call(householdRoutes.save, { body });
  const { id } = await world.submit(requester, home);
  openApp({ as: technician, at: '/work' });

  await press('Accept');
  await screen.findByText('Oxygen tanks');
  await press('Navigate');
  const directions = new URL(fakeLinking.opened[0]);
  const [host, parameter] =
    Platform.OS === 'ios' ? ['maps.apple.com', 'daddr'] : ['www.google.com', 'destination'];
  expect(directions.host).toBe(host);
  expect(directions.searchParams.get(parameter)).toBe(`${home.lat},${home.lng}`);
  expect(screen.queryByRole('button', { name: 'Arrived' })).toBeNull();

  network.cut();
  await press('On my way');
  await press('Arrived');
  await press('Yes, I have arrived');
  await press('Completed');
  await press('Yes, it is finished');
  closeApp();
  openApp({ at: '/work' });
  await screen.findByText('Not sent yet: On my way, Arrived, Completed');
  expect((await readRequest(requester, id)).status).toBe('accepted');

  network.restore();
  await screen.findByText('Job completed');
  const statuses = (await readRequest(requester, id)).events.map(({ status }) => status);
  expect(statuses.slice(-4)).toEqual(['accepted', 'en_route', 'on_site', 'completed']);
});

test('an approximate pin navigates by address, and a removal takes the address away', async () => {
  const { home, technician, requester } = await newTown();
  const address = '12 Elm Street #2, 02139';
  await world.job({ technician, requester, ...home, address, precision: 'postcode' });
  openApp({ as: technician, at: '/work' });
  await screen.findByText('The pin is approximate');
  await press('Navigate');
  expect([...new URL(fakeLinking.opened[0]).searchParams.values()]).toContain(address);

  const suspension = { params: { userId: technician.id }, body: { reason: 'Licence revoked' } };
  await (await world.support()).call(supportRoutes.suspend, suspension);
  await screen.findByText('You are no longer on this job');
  await screen.findByText('Support says: Licence revoked');
  expect(screen.queryByText(address)).toBeNull();
});

test('going on duty explains location first, and says why offers stop', async () => {
  const { technician } = await newTown({ available: false });
  fakeLocation.permission = 'undetermined';
  openApp({ as: technician, at: '/work' });
  await press('Available for jobs', 'switch');
  await screen.findByText(/even when the app is closed/);
  expect(fakeLocation.permission).toBe('undetermined');
  await press('Agree and continue');
  await screen.findByText('Ready for offers');
  await waitFor(() => expect(fakeLocation.updates).not.toBeNull());

  await waitFor(() => expect(useSharing.getState().lastFixAt).not.toBeNull());

  fakeLocation.position = null;
  await world.advance(10 * 60);
  advancePhoneClock(10 * 60);
  await screen.findByText('Offers stop in 5 min');
  await world.advance(5 * 60);
  advancePhoneClock(5 * 60);
  await screen.findByText('Not receiving offers');
  fakeLocation.isSwitchedOn = false;
  await press('Try again');
  await screen.findByText(/Location is switched off/);
});

test("lapsing insurance is renewed with the phone's date picker", async () => {
  const inTenDays = new Date(Date.now() + 10 * 24 * 3600 * 1000).toISOString().slice(0, 10);
  const { technician } = await newTown({ insuranceExpiry: inTenDays });
  openApp({ as: technician, at: '/work' });
  await screen.findByText(/^Your insurance ends on/);
  await press('Update insurance');

  fakeDatePicker.choice = new Date(2099, 2, 1, 23, 30);
  await press(/^Insured until/);
  if (Platform.OS === 'ios') {
    fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, fakeDatePicker.choice);
    await press('Done');
  }
  await press('Save');
  await screen.findByText('Support is checking the new date.');
  expect(await technician.call(technicianRoutes.get)).toMatchObject({
    insuranceExpiry: inTenDays,
    pendingChange: { insuranceExpiry: '2099-03-01' },
  });
});
