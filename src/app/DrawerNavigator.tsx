import {
  createDrawerNavigator,
  getDrawerStatusFromState,
  type DrawerNavigationOptions,
} from '@react-navigation/drawer';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import type { DrawerRoutes } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TablesScreen } from '../screens/tables/TablesScreen';
import { UnpaidScreen } from '../screens/unpaid/UnpaidScreen';
import { colors } from '../theme/tokens';
import { DrawerContent, getDrawerWidth, type DrawerContentProps } from './DrawerContent';
import { renderScreenLayout } from './screenLayout';
import { StaticDrawer } from './StaticDrawer';

const Drawer = createDrawerNavigator<DrawerRoutes>();

interface DrawerPresentation {
  drawerContent: (props: DrawerContentProps) => ReactNode;
  layout?: (props: DrawerContentProps & { children: ReactNode }) => ReactElement;
  screenOptions: DrawerNavigationOptions;
}

function getSlidingPresentation(windowWidth: number): DrawerPresentation {
  return {
    drawerContent: (props) => <DrawerContent {...props} />,
    screenOptions: {
      headerShown: false,
      drawerType: 'front',
      drawerStyle: { width: getDrawerWidth(windowWidth) },
      overlayColor: colors.scrim,
    },
  };
}

/**
 * react-native-drawer-layout ignores Reduce Motion. A permanent drawer of width 0 turns off its
 * slide, scrim and swipe, and StaticDrawer shows the navigator's open state instead.
 */
const STATIC_PRESENTATION: DrawerPresentation = {
  drawerContent: () => null,
  layout: ({ children, state, navigation }) => (
    <>
      {children}
      {getDrawerStatusFromState(state) === 'open' && (
        <StaticDrawer state={state} navigation={navigation} />
      )}
    </>
  ),
  screenOptions: {
    headerShown: false,
    drawerType: 'permanent',
    drawerStyle: { width: 0, borderRightWidth: 0 },
  },
};

export function DrawerNavigator(): ReactElement {
  const { width } = useWindowDimensions();
  const presentation = useReducedMotion() ? STATIC_PRESENTATION : getSlidingPresentation(width);
  return (
    <Drawer.Navigator backBehavior="history" screenLayout={renderScreenLayout} {...presentation}>
      <Drawer.Screen name="Tables" component={TablesScreen} />
      <Drawer.Screen name="Unpaid" component={UnpaidScreen} />
      <Drawer.Screen name="Reports" component={ReportsScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}
