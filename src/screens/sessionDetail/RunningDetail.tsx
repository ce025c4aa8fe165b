import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { ActionTile } from '../../components/ActionTile';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { DetailRow } from '../../components/DetailRow';
import { IconButton } from '../../components/IconButton';
import { RowPanel } from '../../components/Panel';
import { CONTENT_CLASS, Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import type { RunningSession } from '../../domain/session';
import { isolateText } from '../../domain/text';
import { formatDuration } from '../../domain/timeFormat';
import { useSetPausedMutation } from '../../queries/runningSessions';
import { useFormatter } from '../../queries/settings';
import { useTableQuery } from '../../queries/tables';
import { useToday } from '../../queries/useCurrentTime';
import { useChargeSheet } from '../chargeSheet/useChargeSheet';
import { getShowDrawerScreenAction, useStackNavigation } from '../routes';
import { useFeedback } from '../shared/useFeedback';
import { useSessionWarning } from '../shared/useSessionWarning';
import { CancelSessionDialog } from './CancelSessionDialog';
import { ClockPanel } from './ClockPanel';
import { FrameCounter } from './FrameCounter';
import { MoveSheet } from './MoveSheet';
import { NoteRow } from './NoteRow';
import { PlayerSheet } from './PlayerSheet';
import { StartSheet } from './StartSheet';

type OverlayName = 'start' | 'player' | 'move' | 'cancel';

export function RunningDetail({ session }: { session: RunningSession }): ReactElement {
  const navigation = useStackNavigation();
  const { formatTimestamp } = useFormatter();
  const { showError } = useFeedback();
  const today = useToday();
  const table = useTableQuery(session.tableId);
  const warning = useSessionWarning(session);
  const pauseMutation = useSetPausedMutation(session.id);
  const { chargeSheet, openChargeSheet } = useChargeSheet(() =>
    navigation.dispatch(getShowDrawerScreenAction('Tables')),
  );
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const overlayProps = { session, onClose: () => setOverlay(null) };
  const isPaused = session.pausedAt !== null;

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
        <RowPanel>
          <DetailRow
            label="Started"
            value={formatTimestamp(session.startedAt, today)}
            onPress={() => setOverlay('start')}
          />
          {session.pausedMs > 0 && (
            <DetailRow label="Paused" value={formatDuration(session.pausedMs)} />
          )}
          <DetailRow
            label="Player"
            value={isolateText(session.playerName) || 'Add a name'}
            valueColor={session.playerName ? 'text' : 'primary'}
            onPress={() => setOverlay('player')}
          />
          {session.note !== '' && <NoteRow note={session.note} />}
        </RowPanel>
        <Columns>
          <ActionTile
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? Play : Pause}
            isHighlighted={isPaused}
            onPress={() => pauseMutation.mutate(!isPaused, { onError: showError })}
          />
          <ActionTile label="Move table" icon={ArrowLeftRight} onPress={() => setOverlay('move')} />
          <ActionTile
            label="Cancel session"
            icon={X}
            isDestructive
            onPress={() => setOverlay('cancel')}
          />
        </Columns>
      </ScrollArea>
      {overlay === 'start' && <StartSheet {...overlayProps} />}
      {overlay === 'player' && <PlayerSheet {...overlayProps} />}
      {overlay === 'move' && <MoveSheet {...overlayProps} />}
      {overlay === 'cancel' && <CancelSessionDialog {...overlayProps} tableName={table.name} />}
      {chargeSheet}
    </Screen>
  );
}
