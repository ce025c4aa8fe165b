import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { colors, type ColorName } from '../theme/tokens';

const VARIANT_CLASSES = {
  title: 'font-display text-24',
  heading: 'font-display text-19',
  tableName: 'font-display text-18',
  tableNameSmall: 'font-display text-15',
  large: 'font-inter text-17',
  largeMedium: 'font-interMedium text-17',
  largeStrong: 'font-interSemiBold text-17',
  body: 'font-inter text-15',
  bodyMedium: 'font-interMedium text-15',
  bodyStrong: 'font-interSemiBold text-15',
  caption: 'font-inter text-13',
  captionMedium: 'font-interMedium text-13',
  captionStrong: 'font-interSemiBold text-13',
  small: 'font-interMedium text-12',
  smallStrong: 'font-interSemiBold text-12',
  overline: 'font-interSemiBold text-12 uppercase tracking-[0.7px]',
  amount: 'font-interBold text-20',
  digits: 'font-digits',
} as const;

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  /** Equal-width figures, for amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isTabular = false,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color] }, isTabular && TABULAR_STYLE, style]}
      {...props}
    />
  );
}
