import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_CONTENT_WIDTH } from '../theme/layout';
import { colors, radii } from '../theme/tokens';
import { DiscardDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { Overlay, OVERLAY_TIMING, useEntryProgress } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  /** Replaces the default title text. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Asks for confirmation before a dismissal. */
  hasUnsavedInput?: boolean;
  /** Called when the sheet has slid out after a dismissal. */
  onClose: () => void;
  /** Focus a field here: on Android, autoFocus runs before the window can open the keyboard. */
  onShow?: () => void;
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement {
  const { title, header, footer, hasUnsavedInput = false, onClose, onShow, children } = props;
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const progress = useEntryProgress();
  const dragStartY = useRef(0);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight }],
  }));

  function slideIn(): void {
    progress.set(withTiming(1, OVERLAY_TIMING));
  }

  function slideOut(): void {
    setIsConfirmingDiscard(false);
    progress.set(withTiming(0, OVERLAY_TIMING, () => scheduleOnRN(onClose)));
  }

  function dismiss(): void {
    if (hasUnsavedInput) {
      slideIn();
      setIsConfirmingDiscard(true);
    } else {
      slideOut();
    }
  }

  function getDragDistance(event: GestureResponderEvent): number {
    return Math.max(0, event.nativeEvent.pageY - dragStartY.current);
  }

  return (
    <Overlay label={title} progress={progress} onDismiss={dismiss} onShow={onShow}>
      <View style={[styles.frame, { paddingTop: insets.top + 12 }]}>
        <Animated.View
          style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
          onAccessibilityEscape={dismiss}
        >
          <View
            onStartShouldSetResponder={() => true}
            onResponderGrant={(event) => {
              dragStartY.current = event.nativeEvent.pageY;
            }}
            onResponderMove={(event) => progress.set(1 - getDragDistance(event) / windowHeight)}
            onResponderRelease={(event) =>
              getDragDistance(event) > DISMISS_DRAG_DISTANCE ? dismiss() : slideIn()
            }
            onResponderTerminate={slideIn}
          >
            <View className="mt-2 h-1 w-9 self-center rounded-full bg-border" />
            <View className="flex-row items-start gap-2 pb-1 pl-4 pr-2 pt-2">
              <View className="min-h-11 flex-1 justify-center">
                {header ?? (
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                )}
              </View>
              <IconButton label="Close" icon={X} onPress={dismiss} />
            </View>
          </View>
          <ScrollArea className={`gap-2.5 px-4 pt-0.5 ${footer ? 'pb-2' : 'pb-4'}`}>
            {children}
          </ScrollArea>
          {footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
        </Animated.View>
      </View>
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={slideOut} onDismiss={() => setIsConfirmingDiscard(false)} />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
