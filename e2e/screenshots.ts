import { test } from './fixtures';
import { STATES } from './states';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Covers a transition and one tick of the clock. */
const RENDER_DELAY_MS = 1100;

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
};

/** The felts of a large floor appear one by one, so this waits until no image is being added. */
async function waitForImages(page) {
  const images = page.locator('img');
  let previousCount;
  do {
    previousCount = await images.count();
    await page.waitForTimeout(RENDER_DELAY_MS);
  } while ((await images.count()) !== previousCount);
}

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  for (const { name, expectedError, enter } of STATES) {
    test.describe(() => {
      test.use({ viewport, expectedError });
      test(`${viewportName} ${name}`, async ({ app, page }) => {
        await enter(app);
        await waitForImages(page);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${viewportName}/${name}.png` });
      });
    });
  }
}
