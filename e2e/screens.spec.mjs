import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { drive } from './app.mjs';
import { TOUR } from './tour/index.mjs';

test.describe.configure({ mode: 'parallel' });
test.use({ viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });

const PAGE_COLORS = { dark: 'rgb(30, 30, 36)', light: 'rgb(232, 235, 247)' };

const findBarriers = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

// Screens clip what sticks out, so the page's own width tells nothing: measure each text and control.
const findOverflow = (page) =>
  page.evaluate(() => {
    const scrollsSideways = (node) =>
      node !== null &&
      (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    return [...document.querySelectorAll('[dir=auto], [role=button], input, textarea')]
      .filter((node) => !node.closest('[aria-hidden=true], [data-testid=atlas]'))
      .filter((node) => {
        const { left, right } = node.getBoundingClientRect();
        return (left < -0.5 || right > window.innerWidth + 0.5) && !scrollsSideways(node);
      })
      .map((node) => node.ariaLabel ?? node.textContent);
  });

for (const [name, walk] of Object.entries(TOUR)) {
  test(`${name}: accessible in light and dark, within 320 px, with no errors`, async ({ page }) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

    await walk(drive(page), async (stop, landmark) => {
      await expect(landmark).toBeVisible();
      expect.soft(await findOverflow(page), `${stop}: overflow`).toEqual([]);
      for (const scheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme: scheme });
        await expect(page.locator('body')).toHaveCSS('background-color', PAGE_COLORS[scheme]);
        expect.soft(await findBarriers(page), `${stop}: axe, ${scheme}`).toEqual([]);
      }
      expect.soft(errors.splice(0), `${stop}: console`).toEqual([]);
    });
  });
}
