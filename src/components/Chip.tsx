import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useLayout } from './useLayout';

export interface ChipProps extends Pick<TouchableProps, 'onPress' | 'role' | 'isRepeatable'> {
  label: string;
  /** An amount after the label. */
  value?: string;
  icon?: IconGlyph;
  /** Selected, for role "radio"; otherwise the section that the chip opens is expanded. */
  isActive?: boolean;
}

export function Chip({
  label,
  value,
  icon,
  isActive,
  role = 'button',
  ...props
}: ChipProps): ReactElement {
  const { isWide } = useLayout();
  const color = isActive ? 'surface' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={value ? `${label} ${value}` : label}
      {...(role === 'radio' ? { 'aria-checked': isActive } : { 'aria-expanded': isActive })}
      className="min-h-11 min-w-11 shrink justify-center py-1"
      {...props}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-1 ${isActive ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
      >
        {icon && <Icon glyph={icon} size={16} color={color} />}
        <Text
          variant="bodyMedium"
          color={color}
          numberOfLines={value ? 1 : undefined}
          className={value && !isWide ? 'max-w-36' : 'shrink'}
        >
          {label}
        </Text>
        {value && (
          <Text variant="bodyStrong" color={color} isTabular>
            {value}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
