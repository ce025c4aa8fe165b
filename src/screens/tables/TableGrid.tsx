import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../components/useLayout';
import type { RunningSession } from '../../domain/session';
import type { Table } from '../../domain/table';
import { isolateText } from '../../domain/text';
import { useStartSessionMutation, useUndoStartMutation } from '../../queries/runningSessions';
import { useFormatter } from '../../queries/settings';
import { CARD_GAP } from '../../theme/layout';
import { useChargeSheet } from '../chargeSheet/useChargeSheet';
import { useStackNavigation } from '../routes';
import { useFeedback } from '../shared/useFeedback';
import { isStackedCard } from '../tableCard/cardLayout';
import { TableCard } from '../tableCard/TableCard';

interface GridCardProps {
  table: Table;
  session: RunningSession | undefined;
  isStacked: boolean;
  onStop: (session: RunningSession, tableName: string) => void;
}

/** Memoised, so that a write re-renders only the card that it changes. */
const GridCard = memo(function GridCard(props: GridCardProps): ReactElement {
  const { table, session, isStacked, onStop } = props;
  const navigation = useStackNavigation();
  const { cardWidth } = useLayout();
  const { showError, showUndo } = useFeedback();
  const startMutation = useStartSessionMutation();
  const undoMutation = useUndoStartMutation();

  function startSession(): void {
    startMutation.mutate(table.id, {
      onSuccess: (startedSession) =>
        showUndo({
          message: `${isolateText(table.name)} started`,
          undo: () => undoMutation.mutateAsync(startedSession),
          undoneMessage: `Undone: ${isolateText(table.name)} is free again`,
        }),
      onError: showError,
    });
  }

  const actions = {
    onPress: () =>
      session ? navigation.navigate('SessionDetail', { sessionId: session.id }) : startSession(),
    onLongPress: () => navigation.navigate('EditTable', { tableId: table.id }),
    onStop: () => session && onStop(session, table.name),
  };
  return (
    <TableCard
      table={table}
      session={session}
      width={cardWidth}
      isStacked={isStacked}
      actions={actions}
    />
  );
});

interface TableGridProps {
  tables: Table[];
  sessions: RunningSession[];
}

export function TableGrid({ tables, sessions }: TableGridProps): ReactElement {
  const { chargeSheet, openChargeSheet } = useChargeSheet();
  const { cardWidth } = useLayout();
  const { formatRate } = useFormatter();
  const isStacked = tables.some((table) =>
    isStackedCard(cardWidth, formatRate(table.hourlyRateMinor)),
  );
  return (
    <View className="flex-row flex-wrap" style={{ gap: CARD_GAP }}>
      {tables.map((table) => (
        <GridCard
          key={table.id}
          table={table}
          session={sessions.find((session) => session.tableId === table.id)}
          isStacked={isStacked}
          onStop={openChargeSheet}
        />
      ))}
      {chargeSheet}
    </View>
  );
}
