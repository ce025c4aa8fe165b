import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../theme/layout';
import { colors, shadows } from '../theme/tokens';
import { Icon } from './Icon';
import { getMonotonicTime } from './monotonicTime';
import { Text } from './Text';
import { ActiveToastContext, TOAST_DURATION_MS, useSetToast } from './ToastProvider';
import { Touchable } from './Touchable';

function CountdownBar({ expiresAt }: { expiresAt: number }): ReactElement {
  const remainingFraction = useSharedValue(1);
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));

  useEffect(() => {
    const duration = Math.max(0, expiresAt - getMonotonicTime());
    remainingFraction.set(duration / TOAST_DURATION_MS);
    remainingFraction.set(withTiming(0, { duration, easing: Easing.linear }));
  }, [expiresAt, remainingFraction]);

  return <Animated.View style={[styles.bar, barStyle]} />;
}

/** Draws the current toast at the bottom of its parent view. */
export function ToastOutlet({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const toast = useContext(ActiveToastContext);
  const setToast = useSetToast();
  if (!toast) {
    return null;
  }

  function undo(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <View style={[styles.frame, { bottom: bottomInset + 8 }]}>
      <View
        className={`min-h-[54px] w-full flex-row items-center gap-2.5 overflow-hidden rounded-button pl-4 ${toast.isError ? 'bg-danger' : 'bg-text'}`}
        style={styles.toast}
      >
        {toast.isError && <Icon glyph={TriangleAlert} size={18} color="surface" />}
        <Text role="alert" color="surface" className="flex-1 py-3 pr-2">
          {toast.message}
        </Text>
        {toast.onUndo && (
          <>
            <Touchable
              aria-label="Undo"
              onPress={undo}
              className="justify-center self-stretch px-4"
            >
              <Text variant="bodyStrong" color="scoreboardDigit">
                Undo
              </Text>
            </Touchable>
            <CountdownBar expiresAt={toast.expiresAt} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { maxWidth: MAX_CONTENT_WIDTH - 2 * SCREEN_MARGIN, boxShadow: shadows.overlay },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
    transformOrigin: 'left',
  },
});
