import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const BACKGROUND_CLASSES = { primary: 'bg-primaryMuted', danger: 'bg-dangerMuted' } as const;

interface TagProps {
  label: string;
  tone: keyof typeof BACKGROUND_CLASSES;
}

export function Tag({ label, tone }: TagProps): ReactElement {
  return (
    <View className={`rounded-lg px-2.5 py-1 ${BACKGROUND_CLASSES[tone]}`}>
      <Text variant="smallStrong" color={tone} isTabular>
        {label}
      </Text>
    </View>
  );
}
