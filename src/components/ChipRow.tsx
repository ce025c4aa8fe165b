import { useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip, type ChipProps } from './Chip';

export interface ChipOption extends Pick<ChipProps, 'label' | 'value' | 'icon' | 'isActive'> {
  id: string;
  onPress: () => void;
}

interface ChipRowProps {
  label: string;
  options: ChipOption[];
  onEndReached?: () => void;
}

/** A scrolling radio group. A tap centres its chip, so that the selection is never cut off. */
export function ChipRow({ label, options, onEndReached }: ChipRowProps): ReactElement {
  const listRef = useRef<FlatList<ChipOption>>(null);
  const isAnimated = !useReducedMotion();

  function renderChip({ item, index }: { item: ChipOption; index: number }): ReactElement {
    function selectChip(): void {
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: isAnimated });
      item.onPress();
    }

    return (
      <Chip
        role="radio"
        label={item.label}
        value={item.value}
        icon={item.icon}
        isActive={item.isActive}
        onPress={selectChip}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4"
      data={options}
      keyExtractor={(option) => option.id}
      renderItem={renderChip}
      onEndReached={onEndReached}
      // scrollToIndex requires this handler. A chip that has no layout yet needs no scroll.
      onScrollToIndexFailed={() => undefined}
    />
  );
}
