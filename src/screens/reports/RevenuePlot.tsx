import { Canvas, Path, Rect } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import type { ReportDay } from '../../domain/report';
import { colors } from '../../theme/tokens';
import { getBars, getBarsPath, getDayLabels, type Bar, type ValueAxis } from './chartGeometry';

export const PLOT_HEIGHT = 140;
/** A selected bar that is thinner or lower than this also gets a BarMarker. */
const MIN_VISIBLE_BAR_SIZE = 4;
const LABEL_WIDTH = 60;
const MARKER_DIAMETER = 12;

/** A dot on top of `bar`. It is a view, because the canvas would clip it at the edges. */
function BarMarker({ bar }: { bar: Bar }): ReactElement {
  return (
    <View
      className="absolute rounded-full border-2 border-surface bg-accent"
      style={{
        left: bar.x + (bar.width - MARKER_DIAMETER) / 2,
        top: bar.y - MARKER_DIAMETER / 2,
        width: MARKER_DIAMETER,
        height: MARKER_DIAMETER,
      }}
    />
  );
}

interface RevenuePlotProps {
  days: ReportDay[];
  axis: ValueAxis;
  width: number;
  selectedIndex: number;
}

/** The grid lines, baseline and bars, with the day labels under them. */
export function RevenuePlot({ days, axis, width, selectedIndex }: RevenuePlotProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const bars = useMemo(() => getBars(days, axis, width), [days, axis, width]);
  const barsPath = useMemo(() => getBarsPath(bars), [bars]);
  const selectedBar = days.length > 1 ? bars[selectedIndex] : undefined;
  const labelWidth = LABEL_WIDTH * fontScale;
  return (
    <View aria-hidden style={styles.plot}>
      <Canvas style={{ width, height: PLOT_HEIGHT + 1 }}>
        {axis.ticks.map(({ amountMinor, y }) => (
          <Rect
            key={amountMinor}
            x={0}
            y={Math.round(y)}
            width={width}
            height={1}
            color={amountMinor === 0 ? colors.inputBorder : colors.border}
          />
        ))}
        <Path path={barsPath} color={colors.chartSnooker} />
        {selectedBar && <Path path={getBarsPath([selectedBar])} color={colors.accent} />}
      </Canvas>
      {selectedBar && Math.min(selectedBar.width, selectedBar.height) < MIN_VISIBLE_BAR_SIZE && (
        <BarMarker bar={selectedBar} />
      )}
      {getDayLabels(days, width, fontScale).map(({ index, text, centerX }) => (
        <Text
          key={index}
          variant={index === selectedIndex ? 'smallStrong' : 'small'}
          color={index === selectedIndex ? 'text' : 'textMuted'}
          className="absolute text-center"
          style={{ top: PLOT_HEIGHT + 8, left: centerX - labelWidth / 2, width: labelWidth }}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

// Touches go to the parent, so that locationX is always relative to the whole plot.
const styles = StyleSheet.create({ plot: { flex: 1, pointerEvents: 'none' } });
