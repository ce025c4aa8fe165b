import { scaleBand, scaleLinear, scaleQuantize } from 'd3-scale';
import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseDay } from '../../domain/dayRange';
import type { ReportDay } from '../../domain/report';

const TICK_COUNT = 3;
const MAX_BAR_WIDTH = 56;
/** A day with any revenue stays visible beside a far larger one. */
const MIN_BAR_HEIGHT = 2;
/** The axis of a chart without revenue still needs a height. */
const MIN_AXIS_MINOR = 100;

export interface Bar {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Tick {
  amountMinor: number;
  y: number;
}

export interface DayLabel {
  index: number;
  text: string;
  centerX: number;
}

export interface ValueAxis {
  ticks: Tick[];
  getY: (amountMinor: number) => number;
}

export function createValueAxis(days: ReportDay[], plotHeight: number): ValueAxis {
  const maxMinor = Math.max(MIN_AXIS_MINOR, ...days.map((day) => day.revenueMinor));
  const scale = scaleLinear([0, maxMinor], [plotHeight, 0]).nice(TICK_COUNT);
  return {
    ticks: scale.ticks(TICK_COUNT).map((amountMinor) => ({ amountMinor, y: scale(amountMinor) })),
    getY: scale,
  };
}

export function getBars(days: ReportDay[], axis: ValueAxis, plotWidth: number): Bar[] {
  // Gaps between bars narrower than a few points would alias into stripes.
  const padding = plotWidth / days.length < 4 ? 0 : 0.3;
  const scale = scaleBand(days.keys(), [0, plotWidth])
    .paddingInner(padding)
    .paddingOuter(padding / 2);
  const width = Math.min(MAX_BAR_WIDTH, scale.bandwidth());
  const baselineY = axis.getY(0);
  return days.map(({ revenueMinor }, index) => {
    const height =
      revenueMinor === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, baselineY - axis.getY(revenueMinor));
    const x = (scale(index) ?? 0) + (scale.bandwidth() - width) / 2;
    return { x, y: baselineY - height, width, height };
  });
}

/** SVG path of the bars, with rounded top corners. */
export function getBarsPath(bars: Bar[]): string {
  const segments = bars.map(({ x, y, width, height }) => {
    const radius = width < 4 ? 0 : Math.min(5, width / 3, height);
    const [right, bottom] = [x + width, y + height];
    return `M${x} ${bottom}V${y + radius}Q${x} ${y} ${x + radius} ${y}H${right - radius}Q${right} ${y} ${right} ${y + radius}V${bottom}Z`;
  });
  return segments.join('');
}

export function getDayIndex(x: number, dayCount: number, plotWidth: number): number {
  return scaleQuantize([0, plotWidth], [...Array(dayCount).keys()])(x);
}

export function getDayCenterX(index: number, dayCount: number, plotWidth: number): number {
  return ((index + 0.5) * plotWidth) / dayCount;
}

/** Centres the tooltip on anchorX, as far as the edges of the chart allow. */
export function getTooltipLeft(anchorX: number, tooltipWidth: number, chartWidth: number): number {
  return Math.max(0, Math.min(anchorX - tooltipWidth / 2, chartWidth - tooltipWidth));
}

/** Weekdays for up to a week, dates for up to a quarter, months (on the 15th) beyond; thinned to fit. */
export function getDayLabels(days: ReportDay[], plotWidth: number, fontScale: number): DayLabel[] {
  const isMonthly = days.length > 92;
  const isWeekly = days.length > 1 && days.length <= daysInWeek;
  const [pattern, labelWidth] = isMonthly ? ['MMM', 38] : isWeekly ? ['EEE', 30] : ['d MMM', 58];
  const candidates = days
    .map(({ day }, index) => ({ day, index }))
    .filter(({ day }) => !isMonthly || day.endsWith('-15'));
  const stride = Math.ceil((candidates.length * labelWidth * fontScale) / plotWidth);
  // Starting half a stride in keeps the first label clear of the value axis.
  const firstPosition = Math.floor(Math.min(stride, candidates.length) / 2);
  return candidates
    .filter((_, position) => position % stride === firstPosition)
    .map(({ day, index }) => ({
      index,
      text: format(parseDay(day), pattern),
      centerX: getDayCenterX(index, days.length, plotWidth),
    }));
}
