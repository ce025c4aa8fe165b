import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="min-h-7 flex-row flex-wrap content-center items-center justify-between">
        <Text role="heading" variant="overline" color="textMuted">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
