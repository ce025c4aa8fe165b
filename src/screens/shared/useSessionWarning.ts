import { CLOCK_CHANGED_MESSAGE } from '../../domain/errorMessages';
import type { RunningSession } from '../../domain/session';
import { isClockBehind, isLongRunning } from '../../domain/sessionClock';
import { useCurrentTime } from '../../queries/useCurrentTime';

const WARNINGS = {
  clockBehind: {
    message: CLOCK_CHANGED_MESSAGE,
    detail: 'The device’s time is earlier than this session. Correct it, or change the start time.',
  },
  longRunning: {
    message: 'Still playing?',
    detail:
      'It began 6 or more hours ago. If play has finished, tap Stop and correct the end time.',
  },
} as const;

export function useSessionWarning(
  session: RunningSession,
): { message: string; detail: string } | null {
  const warningName = useCurrentTime((currentTime) => {
    if (isClockBehind(session, currentTime)) {
      return 'clockBehind';
    }
    return isLongRunning(session, currentTime) ? 'longRunning' : null;
  });
  return warningName && WARNINGS[warningName];
}
