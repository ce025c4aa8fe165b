import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RowPanel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DeleteAllDialog } from './DeleteAllDialog';

export function DataSection({ onDeleted }: { onDeleted: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section title="Your data">
      <RowPanel>
        <View className="flex-row items-center gap-3 py-3.5">
          <Icon glyph={Lock} color="textMuted" />
          <Text variant="caption" color="textMuted" className="flex-1">
            Your records are kept only on this device. They are never sent, backed up or moved to a
            new one. Removing the app removes them.
          </Text>
        </View>
        <Touchable
          aria-label="Delete all data"
          onPress={() => setIsConfirming(true)}
          className="min-h-[52px] flex-row items-center gap-3"
        >
          <Icon glyph={Trash} color="danger" />
          <Text variant="bodyStrong" color="danger" className="flex-1">
            Delete all data
          </Text>
        </Touchable>
      </RowPanel>
      {isConfirming && (
        <DeleteAllDialog onDeleted={onDeleted} onClose={() => setIsConfirming(false)} />
      )}
    </Section>
  );
}
