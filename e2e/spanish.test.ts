import { accountRoutes } from '@repair/contract/accounts';

import {
  button,
  expect,
  expectAccessible,
  field,
  screenTitle,
  tab,
  test,
  visibleText,
} from './support';

const isSpanishFile = ({ pathname }) => /\/es-[0-9a-f]{32}\.js$/.test(pathname);

test('a Spanish device signs in, asks for help, and changes to English in Settings', async ({
  world,
  open,
}) => {
  const ada = await world.person();
  const accountLanguage = async () => (await ada.call(accountRoutes.me)).language;
  const page = await open(null, '/', { locale: 'es-US', viewport: { width: 320, height: 568 } });

  await test.step('the app, the text and the refusal are in Spanish', async () => {
    await field(page, 'Número de celular').fill(ada.phone);
    await expect(page.locator('html')).toHaveAttribute('lang', 'es-US');
    await button(page, 'Enviarme un código').click();
    await expect(screenTitle(page)).toHaveText('Escriba el código');
    await expect.poll(() => world.sent(ada.phone)).toHaveLength(1);
    const [{ text }] = await world.sent(ada.phone);
    const [code] = /\d{6}/.exec(text);
    await field(page, 'Código').fill(code === '000000' ? '111111' : '000000');
    await button(page, 'Iniciar sesión').click();
    await expect(page.getByRole('alert')).toContainText('código');
    await field(page, 'Código').fill(code);
    await button(page, 'Iniciar sesión').click();

    await button(page, 'Necesito ayuda ahora').click();
    await button(page, 'Tubería rota').click();
    await expect(visibleText(page, 'Cierre la llave principal del agua')).toBeInViewport();
    await expect.poll(accountLanguage).toBe('es');
  });

  await test.step('the choice applies at once and outlasts a reload', async () => {
    await page.goto('/app/settings');
    await expect(screenTitle(page)).toHaveText('Ajustes');
    await expectAccessible(page, 'settings-spanish');
    await page.getByRole('radio', { name: 'English' }).click();
    await expect(tab(page, 'Household')).toBeVisible();
    await expect.poll(accountLanguage).toBe('en');

    const files = [];
    page.on('request', (request) => files.push(new URL(request.url())));
    await page.reload();
    await expect(screenTitle(page)).toHaveText('Settings');
    expect(files.filter(isSpanishFile)).toEqual([]);

    await page.getByRole('radio', { name: 'Device' }).click();
    await expect(screenTitle(page)).toHaveText('Ajustes');
    expect(files.filter(isSpanishFile)).toHaveLength(1);
  });
});
