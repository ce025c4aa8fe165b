import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getFittedFontSize } from '../theme/textWidth';
import type { ColorName } from '../theme/tokens';
import { Text } from './Text';
import { useMeasuredSize } from './useMeasuredSize';

const MAX_FONT_SIZE = 52;
const LINE_HEIGHT_EM = 1.22;

interface FittedAmountProps {
  text: string;
  fontSize: number;
  /** Sizes `text` as if it were at least this wide, so that neighbouring figures share one size. */
  minWidthEm?: number;
  color?: ColorName;
  isRightAligned?: boolean;
  className?: string;
}

/** A prominent figure on one line. It follows the system text size, and shrinks to fit its view. */
export function FittedAmount(props: FittedAmountProps): ReactElement {
  const { text, fontSize, minWidthEm, color, isRightAligned = false, className } = props;
  const [size, onLayout] = useMeasuredSize();
  const scaledSize = Math.min(MAX_FONT_SIZE, fontSize * useWindowDimensions().fontScale);
  return (
    <View className={className} onLayout={onLayout}>
      <Text
        variant="amount"
        color={color}
        isTabular
        allowFontScaling={false}
        className={isRightAligned ? 'text-right' : 'text-left'}
        style={{
          fontSize: getFittedFontSize(text, size?.width ?? Infinity, scaledSize, minWidthEm),
          lineHeight: Math.round(scaledSize * LINE_HEIGHT_EM),
        }}
      >
        {text}
      </Text>
    </View>
  );
}
