import { useCallback, useState, type ReactElement } from 'react';
import type { RunningSession } from '../../domain/session';
import { useDependencies } from '../../queries/dependencies';
import { ChargeSheet, type PendingStop } from './ChargeSheet';

interface ChargeSheetControl {
  chargeSheet: ReactElement | null;
  /** Freezes the end time. The session keeps running until the sheet commits. */
  openChargeSheet: (session: RunningSession, tableName: string) => void;
}

export function useChargeSheet(onStopped?: () => void): ChargeSheetControl {
  const { getCurrentTime } = useDependencies();
  const [pendingStop, setPendingStop] = useState<PendingStop | null>(null);
  const openChargeSheet = useCallback(
    (session: RunningSession, tableName: string) =>
      setPendingStop({ session, tableName, stoppedAt: getCurrentTime() }),
    [getCurrentTime],
  );

  function handleStopped(): void {
    setPendingStop(null);
    onStopped?.();
  }

  const chargeSheet = pendingStop && (
    <ChargeSheet {...pendingStop} onStopped={handleStopped} onClose={() => setPendingStop(null)} />
  );
  return { chargeSheet, openChargeSheet };
}
