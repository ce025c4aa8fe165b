import type { ReactElement } from 'react';
import type { ColorName } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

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
  /** Follows the label, on a second line if both do not fit on one. */
  amount?: string;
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
  amount,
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
  const maxLineCount = useLayout().isStacked ? 2 : 1;
  const textVariant = isCompact ? 'bodyStrong' : 'largeStrong';
  const sizeClass = isCompact
    ? 'min-h-11 px-3 py-1'
    : `min-h-[54px] py-2 ${amount ? 'px-4' : 'px-2'}`;
  return (
    <Touchable
      aria-label={amount ? `${label} · ${amount}` : label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-x-2 rounded-button ${amount ? 'flex-wrap content-center' : ''} ${sizeClass} ${variantClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {icon && (
        <Icon glyph={icon} color={color} size={isIconFilled ? 16 : 20} isFilled={isIconFilled} />
      )}
      <Text
        variant={textVariant}
        color={color}
        numberOfLines={amount ? maxLineCount : undefined}
        className="shrink text-center"
      >
        {label}
      </Text>
      {amount && (
        <Text
          variant={textVariant}
          color={variant === 'primary' ? 'scoreboardDigit' : color}
          isTabular
        >
          {amount}
        </Text>
      )}
    </Touchable>
  );
}
