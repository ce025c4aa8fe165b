import { Canvas, Path, Rect } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import type { ReportDay } from '../../domain/report';
import { colors } from '../../theme/tokens';
import { getBars, getBarsPath, getDayLabels, type ValueAxis } from './chartGeometry';

export const PLOT_HEIGHT = 140;
/** A selected bar that is thinner or lower than this also gets a vertical line. */
const MIN_VISIBLE_BAR_SIZE = 4;
const LABEL_WIDTH = 60;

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
  const selectedBar = bars[selectedIndex];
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
        {selectedBar && days.length > 1 && (
          <>
            {Math.min(selectedBar.width, selectedBar.height) < MIN_VISIBLE_BAR_SIZE && (
              <Rect
                x={selectedBar.x + selectedBar.width / 2 - 0.75}
                y={0}
                width={1.5}
                height={PLOT_HEIGHT}
                color={colors.accent}
              />
            )}
            <Path path={getBarsPath([selectedBar])} color={colors.accent} />
          </>
        )}
      </Canvas>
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
