import { DrawerActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Overlay, useEntryProgress } from '../components/Overlay';
import { Touchable } from '../components/Touchable';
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
      <View collapsable={false} className="flex-1 flex-row" onAccessibilityEscape={closeDrawer}>
        <View className="rounded-r-panel bg-background" style={{ width }}>
          <DrawerContent state={state} navigation={navigation} />
        </View>
        <Touchable aria-label="Close drawer" onPress={closeDrawer} className="flex-1" />
      </View>
    </Overlay>
  );
}
