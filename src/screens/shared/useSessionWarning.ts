import { CLOCK_CHANGED_MESSAGE } from '../../domain/errorMessages';
import type { RunningSession } from '../../domain/session';
import { isClockBehind, isLongRunning } from '../../domain/sessionClock';
import { useCurrentTime } from '../../queries/useCurrentTime';

const WARNINGS = {
  clockBehindStart: {
    message: CLOCK_CHANGED_MESSAGE,
    detail:
      'It is now earlier than the start. Correct the device’s clock, or change the start\u00a0time.',
  },
  clockBehindPause: {
    message: CLOCK_CHANGED_MESSAGE,
    detail: 'It is now earlier than the last pause. Correct the device’s\u00a0clock.',
  },
  longRunning: {
    message: 'Still playing?',
    detail:
      'In use for 6 hours or more. If play has finished, tap Stop and correct the end\u00a0time.',
  },
} as const;

export function useSessionWarning(
  session: RunningSession,
): { message: string; detail: string } | null {
  const warningName = useCurrentTime((currentTime) => {
    if (isClockBehind(session, currentTime)) {
      return session.pausedAt === null && session.pausedMs === 0
        ? 'clockBehindStart'
        : 'clockBehindPause';
    }
    return isLongRunning(session, currentTime) ? 'longRunning' : null;
  });
  return warningName && WARNINGS[warningName];
}
