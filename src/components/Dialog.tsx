import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../theme/layout';
import { colors, radii, shadows } from '../theme/tokens';
import { Overlay, useEntryProgress } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

export function Dialog({ title, onDismiss, children, footer }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const progress = useEntryProgress();
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.96 + 0.04 * progress.get() }],
  }));
  return (
    <Overlay label={title} progress={progress} onDismiss={onDismiss}>
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View style={[styles.dialog, entryStyle]} onAccessibilityEscape={onDismiss}>
          <ScrollArea className="gap-3 px-5 pb-2">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {children}
          </ScrollArea>
          {footer && <View className="gap-3 px-5 pt-3">{footer}</View>}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    // Outside the scroll view, so that its dividers are clear of the rounded corners.
    paddingVertical: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.overlay,
  },
});
