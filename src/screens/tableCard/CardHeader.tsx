import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { TableType } from '../../domain/table';
import { isolateText } from '../../domain/text';
import { TypeAndRate } from '../shared/TypeAndRate';

/** A longer name is set smaller, so that it takes fewer lines. */
const MAX_LARGE_NAME_LENGTH = 14;

interface CardHeaderProps {
  name: string;
  type: TableType;
  rateMinor: number;
  isStacked: boolean;
}

export function CardHeader({ name, type, rateMinor, isStacked }: CardHeaderProps): ReactElement {
  return (
    <View className="gap-0.5">
      <Text
        variant={name.length > MAX_LARGE_NAME_LENGTH ? 'tableNameSmall' : 'tableName'}
        color="onFelt"
      >
        {isolateText(name)}
      </Text>
      <TypeAndRate type={type} rateMinor={rateMinor} isStacked={isStacked} />
    </View>
  );
}
