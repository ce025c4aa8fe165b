import { addDays } from 'date-fns/addDays';
import { formatDay, parseDay } from '../../domain/dayRange';
import {
  createValueAxis,
  getBars,
  getBarsPath,
  getDayIndex,
  getDayLabels,
  getTooltipLeft,
} from './chartGeometry';

const PLOT_WIDTH = 280;
const PLOT_HEIGHT = 120;

/** Consecutive days from Sunday 3 January 2027. */
function buildDays(amountsMinor) {
  return amountsMinor.map((revenueMinor, index) => ({
    day: formatDay(addDays(parseDay('2027-01-03'), index)),
    revenueMinor,
  }));
}

function buildBars(amountsMinor) {
  const days = buildDays(amountsMinor);
  return getBars(days, createValueAxis(days, PLOT_HEIGHT), PLOT_WIDTH);
}

function listLabels(dayCount, fontScale = 1) {
  const days = buildDays(Array(dayCount).fill(0));
  return getDayLabels(days, PLOT_WIDTH, fontScale).map(({ text }) => text);
}

test.each([
  [0, [0, 50, 100]],
  [28_000, [0, 10_000, 20_000, 30_000]],
  [5_900_000_000, [0, 2_000_000_000, 4_000_000_000, 6_000_000_000]],
])('the axis for a highest day of %i has round ticks that cover it', (maxMinor, expected) => {
  const { ticks } = createValueAxis(buildDays([0, maxMinor]), PLOT_HEIGHT);

  expect(ticks.map(({ amountMinor }) => amountMinor)).toEqual(expected);
});

test('bars rise from the baseline in proportion to revenue', () => {
  expect(buildBars([30_000, 15_000, 0])).toMatchObject([
    { y: 0, height: 120 },
    { y: 60, height: 60 },
    { y: 120, height: 0 },
  ]);
});

test('a tiny revenue stays visible beside a large one', () => {
  expect(buildBars([1, 30_000_000])[0].height).toBe(2);
});

test('a single bar is narrow and centred', () => {
  expect(buildBars([1200])).toMatchObject([{ x: expect.closeTo(112), width: 56 }]);
});

test('366 bars fill the plot without gaps', () => {
  const bars = buildBars(Array(366).fill(1200));

  expect(bars[0].x).toBeCloseTo(0);
  expect(bars[0].width * 366).toBeCloseTo(280);
});

test.each([
  ['a wide bar', 30, 'M0 60V15Q0 10 5 10H25Q30 10 30 15V60Z'],
  ['a thin bar', 2, 'M0 60V10Q0 10 0 10H2Q2 10 2 10V60Z'],
])('the corner radius of %s fits its width', (_, width, expected) => {
  expect(getBarsPath([{ x: 0, y: 10, width, height: 50 }])).toBe(expected);
});

test.each([
  [-10, 0],
  [39, 0],
  [41, 1],
  [279, 6],
  [400, 6],
])('x=%i selects day index %i of 7', (x, expected) => {
  expect(getDayIndex(x, 7, PLOT_WIDTH)).toBe(expected);
});

test.each([
  [1, ['3 Jan']],
  [7, ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']],
  [30, ['6 Jan', '13 Jan', '20 Jan', '27 Jan']],
  [366, ['Feb', 'Apr', 'Jun', 'Aug', 'Oct', 'Dec']],
])('a %i-day chart gets the labels that fit', (dayCount, expected) => {
  expect(listLabels(dayCount)).toEqual(expected);
});

test('a month label is centred on the 15th', () => {
  const days = buildDays(Array(366).fill(0));

  const [firstLabel] = getDayLabels(days, PLOT_WIDTH, 1);

  expect(days[firstLabel.index].day).toBe('2027-02-15');
});

test('large text thins the labels', () => {
  expect(listLabels(7, 2)).toEqual(['Mon', 'Wed', 'Fri']);
});

test.each([
  [150, 100],
  [20, 0],
  [290, 200],
])('a tooltip of width 100 for x=%i in a chart of width 300 starts at %i', (anchorX, expected) => {
  expect(getTooltipLeft(anchorX, 100, 300)).toBe(expected);
});
