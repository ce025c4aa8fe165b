import {
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { RevealContext, type RevealActions, type ViewInstance } from './Reveal';
import { ScrollDividers } from './ScrollDividers';
import { useScrollEdges } from './useScrollEdges';

const REVEAL_MARGIN = 8;
/** The content of every ScrollArea ends with at least this much padding. */
const MIN_END_PADDING = 8;

interface PinnedView {
  view: ViewInstance;
  /** Within the content, when the view was last revealed. */
  bounds?: { top: number; bottom: number };
}

interface ScrollAreaProps {
  children: ReactNode;
  /** Classes of the content view. */
  className?: string;
}

/** A vertical scroll view that keeps an active <Reveal> in view, also when the keyboard shrinks it. */
export function ScrollArea({ children, className = '' }: ScrollAreaProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewInstance>(null);
  const offsetRef = useRef(0);
  const pinnedRef = useRef<PinnedView | null>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [edges, edgeHandlers] = useScrollEdges(MIN_END_PADDING);

  const actions = useMemo((): RevealActions => {
    function revealView(view: ViewInstance): void {
      if (!contentRef.current || viewportHeight === 0) {
        return;
      }
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        if (pinnedRef.current?.view === view) {
          pinnedRef.current = { view, bounds: { top, bottom: top + height } };
        }
        const minOffset = top + height + REVEAL_MARGIN - viewportHeight;
        const y = Math.min(top - REVEAL_MARGIN, Math.max(minOffset, offsetRef.current));
        // The scroll event is throttled, and followPinnedView can run before it.
        offsetRef.current = Math.max(0, y);
        scrollRef.current?.scrollTo({ y: offsetRef.current, animated: false });
      });
    }

    function pinView(view: ViewInstance): () => void {
      pinnedRef.current = { view };
      revealView(view);
      return () => {
        if (pinnedRef.current?.view === view) {
          pinnedRef.current = null;
        }
      };
    }

    return { revealView, pinView };
  }, [viewportHeight]);

  /** A phone keeps a field focused after the user scrolls away, so an off-screen view is skipped. */
  function followPinnedView(): void {
    const { view, bounds } = pinnedRef.current ?? {};
    const offset = offsetRef.current;
    if (view && bounds && bounds.bottom > offset && bounds.top < offset + viewportHeight) {
      actions.revealView(view);
    }
  }

  return (
    <ScrollDividers {...edges}>
      <ScrollView
        ref={scrollRef}
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(width, height) => {
          followPinnedView();
          edgeHandlers.onContentSizeChange(width, height);
        }}
        onLayout={(event) => {
          setViewportHeight(event.nativeEvent.layout.height);
          edgeHandlers.onLayout(event);
        }}
        onScroll={(event) => {
          offsetRef.current = event.nativeEvent.contentOffset.y;
          edgeHandlers.onScroll(event);
        }}
        scrollEventThrottle={16}
      >
        <View ref={contentRef} collapsable={false} className={`grow ${className}`}>
          <RevealContext value={actions}>{children}</RevealContext>
        </View>
      </ScrollView>
    </ScrollDividers>
  );
}
