import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { IsVisibleContext } from '../queries/databaseHooks';
import { EditSessionScreen } from '../screens/editSession/EditSessionScreen';
import { EditTablesScreen } from '../screens/editTables/EditTablesScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import type { DrawerRoutes, StackRoutes } from '../screens/routes';
import { SessionDetailScreen } from '../screens/sessionDetail/SessionDetailScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { EditTableScreen } from '../screens/tableEditor/EditTableScreen';
import { NewTableScreen } from '../screens/tableEditor/NewTableScreen';
import { TablesScreen } from '../screens/tables/TablesScreen';
import { UnpaidScreen } from '../screens/unpaid/UnpaidScreen';
import { colors } from '../theme/tokens';
import { DrawerContent, getDrawerWidth } from './DrawerContent';

const Drawer = createDrawerNavigator<DrawerRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
};

function VisibleWhenFocused({ children }: { children: ReactNode }): ReactElement {
  return <IsVisibleContext value={useIsFocused()}>{children}</IsVisibleContext>;
}

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <VisibleWhenFocused>{children}</VisibleWhenFocused>;
}

function renderDrawerContent(props: DrawerContentComponentProps): ReactElement {
  return <DrawerContent {...props} />;
}

function DrawerNavigator(): ReactElement {
  const width = getDrawerWidth(useWindowDimensions().width);
  return (
    <Drawer.Navigator
      backBehavior="history"
      drawerContent={renderDrawerContent}
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width },
        overlayColor: colors.scrim,
      }}
    >
      <Drawer.Screen name="Tables" component={TablesScreen} />
      <Drawer.Screen name="Unpaid" component={UnpaidScreen} />
      <Drawer.Screen name="Reports" component={ReportsScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}

export function Navigation(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Main" component={DrawerNavigator} />
        <Stack.Screen name="EditTables" component={EditTablesScreen} />
        <Stack.Screen name="NewTable" component={NewTableScreen} />
        {/* A form reads its values once, so each table gets its own route. */}
        <Stack.Screen
          name="EditTable"
          component={EditTableScreen}
          getId={({ params }) => params.tableId}
        />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="EditSession" component={EditSessionScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
