import { createTapGuard } from './tapGuard';

const FIRST_TAP = { controlId: 'first', x: 100, y: 100, time: 1000, isRepeatable: false };

test('the first tap is accepted', () => {
  expect(createTapGuard()(FIRST_TAP)).toBe(true);
});

test.each([
  ['on the same control after 499 ms', { time: 1499 }, false],
  ['on the same control after 500 ms', { time: 1500 }, true],
  ['on a distant part of the same control', { x: 300 }, false],
  ['on the same repeatable control', { isRepeatable: true }, true],
  ['on another control 32 points away', { controlId: 'second', y: 132 }, false],
  ['on another control 33 points away', { controlId: 'second', y: 133 }, true],
  [
    'on another, repeatable control at the same position',
    { controlId: 'second', isRepeatable: true },
    false,
  ],
])('a second tap %s: %j is accepted=%s', (_, overrides, expected) => {
  const acceptTap = createTapGuard();
  acceptTap(FIRST_TAP);

  expect(acceptTap({ ...FIRST_TAP, time: 1100, ...overrides })).toBe(expected);
});

test('a rejected tap does not extend the interval', () => {
  const acceptTap = createTapGuard();
  acceptTap(FIRST_TAP);
  acceptTap({ ...FIRST_TAP, time: 1400 });

  expect(acceptTap({ ...FIRST_TAP, time: 1500 })).toBe(true);
});
