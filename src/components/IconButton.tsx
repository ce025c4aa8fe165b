import type { ReactElement } from 'react';
import type { ColorName } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { className: '', color: 'text' },
  filled: { className: 'bg-primary', color: 'surface' },
  tonal: { className: 'bg-primaryMuted', color: 'primary' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isLarge?: boolean;
  isDisabled?: boolean;
  /** Looks disabled but takes taps, for a limit that a pending write may already have left. */
  isDimmed?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  isLarge = false,
  isDisabled = false,
  isDimmed = isDisabled,
  isRepeatable = false,
}: IconButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={`items-center justify-center rounded-full ${isLarge ? 'h-16 w-16' : 'h-11 w-11'} ${className} ${isDimmed ? 'opacity-40' : ''}`}
    >
      <Icon glyph={icon} size={isLarge ? 28 : 22} color={color} />
    </Touchable>
  );
}
