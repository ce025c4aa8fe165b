import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';

export function NoteRow({ note }: { note: string }): ReactElement {
  return (
    <View accessible className="gap-0.5 py-2.5">
      <Text color="textMuted">Note</Text>
      <Text>{note}</Text>
    </View>
  );
}
