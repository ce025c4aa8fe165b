import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionTile } from '../../components/ActionTile';
import { Columns } from '../../components/Columns';
import type { RunningSession } from '../../domain/session';
import { useSetPausedMutation } from '../../queries/runningSessions';
import { useFeedback } from '../shared/useFeedback';
import { CancelSessionDialog } from './CancelSessionDialog';
import { MoveSheet } from './MoveSheet';

interface SessionActionsProps {
  session: RunningSession;
  tableName: string;
}

export function SessionActions({ session, tableName }: SessionActionsProps): ReactElement {
  const { getSilentWriteCallbacks } = useFeedback();
  const pauseMutation = useSetPausedMutation(session.id);
  const [overlay, setOverlay] = useState<'move' | 'cancel' | null>(null);
  const overlayProps = { session, onClose: () => setOverlay(null) };
  const isPaused = session.pausedAt !== null;
  return (
    <View>
      <Columns>
        <ActionTile
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? Play : Pause}
          isHighlighted={isPaused}
          onPress={() =>
            pauseMutation.mutate(!isPaused, getSilentWriteCallbacks(pauseMutation.isError))
          }
        />
        <ActionTile
          label="Move table"
          shortLabel="Move"
          icon={ArrowLeftRight}
          onPress={() => setOverlay('move')}
        />
        <ActionTile
          label="Cancel session"
          shortLabel="Cancel"
          icon={X}
          isDestructive
          onPress={() => setOverlay('cancel')}
        />
      </Columns>
      {overlay === 'move' && <MoveSheet {...overlayProps} />}
      {overlay === 'cancel' && <CancelSessionDialog {...overlayProps} tableName={tableName} />}
    </View>
  );
}
