import { useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { countCodePoints, normalizeNote } from '../domain/text';
import { colors, fontSizes } from '../theme/tokens';
import { Field } from './Field';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useLayout } from './useLayout';

export interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength'> {
  /** The field's name in the enclosing FormProvider. */
  name: string;
  label: string;
  /** Replaces the label above the input with this icon and the label as a placeholder. */
  icon?: IconGlyph;
  isLabelHidden?: boolean;
  prefix?: string;
  suffix?: string;
  hint?: string;
  /** Shows a counter. Longer text gets the schema's error; it is never cut, so a paste stays whole. */
  lengthLimit?: number;
  /** Shown between the input and its message. */
  accessory?: ReactNode;
}

/** A width-constrained, unfocused field with a longer value has a smaller font and no counter. */
export const MAX_LARGE_TEXT_LENGTH = 20;

function getBorderClass(isInvalid: boolean, isFocused: boolean): string {
  if (isInvalid) {
    return 'border-2 border-danger px-[13px]';
  }
  return isFocused ? 'border-2 border-primary px-[13px]' : 'border border-inputBorder px-3.5';
}

export function TextField({
  name,
  label,
  icon,
  isLabelHidden = icon !== undefined,
  prefix,
  suffix,
  hint,
  lengthLimit,
  accessory,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { isNarrow, isStacked, isWide } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(normalizeNote(field.value));
  const isMultiline = inputProps.multiline === true;
  const isTooLong = length > (lengthLimit ?? Infinity);
  const isWidthConstrained =
    isNarrow || (!isWide && icon !== undefined && lengthLimit !== undefined);
  const isCompact =
    !isMultiline && isWidthConstrained && !isFocused && length > MAX_LARGE_TEXT_LENGTH;
  const hasCounter = lengthLimit !== undefined && (!isCompact || isTooLong);

  function handleChangeText(text: string): void {
    field.onChange(text);
    onChangeText?.(text);
  }

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={fieldState.error?.message}
      isFocused={isFocused}
    >
      <View
        className={`min-h-[52px] ${isMultiline ? '' : 'flex-row items-center gap-2'} rounded-button bg-surface ${getBorderClass(fieldState.invalid, isFocused)}`}
      >
        {icon && !isStacked && <Icon glyph={icon} size={18} color="textMuted" />}
        {prefix && (
          <Text variant="large" color="textMuted">
            {prefix}
          </Text>
        )}
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder={icon && label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          autoComplete="off"
          importantForAutofill="no"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          className={`px-0 font-inter text-text ${isMultiline ? 'min-h-[92px] pb-0 pt-3' : 'min-h-12 min-w-0 flex-1 py-3'}`}
          textAlignVertical={isMultiline ? 'top' : 'center'}
          style={[styles.input, isCompact && styles.compactInput]}
          {...inputProps}
        />
        {(suffix !== undefined || hasCounter) && (
          <Text
            variant="caption"
            color={isTooLong ? 'danger' : 'textMuted'}
            className={isMultiline ? 'self-end py-1.5' : ''}
          >
            {suffix ?? `${length}/${lengthLimit}`}
          </Text>
        )}
      </View>
      {accessory}
    </Field>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it misplaces single-line text on iOS. The border is the focus indicator.
  input: { fontSize: fontSizes[17].size, outlineStyle: 'solid', outlineWidth: 0 },
  compactInput: { fontSize: fontSizes[15].size },
});
