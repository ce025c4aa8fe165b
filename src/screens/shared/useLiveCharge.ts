import type { RunningSession } from '../../domain/session';
import { getRunningChargeMinor } from '../../domain/sessionClock';
import { useFormatter, useSettings } from '../../queries/settings';
import { useCurrentTime } from '../../queries/useCurrentTime';

/** The formatted charge so far. */
export function useLiveCharge(session: RunningSession): string {
  const { roundingMinutes } = useSettings();
  const chargeMinor = useCurrentTime((currentTime) =>
    getRunningChargeMinor(session, roundingMinutes, currentTime),
  );
  return useFormatter().formatMoney(chargeMinor);
}
