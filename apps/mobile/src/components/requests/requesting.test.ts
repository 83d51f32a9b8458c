import { householdRoutes } from '@repair/contract/household';
import { requestRoutes } from '@repair/contract/requests';
import { north } from '@repair/server/testing/world';
import {
  advancePhoneClock,
  closeApp,
  currentPath,
  network,
  openApp,
  setUpServer,
} from '@testing/app';
import { fakeBuild } from '@testing/fakes/expo-constants';
import { fakeLocation } from '@testing/fakes/expo-location';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

const world = setUpServer();

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const requestsOf = async (person) => (await person.call(requestRoutes.list, { query: {} })).items;

async function reachReview() {
  await press('Continue');
  await press('Skip photos');
}

test('five taps at the saved home, then the technician on a map that owns up to its age', async () => {
  const home = { address: '12 Maple St', ...north(200) };
  const ada = await world.person();
  await ada.call(householdRoutes.save, { body: { ...home, shutoffs: 'Valve by the boiler' } });
  const tom = await world.technician({ at: north(3, home) });
  fakeLocation.position = north(0.1, home);
  fakeBuild.googleMaps = { ios: true, android: true };
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  openApp({ as: ada });

  await press(/Need Help Now/);
  await press('Burst pipe');
  await screen.findByText('Valve by the boiler');
  await reachReview();
  await press('Send request');
  await screen.findByRole('heading', { name: 'Asking technician 1 of up to 5' });
  expect(await requestsOf(ada)).toMatchObject([home]);

  await tom.accept();
  await screen.findByText('PL-20417');
  expect(announce).toHaveBeenCalledWith('Tom Becker took your job');
  await screen.findByText('Live');
  const nearer = north(2.9, home);
  await tom.moveTo(nearer);
  await waitFor(() =>
    expect(screen.getAllByTestId('google-marker')[1].props.coordinate.latitude).toBe(nearer.lat),
  );

  advancePhoneClock(40);
  await screen.findByText(/Seen .* ago/);
  expect(screen.queryByTestId('technician-pin-stale')).toBeNull();
  advancePhoneClock(90);
  await screen.findByTestId('technician-pin-stale');

  await world.advance(6 * 60);
  await press('Find someone else');
  await screen.findByText('Keep waiting');
  fireEvent.press(screen.getAllByRole('button', { name: 'Find someone else' }).at(-1));
  await screen.findByText(/The last technician is no longer coming/);
  expect(screen.queryByTestId('job-map')).toBeNull();
});

test('a rough position asks for an address, which is kept as typed and may be approximate', async () => {
  const ada = await world.person({ address: 'the blue house' });
  fakeLocation.position = { ...north(400), accuracyM: 101 };
  openApp({ as: ada });

  await press(/Need Help Now/);
  await press('Gas leak follow-up');
  await screen.findByRole('heading', { name: 'Get out and call 911' });
  await screen.findByText(/too rough/);
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('the blue house');
  await press('Continue');
  await screen.findByText(/could not find|house number and street/);

  await type('Address', '9 elm st 04101');
  await reachReview();
  await screen.findByText('The pin is approximate');
  await press('Send request');
  await screen.findByRole('heading', { name: 'Support is finding a technician' });
  expect(await requestsOf(ada)).toMatchObject([
    { address: '9 elm st 04101', precision: 'postcode' },
  ]);
});

describe('a send whose answer is lost', () => {
  async function sendUnanswered() {
    const ada = await world.person();
    fakeLocation.position = north(600);
    openApp({ as: ada });
    await press(/Need Help Now/);
    await press('Lockout');
    await reachReview();
    await screen.findByText('Ready to send?');
    network.loseRepliesTo('');
    await press('Send request');
    await screen.findByText('Not confirmed');
    await waitFor(async () => expect(await requestsOf(ada)).toHaveLength(1));
    return ada;
  }

  test('is found after a restart, and not sent again', async () => {
    await sendUnanswered();
    closeApp();
    openApp();
    await screen.findByText('Not confirmed: Lockout');

    network.restore();
    await screen.findByText('Support is finding a technician');
    await waitFor(() => expect(screen.queryByTestId('draft-card')).not.toBeOnTheScreen());
    expect(network.calls('POST /requests')).toHaveLength(1);
  });

  test('stays one request when it is edited and sent again', async () => {
    const ada = await sendUnanswered();
    await press('Change place or details');
    await type('What do you see?', 'The key snapped');
    network.restore();
    await reachReview();

    await screen.findByText(/Your later edits are not in it/);
    const [{ id }, ...others] = await requestsOf(ada);
    await waitFor(() => expect(currentPath()).toBe(`/requests/${id}`));
    expect(others).toEqual([]);
  });
});
