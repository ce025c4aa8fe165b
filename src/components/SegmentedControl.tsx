import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

export interface Segment<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const { isNarrow } = useLayout();
  const isDense = isNarrow && segments.length > 2;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={`flex-row flex-wrap rounded-button bg-surfaceMuted ${isDense ? 'px-0.5' : ''}`}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role={role}
            aria-label={segment.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(segment.value)}
            className={`min-h-12 grow ${isDense ? 'px-0.5 py-1' : 'p-1'} ${segments.length === 2 ? 'min-w-[50%]' : ''}`}
          >
            <View
              className={`grow flex-row items-center justify-center gap-2 rounded-[10px] px-0.5 py-1 ${isSelected ? 'bg-surface' : ''}`}
              style={isSelected && { boxShadow: shadows.control }}
            >
              {segment.leading}
              <Text
                variant={isDense ? 'captionMedium' : 'bodyMedium'}
                color={isSelected ? 'text' : 'textMuted'}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
