import type { ReactElement } from 'react';
import type { ColorName } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'surface' },
  outline: { className: 'border border-primary bg-surface', color: 'primary' },
  tonal: { className: 'bg-primaryMuted', color: 'primary' },
  text: { className: '', color: 'primary' },
  danger: { className: 'bg-danger', color: 'surface' },
  dangerText: { className: '', color: 'danger' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  /** Tells a screen reader which of several buttons with this label it is. */
  hint?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
  isIconFilled?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  hint,
  onPress,
  variant = 'primary',
  icon,
  isIconFilled = false,
  isCompact = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const { className: variantClass, color } = VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-11 px-3 py-1' : 'min-h-[54px] p-2';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-button ${sizeClass} ${variantClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {icon && (
        <Icon glyph={icon} color={color} size={isIconFilled ? 16 : 20} isFilled={isIconFilled} />
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'largeStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
