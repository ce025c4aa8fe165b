import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useMeasuredSize } from './useMeasuredSize';

export type ViewInstance = ComponentRef<typeof View>;

export interface RevealActions {
  revealView: (view: ViewInstance) => void;
  /** Reveals `view`, and follows it while it is on screen. Returns the function that unpins it. */
  pinView: (view: ViewInstance) => () => void;
}

export const RevealContext = createContext<RevealActions | null>(null);

interface RevealProps {
  isActive?: boolean;
  /** Keeps `children` on screen when content above it changes height, whatever isActive is. */
  isPinned?: boolean;
  children: ReactNode;
  className?: string;
}

/** While isActive, scrolls the enclosing ScrollArea so that all of `children` is visible. */
export function Reveal(props: RevealProps): ReactElement {
  const { isActive = true, isPinned = false, children, className } = props;
  const actions = useContext(RevealContext);
  const viewRef = useRef<ViewInstance>(null);
  const [size, onLayout] = useMeasuredSize();

  useEffect(() => {
    if (isActive && size && viewRef.current) {
      actions?.revealView(viewRef.current);
    }
  }, [actions, isActive, size]);

  useEffect(
    () => (isPinned && viewRef.current ? actions?.pinView(viewRef.current) : undefined),
    [actions, isPinned],
  );

  return (
    <View ref={viewRef} className={className} onLayout={onLayout}>
      {children}
    </View>
  );
}
