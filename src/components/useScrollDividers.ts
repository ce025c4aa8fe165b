import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { colors } from '../theme/tokens';

/** Absorbs the dividers' own width and the rounding of fractional layout values. */
const EDGE_TOLERANCE = 3;

type ScrollDividerProps = Required<
  Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'onContentSizeChange' | 'style'>
>;

/** Props for a vertical scroll view that draw a divider on each edge that cuts off content. */
export function useScrollDividers(): ScrollDividerProps {
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    const { offset, viewportHeight, contentHeight } = Object.assign(metricsRef.current, changes);
    setHasContentAbove(offset > EDGE_TOLERANCE);
    setHasContentBelow(contentHeight - offset - viewportHeight > EDGE_TOLERANCE);
  }

  return {
    onLayout: (event) => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
    onScroll: (event) => updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
    onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    style: {
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderTopColor: hasContentAbove ? colors.border : 'transparent',
      borderBottomColor: hasContentBelow ? colors.border : 'transparent',
    },
  };
}
