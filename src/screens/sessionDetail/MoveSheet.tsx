import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState, EmptyStateIcon } from '../../components/EmptyState';
import { RowPanel } from '../../components/Panel';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { RunningSession } from '../../domain/session';
import type { Table } from '../../domain/table';
import { isolateText } from '../../domain/text';
import { useMoveSessionMutation, useRunningSessionsQuery } from '../../queries/runningSessions';
import { useFormatter } from '../../queries/settings';
import { useTablesQuery } from '../../queries/tables';
import { TableRow } from '../shared/TableRow';
import { useFeedback } from '../shared/useFeedback';

interface RateChoiceProps {
  session: RunningSession;
  table: Table;
  onChoose: (usesTargetRate: boolean) => void;
}

function RateChoice({ session, table, onChoose }: RateChoiceProps): ReactElement {
  const { formatRate } = useFormatter();
  return (
    <>
      <Text color="textMuted" className="pb-1">
        {`${isolateText(table.name)} has a different rate. The one you choose applies to the whole session.`}
      </Text>
      <Button label={`Keep ${formatRate(session.rateMinor)}`} onPress={() => onChoose(false)} />
      <Button
        variant="outline"
        label={`Use ${formatRate(table.hourlyRateMinor)}`}
        onPress={() => onChoose(true)}
      />
    </>
  );
}

/** Looks like a button, inside a row that is pressable as a whole. */
function MoveLabel(): ReactElement {
  return (
    <View className="min-h-11 justify-center rounded-button bg-primaryMuted px-3">
      <Text variant="bodyStrong" color="primary">
        Move
      </Text>
    </View>
  );
}

interface TargetListProps {
  session: RunningSession;
  onSelect: (table: Table) => void;
}

function TargetList({ session, onSelect }: TargetListProps): ReactElement {
  const inUseTableIds = useRunningSessionsQuery().map(({ tableId }) => tableId);
  const freeTables = useTablesQuery().filter(
    ({ id, type, retired }) =>
      !retired && type === session.tableType && !inUseTableIds.includes(id),
  );
  if (freeTables.length === 0) {
    return (
      <EmptyState
        picture={<EmptyStateIcon glyph={ArrowLeftRight} />}
        title={`No ${session.tableType} table is\u00a0free.`}
        message="Try again when another game ends."
      />
    );
  }
  return (
    <>
      <Text color="textMuted">The clock, frames and player move too.</Text>
      <RowPanel>
        {freeTables.map((table) => (
          <TableRow
            key={table.id}
            table={table}
            onPress={() => onSelect(table)}
            trailing={<MoveLabel />}
          />
        ))}
      </RowPanel>
    </>
  );
}

interface MoveSheetProps {
  session: RunningSession;
  onClose: () => void;
}

export function MoveSheet({ session, onClose }: MoveSheetProps): ReactElement {
  const { showMessage } = useFeedback();
  const mutation = useMoveSessionMutation(session.id);
  const [target, setTarget] = useState<Table | null>(null);

  function moveSession(table: Table, usesTargetRate: boolean): void {
    function handleMoved(): void {
      showMessage(`Moved to ${isolateText(table.name)}`);
      onClose();
    }
    mutation.mutate({ tableId: table.id, usesTargetRate }, { onSuccess: handleMoved });
  }

  function selectTarget(table: Table): void {
    if (table.hourlyRateMinor === session.rateMinor) {
      moveSession(table, false);
    } else {
      setTarget(table);
    }
  }

  return (
    <Sheet
      title={target ? `Move to ${isolateText(target.name)}` : 'Move table'}
      footer={mutation.isError && <ErrorBanner error={mutation.error} />}
      onClose={onClose}
    >
      {target ? (
        <RateChoice
          session={session}
          table={target}
          onChoose={(usesTargetRate) => moveSession(target, usesTargetRate)}
        />
      ) : (
        <TargetList session={session} onSelect={selectTarget} />
      )}
    </Sheet>
  );
}
