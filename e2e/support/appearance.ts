import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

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

/** No WCAG 2.2 AA violation, in either theme. With a name, it also takes the screenshots. */
export async function expectAccessible(page, name?) {
  if (name) await snap(page, name);
  await inBothThemes(page, async (theme) => {
    // Only colour differs between the themes. Legacy mode spares a second page for each run.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    if (theme === 'dark') axe.withRules(['color-contrast', 'link-in-text-block']);
    else axe.withTags(WCAG_22_AA);
    const { violations } = await axe.analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    expect(found, `accessibility in the ${theme} theme`).toEqual([]);
  });
}
