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

/** Enlarged text wraps an even number of segments in pairs, and gives an odd number a row each. */
function getMinWidthClass(segmentCount: number, isStacked: boolean): string {
  if (segmentCount > 2 && !isStacked) {
    return '';
  }
  return segmentCount % 2 === 0 ? 'min-w-[50%]' : 'min-w-full';
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const { isNarrow, isStacked } = useLayout();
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
            className={`min-h-12 grow ${isDense ? 'px-0.5 py-1' : 'p-1'} ${getMinWidthClass(segments.length, isStacked)}`}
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
