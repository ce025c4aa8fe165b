import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import type { DateTimePickerProps } from '../queries/dependencies';
import { colors } from '../theme/tokens';

/** UIDatePicker reads the 12- or 24-hour setting itself, so `uses24HourClock` is not passed on. */
export function IosDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      {/* The native view sets its own width, which can exceed the dialog's content width. */}
      <View className="items-center">
        <NativeDateTimePicker
          testID="native-date-time-picker"
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedValue}
          accentColor={colors.primary}
          onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
        />
      </View>
      <View className="flex-row gap-3">
        <Button label="Cancel" variant="outline" className="flex-1" onPress={onDismiss} />
        <Button label="Done" className="flex-1" onPress={() => onConfirm(selectedValue)} />
      </View>
    </Dialog>
  );
}
