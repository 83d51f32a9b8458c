import { chatRoutes } from '@repair/contract/chat';
import { requestRoutes } from '@repair/contract/requests';
import { jpeg } from '@repair/server/testing/photos';

import {
  button,
  expect,
  expectAccessible,
  field,
  screenTitle,
  setReachable,
  tab,
  test,
  visibleText,
} from './support';
import { beginRequest, sendRequest } from './support/requesting';

const COLOURS = ['#4a7fa5', '#a5794a', '#5b8f62', '#8f5b7d', '#6d6d8f', '#8f8a5b', '#b05252'];

const messages = (page) => page.getByTestId('message');
const readRequest = (person, id) => person.call(requestRoutes.get, { params: { id } });
const readThread = async (person, id) =>
  (await person.call(chatRoutes.messages, { params: { id } })).items;
const say = (person, id, body) => person.call(chatRoutes.send, { params: { id }, body: { body } });

async function choosePhotos(page, count) {
  const photos = await Promise.all(
    COLOURS.slice(0, count).map((colour) => jpeg({ width: 2000, height: 1500, colour })),
  );
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  await (
    await chooser
  ).setFiles(
    photos.map(({ name, content }) => ({ name, mimeType: 'image/jpeg', buffer: content })),
  );
}

async function type(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, /^Send$/).click();
}

test('check 7, photo limit: a 7th photo is blocked with a limit message', async ({
  world,
  open,
}) => {
  const ada = await world.person();
  const page = await open(ada);
  await beginRequest(page);
  await button(page, 'Continue').click();

  await choosePhotos(page, 7);
  await expect(page.getByRole('alert')).toHaveText('You can add up to 6 photos.');
  await expect(button(page, 'Open Photo')).toHaveCount(6);
  await expectAccessible(page, 'photos-limit');

  await page.reload();
  await button(page, 'Take a photo').click();
  await expect(page.getByRole('alert')).toHaveText('You can add up to 6 photos.');
  await button(page, 'Remove Photo 2').click();
  await choosePhotos(page, 1);
  await expect(button(page, 'Open Photo')).toHaveCount(6);
  await button(page, 'Continue').click();
  const id = await sendRequest(page);

  await expect
    .poll(async () => (await readRequest(ada, id)).photos)
    .toMatchObject(Array(6).fill({ width: 1600, height: 1200 }));
  await button(page, 'Open Photo 1').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await expectAccessible(page, 'photos-full-size');
});

test('check 10, chat masking: the recipient sees a phone number masked', async ({
  world,
  open,
}) => {
  const { id, requester, technician } = await world.job();
  const home = await open(requester, `/threads/${id}`);
  const van = await open(technician, '/chats');
  await expect(screenTitle(home)).toHaveText('Tom Becker');
  await expectAccessible(home, 'chat-empty');

  await type(home, 'Gate code is 4821. Call me on (415) 555-0111');
  await expect(messages(home)).toContainText('We hid a phone number');
  await expect(tab(van, 'Chats, 1')).toBeVisible();
  await expectAccessible(van, 'chat-list');
  await button(van, /^Ada Rivera.*1 unread/).click();
  await expect(messages(van)).toContainText('Gate code is 4821. Call me on •••');
  await expect(van.locator('body')).not.toContainText('0111');

  await choosePhotos(van, 1);
  await button(van, 'Remove Photo 1').waitFor();
  await type(van, 'Is this the valve? I am ten minutes away.');
  await expect(messages(home)).toHaveCount(3);
  await expect(home.getByRole('img', { name: 'photo in the chat' })).toBeVisible();
  await expectAccessible(home, 'chat-thread');
  await button(van, /^Back$/).click();
  await expect(tab(van, /^Chats$/)).toBeVisible();
});

test('support answers a long chat, which opens at its end and reads back', async ({
  world,
  open,
}) => {
  const ada = await world.person();
  const [{ id }] = (await ada.call(chatRoutes.threads)).items;
  for (let count = 1; count <= 110; count++) await say(ada, id, `Question ${count}.`);
  const page = await open(ada, '/threads/support');
  const desk = await open(await world.support(), `/threads/${id}`);
  await expect(visibleText(desk, 'Question 110.')).toBeInViewport();

  await field(desk, 'Message').fill('We are on it.');
  await field(desk, 'Message').press('Enter');
  await expect(visibleText(page, 'We are on it.')).toBeInViewport();
  expect(await world.queue()).toEqual([]);

  const scrollUpTo = (target) =>
    expect(async () => {
      await desk.mouse.move(200, 400);
      await desk.mouse.wheel(0, -20_000);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();
  await scrollUpTo(button(desk, 'Show earlier messages'));
  await button(desk, 'Show earlier messages').click();
  await scrollUpTo(visibleText(desk, 'Question 1.'));
});

test('with the network cut in mid-job and a reload, everything arrives exactly once', async ({
  world,
  open,
}) => {
  const { id, requester, technician } = await world.job();
  const home = await open(requester, `/requests/${id}`);
  const van = await open(technician, '/work');
  await button(van, 'On my way').waitFor();

  await test.step('the server takes a photo, but its reply is lost with the signal', async () => {
    const cut = new Promise((resolve) =>
      home.route(
        '**/media?*',
        async (route) => {
          const { pathname, search } = new URL(route.request().url());
          await requester.fetch(pathname + search, {
            method: 'POST',
            body: route.request().postDataBuffer(),
            headers: { 'content-type': route.request().headers()['content-type'] },
          });
          await route.abort();
          resolve();
        },
        { times: 1 },
      ),
    );
    await button(home, 'Choose photos').waitFor();
    await Promise.all([setReachable(home, false), setReachable(van, false)]);
    await choosePhotos(home, 2);
    await cut;
    await expect(visibleText(home, '2 photos will be sent when there is signal')).toBeVisible();
    expect((await readRequest(requester, id)).photos).toHaveLength(1);
    await button(home, 'Open Photo 2').scrollIntoViewIfNeeded();
    await expectAccessible(home, 'photos-waiting');
  });

  await test.step('both go on with no signal, and reload', async () => {
    await button(van, 'On my way').click();
    await button(home, /^Chat/).first().click();
    await type(home, 'The water is off');
    await choosePhotos(home, 1);
    await button(home, 'Remove Photo 1').waitFor();
    await type(home, 'Use the side door');
    await say(technician, id, 'Leaving now');
    await Promise.all([home.reload(), van.reload()]);
    await expect(visibleText(home, 'Waiting for signal')).toHaveCount(3);
    await expect(van.getByTestId('unsent-steps')).toContainText('On my way');
    await expectAccessible(home, 'chat-offline');
  });

  await Promise.all([setReachable(home, true), setReachable(van, true)]);
  await expect(visibleText(home, /Waiting for signal|Sending…/)).toHaveCount(0);
  await expect(messages(home)).toHaveCount(4);
  await expect(van.getByTestId('unsent-steps')).toBeHidden();
  await expect(button(van, 'Open Photo')).toHaveCount(2);
  expect(await readThread(technician, id)).toMatchObject([
    { body: 'Leaving now' },
    { body: 'The water is off' },
    { body: 'Use the side door' },
    { photoUrl: expect.any(String) },
  ]);
  const { events, photos } = await readRequest(requester, id);
  expect(events.filter(({ status }) => status === 'en_route')).toHaveLength(1);
  expect(photos).toHaveLength(2);
});
