import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface PanelProps {
  children: ReactNode;
  className?: string;
}

export function Panel({ children, className = '' }: PanelProps): ReactElement {
  return (
    <View className={`rounded-panel border border-border bg-surface ${className}`}>{children}</View>
  );
}

/** A panel with a divider between its children. */
export function RowPanel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Panel className="px-4">
      {Children.toArray(children).map((child, index) => (
        <View
          key={(child as ReactElement).key}
          className={index > 0 ? 'border-t border-border' : ''}
        >
          {child}
        </View>
      ))}
    </Panel>
  );
}
