import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from './useLayout';

/** Lays its children out in equal columns, or one per row when text is enlarged. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const { isStacked } = useLayout();
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row gap-2.5'}>
      {Children.map(
        children,
        (child) => child && <View className={isStacked ? '' : 'flex-1'}>{child}</View>,
      )}
    </View>
  );
}
