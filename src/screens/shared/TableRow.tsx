import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TypeBall } from '../../components/felt/Balls';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TABLE_TYPE_LABELS, type Table } from '../../domain/table';
import { isolateText } from '../../domain/text';
import { useFormatter } from '../../queries/settings';

interface TableRowProps {
  table: Table;
  onPress: () => void;
  /** Decoration at the end of the pressable area. */
  trailing?: ReactElement;
}

/** A table's name, type and rate as a pressable row. */
export function TableRow({ table, onPress, trailing }: TableRowProps): ReactElement {
  const type = TABLE_TYPE_LABELS[table.type];
  const rate = useFormatter().formatRate(table.hourlyRateMinor);
  return (
    <Touchable
      aria-label={`${table.name}, ${type}, ${rate}`}
      onPress={onPress}
      className="min-h-[58px] shrink grow flex-row items-center gap-3 py-2"
    >
      <TypeBall type={table.type} diameter={18} />
      <View className="flex-1">
        <Text variant="bodyStrong" color={table.retired ? 'textMuted' : 'text'}>
          {isolateText(table.name)}
        </Text>
        <Text variant="caption" color="textMuted">
          {`${type} · ${rate}`}
        </Text>
      </View>
      {trailing}
    </Touchable>
  );
}
