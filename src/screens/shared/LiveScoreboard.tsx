import type { ReactElement } from 'react';
import { Scoreboard } from '../../components/Scoreboard';
import type { RunningSession } from '../../domain/session';
import { getRunningPlayedMs } from '../../domain/sessionClock';
import { useCurrentTime } from '../../queries/useCurrentTime';

interface LiveScoreboardProps {
  session: RunningSession;
  height: number;
}

export function LiveScoreboard({ session, height }: LiveScoreboardProps): ReactElement {
  const playedMs = useCurrentTime((currentTime) => getRunningPlayedMs(session, currentTime));
  return <Scoreboard playedMs={playedMs} isStopped={session.pausedAt !== null} height={height} />;
}
