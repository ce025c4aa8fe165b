import { Canvas, Rect } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useMeasuredSize, type Size } from '../../components/useMeasuredSize';
import { formatPercent } from '../../domain/reportFormat';
import { colors } from '../../theme/tokens';

const DIVIDER_WIDTH = 2;

function Segments({ size, snookerPercent }: { size: Size; snookerPercent: number }): ReactElement {
  const { width, height } = size;
  // At 0 and 100 the divider falls outside the canvas.
  const dividerX = scaleLinear([0, 100], [-DIVIDER_WIDTH, width])(snookerPercent);
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Rect x={0} y={0} width={width} height={height} color={colors.chartPool} />
      <Rect x={0} y={0} width={Math.max(0, dividerX)} height={height} color={colors.chartSnooker} />
      <Rect x={dividerX} y={0} width={DIVIDER_WIDTH} height={height} color={colors.surface} />
    </Canvas>
  );
}

interface SplitBarProps {
  label: string;
  snookerPercent: number | null;
  snookerValue: string;
  poolValue: string;
}

export function SplitBar({
  label,
  snookerPercent,
  snookerValue,
  poolValue,
}: SplitBarProps): ReactElement {
  const [size, onLayout] = useMeasuredSize();
  const shares = [
    {
      name: 'Snooker',
      value: snookerValue,
      color: 'chartSnooker',
      percent: formatPercent(snookerPercent),
    },
    {
      name: 'Pool',
      value: poolValue,
      color: 'chartPool',
      percent: formatPercent(snookerPercent === null ? null : 100 - snookerPercent),
    },
  ] as const;
  const description = shares
    .map(({ name, percent, value }) => `${name} ${percent}, ${value}`)
    .join('; ');
  return (
    <View accessible role="group" aria-label={`${label}: ${description}`} className="gap-1.5">
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View onLayout={onLayout} className="h-5 overflow-hidden rounded-md bg-surfaceMuted">
        {size && snookerPercent !== null && (
          <Segments size={size} snookerPercent={snookerPercent} />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {shares.map(({ name, value, color, percent }) => (
          <View key={name} className={name === 'Pool' ? 'ml-auto items-end' : ''}>
            <Text variant="bodyStrong" color={color}>{`${name} ${percent}`}</Text>
            <Text variant="captionStrong" isTabular>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
