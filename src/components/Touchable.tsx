import { useContext, useId, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { TapGuardContext } from './tapGuard';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  /** Acts on every tap of a quick series. */
  isRepeatable?: boolean;
}

/** The base of every control: press feedback, the button role and the double-tap guard. */
export function Touchable({
  onPress,
  isRepeatable = false,
  className = '',
  ...props
}: TouchableProps): ReactElement {
  const acceptTap = useContext(TapGuardContext);
  const controlId = useId();

  function handlePress({ nativeEvent, timeStamp }: GestureResponderEvent): void {
    // The touch's own timestamp is unaffected by a write that blocks the JS thread.
    // A screen reader's or keyboard's activation has no coordinates, and only the event's timeStamp.
    const { pageX: x = 0, pageY: y = 0, timestamp: time = timeStamp } = nativeEvent;
    if (acceptTap({ controlId, x, y, time, isRepeatable })) {
      onPress?.();
    }
  }

  return (
    <Pressable
      role="button"
      className={`active:opacity-70 ${className}`}
      onPress={handlePress}
      {...props}
    />
  );
}
