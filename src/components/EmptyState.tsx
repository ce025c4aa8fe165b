import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useIsShortWindow } from './useIsShortWindow';

interface EmptyStateProps {
  picture: ReactNode;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ picture, title, message, action }: EmptyStateProps): ReactElement {
  const spacingClass = useIsShortWindow() ? 'gap-4 py-4' : 'gap-6 py-6';
  return (
    <View className={`grow items-center justify-center px-2 ${spacingClass}`}>
      {picture}
      <View className="max-w-[340px] items-center gap-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      </View>
      {action}
    </View>
  );
}

interface EmptyStateIconProps {
  glyph: IconGlyph;
  isError?: boolean;
}

export function EmptyStateIcon({ glyph, isError = false }: EmptyStateIconProps): ReactElement {
  const isShort = useIsShortWindow();
  return (
    <View className="rounded-full border border-accent p-1.5">
      <View
        className={`rounded-full ${isError ? 'bg-dangerMuted' : 'bg-primaryMuted'} ${isShort ? 'p-4' : 'p-7'}`}
      >
        <Icon glyph={glyph} size={isShort ? 28 : 40} color={isError ? 'danger' : 'primary'} />
      </View>
    </View>
  );
}
