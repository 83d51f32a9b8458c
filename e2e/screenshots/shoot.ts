import { expect } from '@playwright/test';

import { settle } from '../support/appearance';
import { findFaults } from './find-faults';

const FOLDER = process.env.SCREENSHOT_DIR ?? '.cache/screenshots';

const VIEWS = {
  small: { width: 320, height: 568, colorScheme: 'dark', text: '100%' },
  'large-text': { width: 320, height: 640, colorScheme: 'light', text: '200%' },
  desktop: { width: 1280, height: 800, colorScheme: 'light', text: '100%' },
  'phone-dark': { width: 390, height: 844, colorScheme: 'dark', text: '100%' },
  phone: { width: 390, height: 844, colorScheme: 'light', text: '100%' },
};

/** Pictures and measures the page as it stands. A fault fails the run, after the rest is taken. */
export async function shoot(page, name, views = Object.keys(VIEWS)) {
  for (const view of views) {
    const { width, height, colorScheme, text } = VIEWS[view];
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), text);
    // A long list measures its rows again after a resize.
    await page.waitForTimeout(150);
    await settle(page);
    await page.screenshot({ path: `${FOLDER}/${name}.${view}.png` });
    const faults = await page.evaluate(findFaults);
    for (const fault of faults) console.log(`${name}.${view}: ${fault}`);
    expect.soft(faults, `${name}.${view}`).toEqual([]);
  }
}

export async function loaded(page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('status').filter({ hasText: /Loading|Cargando/ })).toHaveCount(0);
}
