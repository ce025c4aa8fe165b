import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { EditSessionScreen } from '../screens/editSession/EditSessionScreen';
import { EditTablesScreen } from '../screens/editTables/EditTablesScreen';
import type { StackRoutes } from '../screens/routes';
import { SessionDetailScreen } from '../screens/sessionDetail/SessionDetailScreen';
import { EditTableScreen } from '../screens/tableEditor/EditTableScreen';
import { NewTableScreen } from '../screens/tableEditor/NewTableScreen';
import { colors } from '../theme/tokens';
import { DrawerNavigator } from './DrawerNavigator';
import { renderScreenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
};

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
