import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Only colour differs between the themes. */
const RULES = { light: WCAG_22_AA, dark: ['color-contrast', 'link-in-text-block'] };
const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** Half-way through a fade, nothing has its true colour. */
export const settle = (page) =>
  page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const ending = document
      .getAnimations()
      .filter((animation) => animation.effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map((animation) => animation.finished));
  });

async function inBothThemes(page, look) {
  for (const theme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme: theme });
    await settle(page);
    await look(theme);
  }
}

/** Writes NAME-light.png and NAME-dark.png to the folder named by SCREENSHOT_DIR, if there is one. */
export async function snap(page, name) {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  await inBothThemes(page, (theme) =>
    page.screenshot({ path: path.join(folder, `${name}-${theme}.png`) }),
  );
}

async function loadAxe(frame) {
  if (!(await frame.evaluate(() => 'axe' in window))) await frame.evaluate(AXE);
}

/** No WCAG 2.2 AA violation, in either theme. With a name, it also takes the screenshots. */
export async function expectAccessible(page, name?) {
  if (name) await snap(page, name);
  // A frame may close meanwhile.
  await Promise.allSettled(page.frames().map(loadAxe));
  await inBothThemes(page, async (theme) => {
    const found = await page.evaluate(async (runOnly) => {
      const { violations } = await window.axe.run({
        runOnly,
        resultTypes: ['violations'],
        selectors: false,
      });
      return violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
      );
    }, RULES[theme]);
    expect(found, `accessibility in the ${theme} theme`).toEqual([]);
  });
}
