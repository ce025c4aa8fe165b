import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const TONES = {
  neutral: { className: 'bg-surface', color: 'primary' },
  primary: { className: 'bg-primaryMuted', color: 'primary' },
  danger: { className: 'bg-dangerMuted', color: 'danger' },
} as const;

interface TagProps {
  label: string;
  tone: keyof typeof TONES;
}

export function Tag({ label, tone }: TagProps): ReactElement {
  return (
    <View className={`rounded-lg px-2.5 py-1 ${TONES[tone].className}`}>
      <Text variant="smallStrong" color={TONES[tone].color} isTabular>
        {label}
      </Text>
    </View>
  );
}
