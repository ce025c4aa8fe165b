import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Absorbs the rounding of fractional layout values. */
const EDGE_TOLERANCE = 1;

export interface ScrollEdges {
  hasContentAbove: boolean;
  hasContentBelow: boolean;
}

type ScrollHandlers = Required<
  Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'onContentSizeChange'>
>;

/** Which edges of a vertical scroll view cut off content. The last endPadding points are blank. */
export function useScrollEdges(endPadding: number): [ScrollEdges, ScrollHandlers] {
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metricsRef.current;
    setHasContentAbove(offset > EDGE_TOLERANCE);
    setHasContentBelow(contentHeight - endPadding - offset - viewportHeight > EDGE_TOLERANCE);
  }

  return [
    { hasContentAbove, hasContentBelow },
    {
      onLayout: (event) => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
      onScroll: (event) => updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    },
  ];
}
