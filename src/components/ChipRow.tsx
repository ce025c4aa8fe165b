import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip, type ChipProps } from './Chip';
import { useMeasuredSize } from './useMeasuredSize';

export interface ChipOption extends Pick<
  ChipProps,
  'label' | 'value' | 'icon' | 'isActive' | 'onPress'
> {
  id: string;
}

interface ChipRowProps {
  label: string;
  options: ChipOption[];
  /** Called while the row is scrolled to within one screen of its end. */
  onEndReached?: () => void;
}

/** A scrolling radio group that centres its active chip. */
export function ChipRow({ label, options, onEndReached }: ChipRowProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const activeChipRef = useRef<ComponentRef<typeof View>>(null);
  const [viewportSize, onLayout] = useMeasuredSize();
  const isAnimated = !useReducedMotion();
  const activeIndex = options.findIndex((option) => option.isActive);

  useEffect(() => {
    if (!viewportSize || !contentRef.current) {
      return;
    }
    activeChipRef.current?.measureLayout(contentRef.current, (left, _top, width) => {
      const x = Math.max(0, left + (width - viewportSize.width) / 2);
      scrollRef.current?.scrollTo({ x, animated: isAnimated });
    });
  }, [activeIndex, isAnimated, viewportSize]);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    if (contentOffset.x + 2 * layoutMeasurement.width >= contentSize.width) {
      onEndReached?.();
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
      onScroll={(event) => handleScroll(event.nativeEvent)}
      scrollEventThrottle={16}
    >
      <View ref={contentRef} collapsable={false} className="flex-row gap-2 px-4">
        {options.map(({ id, ...chipProps }) => (
          <View key={id} ref={chipProps.isActive ? activeChipRef : null} collapsable={false}>
            <Chip role="radio" {...chipProps} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
