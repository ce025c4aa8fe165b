import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '../theme/tokens';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  glyph: Glyph,
  size = 20,
  color = 'text',
  isFilled = false,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
