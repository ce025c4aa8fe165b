import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Columns } from '../components/Columns';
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

  const footer = (
    <Columns>
      <Button label="Cancel" variant="outline" className="grow" onPress={onDismiss} />
      <Button label="Done" className="grow" onPress={() => onConfirm(selectedValue)} />
    </Columns>
  );
  return (
    <Dialog title={title} onDismiss={onDismiss} footer={footer}>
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
    </Dialog>
  );
}
