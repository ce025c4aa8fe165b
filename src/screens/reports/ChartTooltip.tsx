import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useMeasuredSize } from '../../components/useMeasuredSize';
import { getTooltipLeft } from './chartGeometry';

interface ChartTooltipProps {
  text: string;
  /** The centre of the selected bar, from the left edge of the chart. */
  anchorX: number;
  chartWidth: number;
}

export function ChartTooltip({ text, anchorX, chartWidth }: ChartTooltipProps): ReactElement {
  const [size, onLayout] = useMeasuredSize();
  const left = size ? getTooltipLeft(anchorX, size.width, chartWidth) : 0;
  return (
    <View
      aria-hidden
      className="self-start rounded-lg bg-text px-2.5 py-1"
      style={{ left, opacity: size ? 1 : 0 }}
      onLayout={onLayout}
    >
      <Text variant="smallStrong" color="surface">
        {text}
      </Text>
    </View>
  );
}
