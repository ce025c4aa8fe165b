import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { STATES } from './states';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ':is(button, input, textarea, [role=radio], [role=tab], [role=switch])';

async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function listSmallTargets(page) {
  return page
    .locator(`${CONTROL_SELECTOR}:visible`)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((control) => `target-size: ${control.ariaLabel}`),
      MIN_TARGET_SIZE,
    );
}

async function listViolations(page) {
  return [...(await listAxeViolations(page)), ...(await listSmallTargets(page))];
}

// Without transitions, no colour is measured halfway through a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

// The extreme club shows the same screens with other content.
for (const { name, expectedError, enter } of STATES.filter(
  ({ clubName }) => clubName !== 'extreme',
)) {
  test.describe(() => {
    test.use({ expectedError });
    test(`${name} has no serious accessibility violation`, async ({ app, page }) => {
      await enter(app);

      expect(await listViolations(page)).toEqual([]);
    });
  });
}

// Reduce Motion replaces the drawer, so the states above do not include the sliding one.
test.describe(() => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });
  test('the sliding drawer has no serious accessibility violation', async ({ app, page }) => {
    await app.open('sample');
    await app.tap('Open menu');
    await expect(app.getButton('Settings')).toBeInViewport({ ratio: 1 });

    expect(await listViolations(page)).toEqual([]);
  });
});
