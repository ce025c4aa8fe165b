import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FittedAmount } from '../../components/FittedAmount';
import { Text } from '../../components/Text';
import type { SessionTotal } from '../../domain/ledger';
import { useFormatter } from '../../queries/settings';
import type { ColorName } from '../../theme/tokens';

interface TotalHeaderProps {
  label: string;
  total: SessionTotal;
  color?: ColorName;
}

export function TotalHeader({ label, total, color }: TotalHeaderProps): ReactElement {
  const { formatCount, formatMoney } = useFormatter();
  const amount = formatMoney(total.totalMinor);
  const count = formatCount(total.sessionCount, 'session');
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amount}, ${count}`}
      className="px-5 pb-1 pt-2.5"
    >
      <View className="min-h-[18px] flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Text variant="overline" color="textMuted">
          {label}
        </Text>
        {total.sessionCount > 0 && (
          <Text variant="caption" color="textMuted">
            {count}
          </Text>
        )}
      </View>
      <FittedAmount text={amount} fontSize={40} color={color} />
    </View>
  );
}
