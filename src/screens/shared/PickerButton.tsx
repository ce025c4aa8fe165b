import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../components/useLayout';
import { useDependencies, type DateTimePickerProps } from '../../queries/dependencies';
import { useFormatter } from '../../queries/settings';

interface PickerButtonProps extends Pick<DateTimePickerProps, 'mode' | 'title' | 'value'> {
  /** `value`, formatted. */
  text: string;
  onChange: (value: Date) => void;
  /** A small filled button for use inside a row, without an icon. */
  isInline?: boolean;
  isInvalid?: boolean;
}

/** The padding makes up for the wider border, so that the text does not move. */
function getBorderClass(isInvalid: boolean, isNarrow: boolean): string {
  if (isInvalid) {
    return `border-2 border-danger ${isNarrow ? 'px-[9px]' : 'px-[13px]'}`;
  }
  return `border border-inputBorder ${isNarrow ? 'px-2.5' : 'px-3.5'}`;
}

/** Shows a date or time, and opens the platform's picker for it. */
export function PickerButton(props: PickerButtonProps): ReactElement {
  const { mode, title, value, text, onChange, isInline = false, isInvalid = false } = props;
  const { DateTimePicker } = useDependencies();
  const { uses24HourClock } = useFormatter();
  const { isNarrow } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const fieldVariant = isNarrow ? 'body' : 'large';
  const borderClass = getBorderClass(isInvalid, isNarrow);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirm(pickedValue: Date): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <Touchable
        aria-label={`${title} ${text}`}
        onPress={openPicker}
        className={
          isInline
            ? 'min-h-11 justify-center rounded-xl bg-surfaceMuted px-2.5'
            : `min-h-[52px] grow flex-row items-center gap-1.5 rounded-button bg-surface py-1 ${borderClass}`
        }
      >
        {!isInline && (
          <Icon
            glyph={mode === 'date' ? Calendar : Clock}
            size={isNarrow ? 16 : 18}
            color="textMuted"
          />
        )}
        <Text
          variant={isInline ? 'bodyMedium' : fieldVariant}
          isTabular={isInline}
          className="shrink"
        >
          {text}
        </Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={title}
          value={value}
          uses24HourClock={uses24HourClock}
          onConfirm={confirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
