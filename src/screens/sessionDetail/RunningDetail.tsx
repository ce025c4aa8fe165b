import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { CONTENT_CLASS, Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import type { RunningSession } from '../../domain/session';
import { isolateText } from '../../domain/text';
import { useTableQuery } from '../../queries/tables';
import { useChargeSheet } from '../chargeSheet/useChargeSheet';
import { getShowDrawerScreenAction, useStackNavigation } from '../routes';
import { useSessionWarning } from '../shared/useSessionWarning';
import { ClockPanel } from './ClockPanel';
import { FrameCounter } from './FrameCounter';
import { RunningFields } from './RunningFields';
import { SessionActions } from './SessionActions';

export function RunningDetail({ session }: { session: RunningSession }): ReactElement {
  const navigation = useStackNavigation();
  const table = useTableQuery(session.tableId);
  const warning = useSessionWarning(session);
  const { chargeSheet, openChargeSheet } = useChargeSheet(() =>
    navigation.dispatch(getShowDrawerScreenAction('Tables')),
  );

  return (
    <Screen
      title={isolateText(table.name)}
      navigationButton="back"
      headerActions={
        <IconButton
          label="Edit table"
          icon={Pencil}
          onPress={() => navigation.navigate('EditTable', { tableId: table.id })}
        />
      }
      footer={
        <Button
          label="Stop"
          icon={Square}
          isIconFilled
          onPress={() => openChargeSheet(session, table.name)}
        />
      }
    >
      <ScrollArea className={`${CONTENT_CLASS} gap-3 pb-4`}>
        {warning && <Banner tone="warning" {...warning} />}
        <ClockPanel session={session} />
        <FrameCounter session={session} />
        {/* The actions come first, so that the rows that a pause adds do not move Resume. */}
        <SessionActions session={session} tableName={table.name} />
        <RunningFields session={session} />
      </ScrollArea>
      {chargeSheet}
    </Screen>
  );
}
