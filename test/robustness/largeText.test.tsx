import { screen, within } from '@testing-library/react-native';
import { insertOwedSession, insertRunningSession } from '../builders';
import { createTestDatabase } from '../database';
import { renderApp } from '../renderApp';
import { getCard, openScreen, tap } from '../userActions';
import { fireLayout, setWindow } from './device';

async function renderClub(insertRows, windowMetrics) {
  const database = createTestDatabase();
  insertRows(database);
  setWindow(windowMetrics);
  await renderApp({ database });
}

function findAncestor(element, isMatch) {
  return isMatch(element) ? element : findAncestor(element.parent, isMatch);
}

test.each([
  [390, 1, 173],
  [390, 2, 358],
  [320, 1, 288],
])('at width %i and fontScale %d a card is %i wide', async (width, fontScale, expectedWidth) => {
  await renderClub(insertRunningSession, { width, fontScale });

  expect(findAncestor(getCard('Table 1'), ({ props }) => props.style?.width)).toHaveStyle({
    width: expectedWidth,
  });
});

test.each([
  [1, true],
  [2, false],
])('at fontScale %d, Pay later and Paid now share a row: %s', async (fontScale, expected) => {
  await renderClub(insertRunningSession, { fontScale });

  await tap('Stop Table 1');

  const columns = screen.getByRole('button', { name: 'Paid now' }).parent.parent;
  expect(columns.props.className.includes('flex-row')).toBe(expected);
});

test.each([
  [1, 350, 40],
  [2, 350, 52],
  [2, 100, 33],
])(
  'at fontScale %d in %i points the owed total has font size %i',
  async (fontScale, width, fontSize) => {
    await renderClub(insertOwedSession, { fontScale });
    await openScreen('Unpaid');

    await fireLayout({ width, height: 60 });

    expect(within(screen.getByLabelText(/^Total owed/)).getByText('£9.20')).toHaveStyle({
      fontSize,
    });
  },
);
