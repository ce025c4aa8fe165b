import { test } from './fixtures';
import { STATES } from './states';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Covers a transition, a redraw of the felt and one tick of the clock. */
const SETTLE_DELAY_MS = 1100;

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
};

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  for (const { name, expectedError, enter } of STATES) {
    test.describe(() => {
      test.use({ viewport, expectedError });
      test(`${viewportName} ${name}`, async ({ app, page }) => {
        await enter(app);
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${viewportName}/${name}.png` });
      });
    });
  }
}
