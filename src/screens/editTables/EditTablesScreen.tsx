import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { RowPanel } from '../../components/Panel';
import { CONTENT_CLASS, Screen, SCROLL_END_CLASS } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { Section } from '../../components/Section';
import { getErrorMessage } from '../../domain/errorMessages';
import { hasErrorCode } from '../../domain/errors';
import type { Table } from '../../domain/table';
import { isolateText } from '../../domain/text';
import {
  useReorderTableMutation,
  useRestoreTableMutation,
  useTablesQuery,
} from '../../queries/tables';
import type { StackScreenProps } from '../routes';
import { TableRow } from '../shared/TableRow';
import { useFeedback } from '../shared/useFeedback';

export function EditTablesScreen({ navigation }: StackScreenProps<'EditTables'>): ReactElement {
  const { getSilentWriteCallbacks, showError, showMessage } = useFeedback();
  const tables = useTablesQuery();
  const reorderMutation = useReorderTableMutation();
  const restoreMutation = useRestoreTableMutation();
  const activeTables = tables.filter((table) => !table.retired);
  const retiredTables = tables.filter((table) => table.retired);

  function openEditor(table: Table, nameError?: string): void {
    navigation.navigate('EditTable', { tableId: table.id, nameError });
  }

  function reorderTable(table: Table, offset: -1 | 1): void {
    reorderMutation.mutate(
      { tableId: table.id, offset },
      getSilentWriteCallbacks(reorderMutation.isError),
    );
  }

  function restoreTable(table: Table): void {
    restoreMutation.mutate(table, {
      onSuccess: () => showMessage(`${isolateText(table.name)} restored`),
      onError: (error) =>
        hasErrorCode(error, 'TABLE_NAME_TAKEN')
          ? openEditor(table, `${getErrorMessage(error)} Choose a new name.`)
          : showError(error),
    });
  }

  return (
    <Screen
      title="Edit tables"
      navigationButton="back"
      headerActions={
        <IconButton
          label="Add table"
          icon={Plus}
          variant="filled"
          onPress={() => navigation.navigate('NewTable')}
        />
      }
    >
      <ScrollArea className={`${CONTENT_CLASS} gap-4 ${SCROLL_END_CLASS}`}>
        {activeTables.length > 0 && (
          <RowPanel>
            {activeTables.map((table, index) => (
              <View key={table.id} className="-mr-3 flex-row items-center">
                <TableRow table={table} onPress={() => openEditor(table)} />
                <IconButton
                  label={`Move ${table.name} up`}
                  icon={ArrowUp}
                  isDisabled={index === 0}
                  onPress={() => reorderTable(table, -1)}
                />
                <IconButton
                  label={`Move ${table.name} down`}
                  icon={ArrowDown}
                  isDisabled={index === activeTables.length - 1}
                  onPress={() => reorderTable(table, 1)}
                />
              </View>
            ))}
          </RowPanel>
        )}
        {retiredTables.length > 0 && (
          <Section title="Retired">
            <RowPanel>
              {retiredTables.map((table) => (
                <View key={table.id} className="flex-row items-center gap-2">
                  <TableRow table={table} onPress={() => openEditor(table)} />
                  <Button
                    variant="tonal"
                    isCompact
                    label="Restore"
                    hint={table.name}
                    onPress={() => restoreTable(table)}
                  />
                </View>
              ))}
            </RowPanel>
          </Section>
        )}
      </ScrollArea>
    </Screen>
  );
}
