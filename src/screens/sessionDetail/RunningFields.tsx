import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DetailRow } from '../../components/DetailRow';
import { RowPanel } from '../../components/Panel';
import type { RunningSession } from '../../domain/session';
import { isolateText } from '../../domain/text';
import { formatDuration } from '../../domain/timeFormat';
import { useFormatter } from '../../queries/settings';
import { useToday } from '../../queries/useCurrentTime';
import { NoteRow } from './NoteRow';
import { PlayerSheet } from './PlayerSheet';
import { StartSheet } from './StartSheet';

/** The start time and the player, each of which opens the sheet that changes it. */
export function RunningFields({ session }: { session: RunningSession }): ReactElement {
  const { formatTimestamp } = useFormatter();
  const today = useToday();
  const [sheet, setSheet] = useState<'start' | 'player' | null>(null);
  const sheetProps = { session, onClose: () => setSheet(null) };
  return (
    <View>
      <RowPanel>
        <DetailRow
          label="Started"
          value={formatTimestamp(session.startedAt, today)}
          onPress={() => setSheet('start')}
        />
        {session.pausedAt !== null && (
          <DetailRow
            hasChevronGap
            label="Paused since"
            value={formatTimestamp(session.pausedAt, today)}
          />
        )}
        {session.pausedMs > 0 && (
          <DetailRow
            hasChevronGap
            label={session.pausedAt === null ? 'Paused' : 'Paused earlier'}
            value={formatDuration(session.pausedMs)}
          />
        )}
        <DetailRow
          label="Player"
          value={isolateText(session.playerName) || 'Add a name'}
          valueColor={session.playerName ? 'text' : 'primary'}
          onPress={() => setSheet('player')}
        />
        {session.note !== '' && <NoteRow note={session.note} />}
      </RowPanel>
      {sheet === 'start' && <StartSheet {...sheetProps} />}
      {sheet === 'player' && <PlayerSheet {...sheetProps} />}
    </View>
  );
}
