import { DrawerActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Overlay, useEntryProgress } from '../components/Overlay';
import { DrawerContent, getDrawerWidth, type DrawerContentProps } from './DrawerContent';

/** The open drawer under Reduce Motion. It appears without a slide. */
export function StaticDrawer({ state, navigation }: DrawerContentProps): ReactElement {
  const progress = useEntryProgress();
  const width = getDrawerWidth(useWindowDimensions().width);

  function closeDrawer(): void {
    navigation.dispatch(DrawerActions.closeDrawer());
  }

  return (
    <Overlay label="Menu" progress={progress} onDismiss={closeDrawer}>
      <View
        className="flex-1 rounded-r-panel bg-background"
        style={{ width }}
        onAccessibilityEscape={closeDrawer}
      >
        <DrawerContent state={state} navigation={navigation} />
      </View>
    </Overlay>
  );
}
