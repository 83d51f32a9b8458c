import { chatRoutes } from '@repair/contract/chat';
import { closeApp, network, openApp, setUpServer } from '@testing/app';
import { fakeCamera } from '@testing/fakes/expo-camera';
import { fakeFiles } from '@testing/fakes/expo-file-system';
import { fakeManipulator } from '@testing/fakes/expo-image-manipulator';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const ONE_PIXEL_JPEG = Buffer.from(
  '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

const world = setUpServer();

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

test('words and a camera photo written with no signal outlast a restart and arrive once', async () => {
  const [ada, agent] = [await world.person(), await world.support()];
  const [{ id }] = (await ada.call(chatRoutes.threads)).items;
  fakeCamera.picture = { uri: 'file:///cache/shot.jpg', width: 3000, height: 4000 };
  fakeFiles.contents.set(fakeCamera.picture.uri, ONE_PIXEL_JPEG);
  openApp({ as: ada, at: '/threads/support' });
  await screen.findByText('How can we help?');

  network.cut();
  await press('Take a photo');
  await press('Take the photo');
  await screen.findByLabelText('Remove Photo 1');
  expect(fakeManipulator.saved).toEqual([{ size: { height: 1600 }, format: 'jpeg' }]);
  fireEvent.changeText(screen.getByLabelText('Message'), 'Write to ada@example.com');
  await press('Send');
  await screen.findAllByText('Waiting for signal');
  closeApp();

  network.restore();
  await agent.call(chatRoutes.send, { params: { id }, body: { body: 'Are you there?' } });
  openApp({ at: `/threads/${id}` });
  await screen.findByText('Are you there?');
  await screen.findByText('Write to •••');
  await waitFor(async () =>
    expect((await agent.call(chatRoutes.messages, { params: { id } })).items).toMatchObject([
      { body: 'Are you there?' },
      { body: 'Write to •••', masked: true },
      { photoUrl: expect.any(String) },
    ]),
  );
  await waitFor(async () => expect((await ada.call(chatRoutes.threads)).items[0].unread).toBe(0));
});
