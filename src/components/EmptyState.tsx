import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  picture: ReactNode;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ picture, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-6 px-2 py-6">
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

export function EmptyStateIcon({ glyph }: { glyph: IconGlyph }): ReactElement {
  return (
    <View className="rounded-full border border-accent p-1.5">
      <View className="h-24 w-24 items-center justify-center rounded-full bg-primaryMuted">
        <Icon glyph={glyph} size={40} color="primary" />
      </View>
    </View>
  );
}
