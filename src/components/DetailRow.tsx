import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS = 'flex-row items-center gap-2 py-2';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  onPress?: () => void;
  /** Set when the row expands a section below it. */
  isExpanded?: boolean;
  /** Aligns the value of a read-only row with those of rows that have a chevron. */
  hasChevronGap?: boolean;
}

export function DetailRow(props: DetailRowProps): ReactElement {
  const { label, value, valueColor, onPress, isExpanded, hasChevronGap } = props;
  const content = (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text color="textMuted">{label}</Text>
      <Text variant="bodyStrong" color={valueColor} className="shrink">
        {value}
      </Text>
    </View>
  );
  if (!onPress) {
    return (
      <View
        accessible
        className={`${ROW_CLASS} ${hasChevronGap ? 'min-h-12 pr-[26px]' : 'min-h-11'}`}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label} ${value}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      className={`min-h-12 ${ROW_CLASS}`}
    >
      {content}
      <Icon glyph={isExpanded ? ChevronDown : ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}
