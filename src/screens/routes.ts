import {
  StackActions,
  useNavigation,
  type NavigationAction,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PlayerBalance } from '../domain/ledger';

export type UnpaidTab = 'owed' | 'settled';

export type PaidFilterName = 'all' | 'cashUp' | 'today' | 'yesterday' | 'custom';

export type DrawerRoutes = {
  Tables: undefined;
  /** The filters are parameters, so that each arrival from another screen resets them. */
  Unpaid:
    { tab?: UnpaidTab; paidFilter?: PaidFilterName; player?: PlayerBalance | null } | undefined;
  Reports: undefined;
  Settings: undefined;
};

/** The screens after Main open on top of the drawer. */
export type StackRoutes = {
  Main: NavigatorScreenParams<DrawerRoutes>;
  EditTables: undefined;
  NewTable: undefined;
  /** nameError opens the form with that message on the name field. */
  EditTable: { tableId: string; nameError?: string };
  SessionDetail: { sessionId: string };
  EditSession: { sessionId: string };
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}

/** Closes every pushed screen and shows the drawer entry `screen`. */
export function getShowDrawerScreenAction(screen: keyof DrawerRoutes): NavigationAction {
  return StackActions.popTo('Main', { screen });
}
