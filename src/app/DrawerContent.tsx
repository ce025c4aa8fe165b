import { getDrawerStatusFromState } from '@react-navigation/drawer';
import {
  CommonActions,
  DrawerActions,
  type DrawerNavigationState,
  type NavigationHelpers,
  type ParamListBase,
} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ComponentType, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SnookerTable } from '../components/felt/SnookerTable';
import { Icon, type IconGlyph } from '../components/Icon';
import { ScrollArea } from '../components/ScrollArea';
import { Tag } from '../components/Tag';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../components/useLayout';
import { IsVisibleContext } from '../queries/databaseHooks';
import { useRunningSessionsQuery } from '../queries/runningSessions';
import { useOwedTotalQuery } from '../queries/sessions';
import { useFormatter } from '../queries/settings';
import type { DrawerRoutes } from '../screens/routes';
import { SCREEN_MARGIN } from '../theme/layout';

function InUseTag(): ReactElement | null {
  const runningCount = useRunningSessionsQuery().length;
  return runningCount > 0 ? <Tag tone="neutral" label={`${runningCount} in use`} /> : null;
}

function OwedTag(): ReactElement | null {
  const { formatMoney } = useFormatter();
  const { totalMinor } = useOwedTotalQuery();
  return totalMinor > 0 ? <Tag tone="danger" label={formatMoney(totalMinor)} /> : null;
}

const ENTRIES: { name: keyof DrawerRoutes; icon: IconGlyph; Badge?: ComponentType }[] = [
  { name: 'Tables', icon: LayoutGrid, Badge: InUseTag },
  { name: 'Unpaid', icon: ReceiptText, Badge: OwedTag },
  { name: 'Reports', icon: ChartColumn },
  { name: 'Settings', icon: SettingsIcon },
];

export function getDrawerWidth(windowWidth: number): number {
  return Math.min(304, windowWidth - 48);
}

export interface DrawerContentProps {
  state: DrawerNavigationState<ParamListBase>;
  navigation: Pick<NavigationHelpers<ParamListBase>, 'dispatch'>;
}

export function DrawerContent({ state, navigation }: DrawerContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isOpen = getDrawerStatusFromState(state) === 'open';
  const { isNarrow } = useLayout();
  const drawerWidth = getDrawerWidth(useWindowDimensions().width);
  return (
    <View
      aria-hidden={!isOpen}
      className="flex-1 overflow-hidden rounded-r-panel"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      <ScrollArea className="gap-1 p-4">
        <SnookerTable width={drawerWidth - insets.left - 2 * SCREEN_MARGIN} />
        <Text variant={isNarrow ? 'heading' : 'title'} className="px-1 pb-3 pt-4">
          Snooker Table Billing
        </Text>
        <IsVisibleContext value={isOpen}>
          {ENTRIES.map(({ name, icon, Badge }) => {
            const isCurrent = state.routeNames[state.index] === name;
            const color = isCurrent ? 'primary' : 'text';
            return (
              <Touchable
                key={name}
                aria-label={name}
                accessibilityHint={isCurrent ? 'Current screen' : undefined}
                focusable={isOpen}
                onPress={() =>
                  navigation.dispatch(
                    isCurrent ? DrawerActions.closeDrawer() : CommonActions.navigate(name),
                  )
                }
                className={`min-h-[54px] flex-row flex-wrap content-center items-center gap-x-3.5 gap-y-1 rounded-button px-3.5 py-2 ${isCurrent ? 'bg-primaryMuted' : ''}`}
              >
                <Icon glyph={icon} size={22} color={color} />
                <Text variant="largeMedium" color={color} className="grow">
                  {name}
                </Text>
                {Badge && <Badge />}
              </Touchable>
            );
          })}
        </IsVisibleContext>
        <View className="mt-auto flex-row items-center gap-2 pb-2 pl-3.5 pt-4">
          <Icon glyph={Lock} size={15} color="textMuted" />
          <Text variant="caption" color="textMuted" className="shrink">
            Everything stays on this device
          </Text>
        </View>
      </ScrollArea>
    </View>
  );
}
