import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from './useLayout';

interface ColumnsProps {
  children: ReactNode;
  /** The relative width of each column. The default is 1. */
  weights?: readonly number[];
}

/** Lays its children out in columns, or one per row when text is enlarged. */
export function Columns({ children, weights = [] }: ColumnsProps): ReactElement {
  const { isStacked } = useLayout();
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row gap-2.5'}>
      {Children.map(
        children,
        (child, index) =>
          child && <View style={!isStacked && { flex: weights[index] ?? 1 }}>{child}</View>,
      )}
    </View>
  );
}
