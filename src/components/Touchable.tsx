import { useContext, useId, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { getMonotonicTime } from './monotonicTime';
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

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    // A screen reader's or keyboard's activation has no coordinates.
    const { pageX: x = 0, pageY: y = 0 } = nativeEvent;
    if (acceptTap({ controlId, x, y, time: getMonotonicTime(), isRepeatable })) {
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
