import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ScrollEdges } from './useScrollEdges';

const DIVIDER_CLASS = 'absolute left-0 right-0 h-px bg-border';

/**
 * Draws a divider on each edge of the scroll view in `children` that cuts off content.
 * The bottom one lies just outside the view, so it is hidden at the edge of the screen.
 * A scroll view's own borders have one colour on Android, and lie under the content on iOS.
 */
export function ScrollDividers(props: ScrollEdges & { children: ReactNode }): ReactElement {
  const { hasContentAbove, hasContentBelow, children } = props;
  return (
    <View className="shrink grow">
      {children}
      {hasContentAbove && <View testID="top-divider" className={`${DIVIDER_CLASS} top-0`} />}
      {hasContentBelow && (
        <View testID="bottom-divider" className={`${DIVIDER_CLASS} -bottom-px`} />
      )}
    </View>
  );
}
