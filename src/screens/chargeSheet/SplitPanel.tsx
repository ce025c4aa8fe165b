import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useChangeAnnouncement } from '../../components/useChangeAnnouncement';
import { MAX_SPLIT_COUNT, MIN_SPLIT_COUNT, splitAmount } from '../../domain/charge';
import { useFormatter } from '../../queries/settings';

export function SplitPanel({ amountDueMinor }: { amountDueMinor: number | null }): ReactElement {
  const { formatMoney } = useFormatter();
  const [shareCount, setShareCount] = useState(MIN_SPLIT_COUNT);
  const shares = amountDueMinor === null ? [] : splitAmount(amountDueMinor, shareCount);
  useChangeAnnouncement(`${shareCount} people: ${shares.map(formatMoney).join(', ')}`);
  // The shares come first: the sheet grows upwards, so the buttons stay under the finger.
  return (
    <Panel className="gap-3 p-3">
      <View role="list" aria-label="Shares" className="flex-row flex-wrap justify-center gap-2">
        {shares.map((shareMinor, index) => (
          <View key={index} role="listitem" className="rounded-lg bg-surfaceMuted px-2 py-1.5">
            <Text variant="bodyStrong" isTabular>
              {formatMoney(shareMinor)}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-row items-center">
        <IconButton
          label="Fewer people"
          icon={Minus}
          variant="tonal"
          isRepeatable
          isDisabled={shareCount === MIN_SPLIT_COUNT}
          onPress={() => setShareCount(shareCount - 1)}
        />
        <Text variant="bodyStrong" className="flex-1 text-center">
          {`${shareCount} people`}
        </Text>
        <IconButton
          label="More people"
          icon={Plus}
          variant="tonal"
          isRepeatable
          isDisabled={shareCount === MAX_SPLIT_COUNT}
          onPress={() => setShareCount(shareCount + 1)}
        />
      </View>
    </Panel>
  );
}
