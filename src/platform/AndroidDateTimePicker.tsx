import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../queries/dependencies';

/**
 * Shows the system dialog, which has no title, while mounted.
 *
 * The library's own component reopens the dialog whenever a callback prop changes, which resets
 * the selection on each render of the parent. This one opens it once through the imperative API.
 */
export function AndroidDateTimePicker({
  mode,
  value,
  uses24HourClock,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const getInitialOptions = useEffectEvent(() => ({ value, is24Hour: uses24HourClock }));
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    let isMounted = true;
    // Closing the dialog on unmount also reports a dismissal, which the caller must not receive.
    function dismissIfMounted(): void {
      if (isMounted) {
        handleDismiss();
      }
    }

    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, selectedValue) => handleConfirm(selectedValue),
      onDismiss: dismissIfMounted,
      onError: dismissIfMounted,
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
