import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TypeBall } from '../../components/felt/Balls';
import { Text } from '../../components/Text';
import { TABLE_TYPE_LABELS, type TableType } from '../../domain/table';
import { useFormatter } from '../../queries/settings';

interface TypeAndRateProps {
  type: TableType;
  rateMinor: number;
  isLarge?: boolean;
  /** Puts the rate below the badge. */
  isStacked?: boolean;
}

/** The type badge and hourly rate, on felt. */
export function TypeAndRate(props: TypeAndRateProps): ReactElement {
  const { type, rateMinor, isLarge = false, isStacked = false } = props;
  const { formatRate } = useFormatter();
  const variant = isLarge ? 'bodyMedium' : 'small';
  const rowClass = `shrink flex-row flex-wrap items-center ${isLarge ? 'gap-x-2' : 'gap-x-1'}`;
  return (
    <View className={isStacked ? 'items-start gap-1' : rowClass}>
      <View
        className={`flex-row items-center gap-1 rounded-full bg-feltShadow py-px ${isLarge ? 'pl-1.5 pr-2.5' : 'pl-1 pr-1.5'}`}
      >
        <TypeBall type={type} diameter={isLarge ? 13 : 10} />
        <Text variant={variant} color="onFelt">
          {TABLE_TYPE_LABELS[type]}
        </Text>
      </View>
      <Text variant={variant} color="onFelt">
        {formatRate(rateMinor)}
      </Text>
    </View>
  );
}
