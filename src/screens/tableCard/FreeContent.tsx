import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rack } from '../../components/felt/Balls';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TABLE_TYPE_LABELS, type TableFields } from '../../domain/table';
import { useFormatter } from '../../queries/settings';
import { CardHeader } from './CardHeader';
import { getCardPaddingClass, type CardActions } from './cardLayout';

interface FreeContentProps {
  table: TableFields;
  width: number;
  isStacked: boolean;
  actions?: CardActions;
}

export function FreeContent({ table, width, isStacked, actions }: FreeContentProps): ReactElement {
  const { name, type, hourlyRateMinor } = table;
  const rate = useFormatter().formatRate(hourlyRateMinor);
  return (
    <Touchable
      aria-label={`${name}, ${TABLE_TYPE_LABELS[type]}, ${rate}, Free`}
      accessibilityHint="Starts the clock"
      disabled={!actions}
      onPress={actions?.onPress}
      onLongPress={actions?.onLongPress}
      className={`grow ${getCardPaddingClass(width)}`}
    >
      <CardHeader name={name} type={type} rateMinor={hourlyRateMinor} isStacked={isStacked} />
      <View className="grow flex-row items-center justify-between pt-2">
        <View className="flex-row items-center gap-1 rounded-full bg-onFelt py-1.5 pl-2 pr-2.5">
          <Icon glyph={Play} size={12} color="primary" isFilled />
          <Text variant="captionStrong" color="primary">
            Free
          </Text>
        </View>
        <Rack type={type} width={Math.min(104, Math.round(width * 0.6 - 36))} />
      </View>
    </Touchable>
  );
}
