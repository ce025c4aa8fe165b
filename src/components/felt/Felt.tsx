import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, shadows } from '../../theme/tokens';
import { useMeasuredSize, type Size } from '../useMeasuredSize';
import { CLOTH_COLORS, drawFelt, type FeltVariant } from './drawFelt';
import { DrawnImage } from './DrawnImage';

const CROSS_FADE_TIMING = { duration: 240 };

function FeltImage({ size, variant }: { size: Size; variant: FeltVariant }): ReactElement {
  return (
    <DrawnImage
      {...size}
      name={`felt-${variant}`}
      isOpaque
      draw={(canvas) => drawFelt(canvas, size, variant)}
      style={styles.image}
    />
  );
}

interface FeltProps {
  variant: FeltVariant;
  className?: string;
  children?: ReactNode;
}

/** A table seen from above, behind `children`. A change of variant cross-fades. */
export function Felt({ variant, className = '', children }: FeltProps): ReactElement {
  const [size, onLayout] = useMeasuredSize();
  // The first variant is the base layer. The other is drawn only once it has been needed.
  const [baseVariant] = useState(variant);
  const [overlayVariant, setOverlayVariant] = useState<FeltVariant | null>(null);
  const isOverlayVisible = variant !== baseVariant;
  if (isOverlayVisible && overlayVariant === null) {
    setOverlayVariant(variant);
  }
  const overlayStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOverlayVisible ? 1 : 0, CROSS_FADE_TIMING),
  }));

  return (
    <View className={`rounded-panel ${className}`} style={styles.felt} onLayout={onLayout}>
      <View className="absolute inset-0 overflow-hidden rounded-panel">
        <View
          className="absolute inset-1.5"
          style={{ backgroundColor: CLOTH_COLORS[variant].edge }}
        />
        {size && <FeltImage size={size} variant={baseVariant} />}
        <Animated.View style={[StyleSheet.absoluteFill, overlayStyle]}>
          {size && overlayVariant && <FeltImage size={size} variant={overlayVariant} />}
        </Animated.View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  felt: { backgroundColor: colors.railBottom, boxShadow: shadows.card },
  image: { width: '100%', height: '100%' },
});
