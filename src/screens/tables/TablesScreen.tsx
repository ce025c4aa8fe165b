import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen, SCROLL_END_CLASS } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { useLayout } from '../../components/useLayout';
import { useRunningSessionsQuery } from '../../queries/runningSessions';
import { useTablesQuery } from '../../queries/tables';
import { useStackNavigation } from '../routes';
import { NoTables } from './NoTables';
import { SummaryStrip } from './SummaryStrip';
import { TableGrid } from './TableGrid';

export function TablesScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { isWide } = useLayout();
  const tables = useTablesQuery();
  const sessions = useRunningSessionsQuery();
  const activeTables = tables.filter((table) => !table.retired);
  const addTable = (): void => navigation.navigate('NewTable');
  const summaryStrip = activeTables.length > 0 && (
    <SummaryStrip inUseCount={sessions.length} tableCount={activeTables.length} />
  );

  const headerActions = (
    <>
      {isWide && <View className="mr-2 w-[55%] max-w-[520px]">{summaryStrip}</View>}
      {tables.length > 0 && (
        <IconButton
          label="Edit tables"
          icon={Pencil}
          onPress={() => navigation.navigate('EditTables')}
        />
      )}
      <IconButton label="Add table" icon={Plus} variant="filled" onPress={addTable} />
    </>
  );

  return (
    <Screen title="Tables" navigationButton="menu" headerActions={headerActions}>
      {activeTables.length === 0 ? (
        <NoTables onAddTable={addTable} />
      ) : (
        <ScrollArea className={`gap-3 px-4 ${isWide ? 'pt-2' : ''} ${SCROLL_END_CLASS}`}>
          {!isWide && summaryStrip}
          <TableGrid tables={activeTables} sessions={sessions} />
        </ScrollArea>
      )}
    </Screen>
  );
}
