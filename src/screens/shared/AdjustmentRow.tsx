import type { ReactElement } from 'react';
import { DetailRow } from '../../components/DetailRow';
import { useFormatter } from '../../queries/settings';

export function AdjustmentRow({ adjustmentMinor }: { adjustmentMinor: number }): ReactElement {
  const amount = useFormatter().formatMoney(Math.abs(adjustmentMinor));
  return adjustmentMinor < 0 ? (
    <DetailRow label="Discount" value={`−${amount}`} />
  ) : (
    <DetailRow label="Extra" value={`+${amount}`} />
  );
}
