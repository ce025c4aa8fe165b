import { fireEvent, render, screen } from '@testing-library/react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { insertRunningSession } from '../builders';
import { createTestDatabase } from '../database';
import { advanceTimers, renderApp } from '../renderApp';
import { getControl, tap } from '../userActions';
import { getModals, installBackButton } from './device';

// Reanimated reads the system setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

async function renderClub(isMotionReduced) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  await render(
    <ReducedMotionConfig mode={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never} />,
  );
  const database = createTestDatabase();
  insertRunningSession(database);
  await renderApp({ database });
}

beforeEach(() => {
  // ReducedMotionConfig warns that it overrides the system setting.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

test.each([
  [true, 'none'],
  [false, 'default'],
])(
  'with Reduce Motion %s, a pushed screen has the animation "%s"',
  async (isMotionReduced, expected) => {
    await renderClub(isMotionReduced);

    await tap(/^Table 1,/);

    const nativeScreens = screen.container.queryAll(({ props }) => 'stackAnimation' in props);
    expect(nativeScreens.at(-1)).toHaveProp('stackAnimation', expected);
  },
);

test.each([
  [true, 0],
  [false, 1],
])(
  'with Reduce Motion %s, %i sheets remain 50 ms after Close',
  async (isMotionReduced, expectedCount) => {
    await renderClub(isMotionReduced);
    await tap('Stop Table 1');

    await fireEvent.press(getControl('Close'));
    await advanceTimers(50);

    expect(getModals()).toHaveLength(expectedCount);
  },
);

test.each([
  [true, ['Menu']],
  [false, []],
])('with Reduce Motion %s, Open menu shows the modals %j', async (isMotionReduced, expected) => {
  await renderClub(isMotionReduced);

  await tap('Open menu');

  expect(getModals().map(({ props }) => props['aria-label'])).toEqual(expected);
});

describe('the drawer under Reduce Motion', () => {
  let pressBackButton;

  beforeEach(async () => {
    pressBackButton = installBackButton();
    await renderClub(true);
    await tap('Open menu');
  });

  test('an entry opens its screen', async () => {
    await tap('Reports');

    expect(screen.getByRole('heading', { name: 'Reports' })).toBeOnTheScreen();
  });

  test.each(['Tables', 'Reports', 'Close drawer'])('%s closes it', async (name) => {
    await tap(name);

    expect(getModals()).toEqual([]);
  });

  test("Android's back button closes it", async () => {
    await pressBackButton();

    expect(getModals()).toEqual([]);
  });
});
