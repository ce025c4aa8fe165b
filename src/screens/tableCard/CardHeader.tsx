import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { TableType } from '../../domain/table';
import { isolateText } from '../../domain/text';
import { TypeAndRate } from '../shared/TypeAndRate';

export interface CardActions {
  onPress: () => void;
  onLongPress: () => void;
  onStop: () => void;
}

/** Keeps content off the rail and pockets. */
export function getCardPaddingClass(cardWidth: number): string {
  return cardWidth < 170 ? 'px-3.5 pb-4 pt-[15px]' : 'px-[17px] pb-4 pt-[15px]';
}

interface CardHeaderProps {
  name: string;
  type: TableType;
  rateMinor: number;
}

export function CardHeader({ name, type, rateMinor }: CardHeaderProps): ReactElement {
  return (
    <View className="gap-0.5">
      <Text variant="tableName" color="onFelt">
        {isolateText(name)}
      </Text>
      <TypeAndRate type={type} rateMinor={rateMinor} />
    </View>
  );
}
