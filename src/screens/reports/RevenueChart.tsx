import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { Text } from '../../components/Text';
import { useMeasuredSize } from '../../components/useMeasuredSize';
import { parseDay } from '../../domain/dayRange';
import type { ReportDay } from '../../domain/report';
import { formatAxisAmount } from '../../domain/reportFormat';
import { formatDate } from '../../domain/timeFormat';
import { useFormatter } from '../../queries/settings';
import { useToday } from '../../queries/useCurrentTime';
import { estimateTextWidth } from '../../theme/textWidth';
import { fontSizes } from '../../theme/tokens';
import { createValueAxis, getDayCenterX, getDayIndex } from './chartGeometry';
import { ChartTooltip } from './ChartTooltip';
import { PLOT_HEIGHT, RevenuePlot } from './RevenuePlot';

const AXIS_PADDING = 8;
/** Clears the top label of the value axis, which reaches above the plot. */
const TOOLTIP_GAP = 12;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function getHighestDayIndex(days: ReportDay[]): number {
  const amounts = days.map((day) => day.revenueMinor);
  return amounts.indexOf(Math.max(...amounts));
}

/** Touching or dragging selects a day. A screen reader steps through the days as on a slider. */
export function RevenueChart({ days }: { days: ReportDay[] }): ReactElement {
  const { formatMoney, moneyFormat } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const [plotSize, onPlotLayout] = useMeasuredSize();
  const [touchedDay, setTouchedDay] = useState<string>();
  const touchedIndex = days.findIndex(({ day }) => day === touchedDay);
  const selectedIndex = touchedIndex === -1 ? getHighestDayIndex(days) : touchedIndex;
  const selected = days[selectedIndex];
  const selectionText = selected
    ? `${formatDate(parseDay(selected.day), today)} · ${formatMoney(selected.revenueMinor)}`
    : '';
  const axis = useMemo(() => createValueAxis(days, PLOT_HEIGHT), [days]);
  const tickLabels = axis.ticks.map(({ amountMinor, y }) => ({
    y,
    text: formatAxisAmount(amountMinor, moneyFormat),
  }));
  const axisWidth =
    AXIS_PADDING +
    Math.max(
      ...tickLabels.map(({ text }) => estimateTextWidth(text, fontSizes[12].size * fontScale)),
    );
  const plotWidth = plotSize?.width ?? 0;

  function selectIndex(index: number): void {
    setTouchedDay((days[index] ?? selected)?.day);
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    if (plotSize) {
      selectIndex(getDayIndex(nativeEvent.locationX, days.length, plotSize.width));
    }
  }

  return (
    <View style={{ gap: TOOLTIP_GAP * fontScale }}>
      <ChartTooltip
        text={selectionText}
        anchorX={axisWidth + getDayCenterX(selectedIndex, days.length, plotWidth)}
        chartWidth={axisWidth + plotWidth}
      />
      <View className="flex-row">
        <View aria-hidden style={{ width: axisWidth }}>
          {tickLabels.map(({ y, text }) => (
            <Text
              key={text}
              variant="small"
              color="textMuted"
              className="absolute right-1.5"
              style={{ top: y - (fontSizes[12].lineHeight * fontScale) / 2 }}
            >
              {text}
            </Text>
          ))}
        </View>
        <View
          accessible
          role="slider"
          aria-label="Daily revenue"
          aria-valuemin={1}
          aria-valuemax={days.length}
          aria-valuenow={selectedIndex + 1}
          aria-valuetext={selectionText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedDay}
          onResponderMove={selectTouchedDay}
          onLayout={onPlotLayout}
          className="flex-1"
          style={{ height: PLOT_HEIGHT + 8 + fontSizes[12].lineHeight * fontScale }}
        >
          {plotSize && (
            <RevenuePlot
              days={days}
              axis={axis}
              width={plotSize.width}
              selectedIndex={selectedIndex}
            />
          )}
        </View>
      </View>
    </View>
  );
}
