import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { colors } from '../theme/tokens';
import { KeyboardArea } from './KeyboardArea';
import { Touchable } from './Touchable';

export const OVERLAY_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Animates from 0 to 1 on mount. */
export function useEntryProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, OVERLAY_TIMING));
  }, [progress]);
  return progress;
}

interface OverlayProps {
  label: string;
  progress: SharedValue<number>;
  /** Called for a tap on the scrim and for Android's back button. */
  onDismiss: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** The modal window and scrim under a Dialog, Sheet or StaticDrawer. It is open while mounted. */
export function Overlay({
  label,
  progress,
  onDismiss,
  onShow,
  children,
}: OverlayProps): ReactElement {
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={onShow}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Touchable
          aria-hidden
          accessible={false}
          role="none"
          tabIndex={-1}
          onPress={onDismiss}
          className="flex-1"
        />
      </Animated.View>
      <KeyboardArea>{children}</KeyboardArea>
    </Modal>
  );
}

const styles = StyleSheet.create({ scrim: { backgroundColor: colors.scrim } });
