import { accountRoutes } from '@repair/contract/accounts';
import { network, openServices, returnToApp, setUpServer } from '@testing/app';
import { fakeTray } from '@testing/fakes/@notifee/react-native';
import { fakeDevice } from '@testing/fakes/expo-localization';
import { waitFor } from '@testing-library/react-native';

import { ownText } from '@/lib/alert-text';
import { formatAgo, formatDate, formatDistance, formatMoney } from '@/lib/format';
import { chooseLanguage } from '@/lib/language';

const world = setUpServer();

const samples = () => [
  formatDistance(3),
  formatMoney(1_250_050, 'USD').replace(/\s/, ' '),
  formatDate('2030-08-01'),
  formatAgo(0, 2 * 86_400_000),
];

test("the phone's language is followed until one is chosen, which needs no connection", async () => {
  const ada = await world.person();
  const accountSpeaks = (language) =>
    waitFor(async () => expect(await ada.call(accountRoutes.me)).toMatchObject({ language }));
  openServices({ as: ada });

  fakeDevice.locales = ['fr-US', 'es-US', 'en-US'];
  returnToApp();
  await accountSpeaks('es');
  expect(samples()).toEqual(['1.9 mi', '$12,500.50', '1 ago 2030', 'hace 2 días']);
  expect(fakeTray.channels[0].name).toBe('Ofertas de trabajo');
  expect(ownText({ status: 'safe', note: '', place: null })).toContain('Estamos a salvo.');

  fakeDevice.locales = ['es-ES'];
  returnToApp();
  await waitFor(() => expect(samples().slice(0, 2)).toEqual(['3 km', '12.500,50 US$']));

  network.cut();
  chooseLanguage('en');
  await waitFor(() => expect(fakeTray.channels[0].name).toBe('Job offers'));
  network.restore();
  returnToApp();
  await accountSpeaks('en');
});
