import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { ScrollDividers } from './ScrollDividers';
import { useMeasuredSize } from './useMeasuredSize';
import { useScrollEdges } from './useScrollEdges';

type ViewInstance = ComponentRef<typeof View>;

const REVEAL_MARGIN = 8;
const MIN_END_PADDING = 8;

const RevealContext = createContext<((view: ViewInstance) => void) | null>(null);
const ContentHeightContext = createContext(0);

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
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [edges, edgeHandlers] = useScrollEdges(MIN_END_PADDING);

  const reveal = useCallback(
    (view: ViewInstance) => {
      if (!contentRef.current || viewportHeight === 0) {
        return;
      }
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + REVEAL_MARGIN - viewportHeight;
        const y = Math.min(top - REVEAL_MARGIN, Math.max(minOffset, offsetRef.current));
        scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollDividers {...edges}>
      <ScrollView
        ref={scrollRef}
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(width, height) => {
          setContentHeight(height);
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
          <RevealContext value={reveal}>
            <ContentHeightContext value={contentHeight}>{children}</ContentHeightContext>
          </RevealContext>
        </View>
      </ScrollView>
    </ScrollDividers>
  );
}

interface RevealProps {
  isActive?: boolean;
  /** Also scrolls when other content changes height and so moves `children`. */
  isPinned?: boolean;
  children: ReactNode;
  className?: string;
}

/** While isActive, scrolls the enclosing ScrollArea so that all of `children` is visible. */
export function Reveal(props: RevealProps): ReactElement {
  const { isActive = true, isPinned = false, children, className } = props;
  const contentHeight = useContext(ContentHeightContext);
  const reveal = useContext(RevealContext);
  const viewRef = useRef<ViewInstance>(null);
  const [size, onLayout] = useMeasuredSize();

  useEffect(() => {
    if (isActive && size && viewRef.current) {
      reveal?.(viewRef.current);
    }
  }, [isActive, reveal, size]);

  useEffect(() => {
    if (isPinned && viewRef.current) {
      reveal?.(viewRef.current);
    }
  }, [contentHeight, isPinned, reveal]);

  return (
    <View ref={viewRef} className={className} onLayout={onLayout}>
      {children}
    </View>
  );
}
