import { alertRoutes } from '@repair/contract/alerts';
import { family, sendAlert } from '@repair/server/testing/alerts';
import { HOME } from '@repair/server/testing/world';
import { closeApp, currentPath, network, openApp, setUpServer } from '@testing/app';
import { fakeLocation } from '@testing/fakes/expo-location';
import { fakeSms } from '@testing/fakes/expo-sms';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useConnection } from '@/stores/connection';

const world = setUpServer();

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const alertsOf = async (person) => (await person.call(alertRoutes.list)).items;

async function openHelpSheet(as?) {
  openApp({ as });
  await press(/^Help Needed/);
  await screen.findByText('Ben, Mum');
}

test('two taps send help with the last known place, and the list follows', async () => {
  const { ada, mum } = await family(world);
  Object.assign(fakeLocation, { position: null, lastKnown: { ...HOME, ageMs: 600_000 } });
  await openHelpSheet(ada);
  await screen.findByText('Last known location, 10 min old');
  await press('Send Help Needed');
  await screen.findByText('SMS sent');
  await screen.findByText('Push sent');
  expect((await world.sent(mum.phone))[0].text).toContain('Last known location, 10 minutes ago');
  expect(fakeSms.composed).toEqual([]);
});

test('after a cold start with no signal, the composer is filled and nothing is sent late', async () => {
  const { ada, ben, mum } = await family(world);
  await openHelpSheet(ada);
  closeApp();
  network.cut();
  await openHelpSheet();
  await screen.findAllByText('You are offline', { includeHiddenElements: true });
  fireEvent.changeText(screen.getByLabelText('Note'), 'We are upstairs');
  await press('Send Help Needed');
  await screen.findByText('Not sent');
  expect(fakeSms.composed).toEqual([
    {
      phones: [ben.phone, mum.phone],
      text: expect.stringMatching(
        /^Help needed\.\nCurrent location\n42\.36713.*\nWe are upstairs\n/,
      ),
    },
  ]);

  act(() => network.restore());
  await waitFor(() => expect(useConnection.getState().isOnline).toBe(true));
  expect(network.calls('POST /alerts')).toEqual([]);
  await press('Try again');
  await screen.findByText('SMS sent');
  expect(await alertsOf(ada)).toMatchObject([{ note: 'We are upstairs' }]);
});

test('an alert whose reply is lost is looked up, not sent twice', async () => {
  const { ada } = await family(world);
  await openHelpSheet(ada);
  network.loseRepliesTo('POST /alerts');
  await press('Send Help Needed');
  await screen.findByText('You asked for help');
  await waitFor(() => expect(currentPath()).toMatch(/^\/alerts\//));
  expect(await alertsOf(ada)).toHaveLength(1);
  expect(fakeSms.composed).toEqual([]);
});

test('a Help refused by the minute rule reopens the call and offers the composer', async () => {
  const { ada } = await family(world);
  const help = await sendAlert(ada, 'help_needed');
  await sendAlert(ada, 'safe');
  await openHelpSheet(ada);
  await press('Send Help Needed');
  await screen.findByText('Not sent');
  fakeSms.available = false;
  await press('Text from my phone');
  await screen.findByText(/cannot send texts/);
  await press('See who is coming');
  await screen.findByText('We Are Safe');
  expect(currentPath()).toBe(`/alerts/${help.id}`);
});
