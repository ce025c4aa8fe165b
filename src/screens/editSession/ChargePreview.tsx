import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/useLayout';
import type { Bill } from '../../domain/bill';
import { getAmountDueMinor } from '../../domain/charge';
import type { FinishedSession } from '../../domain/session';
import { useFormatter } from '../../queries/settings';

interface ChargePreviewProps {
  session: FinishedSession;
  bill: Bill | null;
}

/** The new amount beside the old one and, for a paid session, the difference to make up. */
export function ChargePreview({ session, bill }: ChargePreviewProps): ReactElement {
  const { formatCalculation, formatMoney } = useFormatter();
  const { isNarrow } = useLayout();
  const oldMinor = getAmountDueMinor(session);
  const differenceMinor = bill ? getAmountDueMinor(bill) - oldMinor : 0;
  const isChanged = bill === null || differenceMinor !== 0;
  const details = [
    bill && formatCalculation(bill),
    bill && bill.adjustmentMinor < 0 && `${formatMoney(-bill.adjustmentMinor)} off`,
    bill && bill.adjustmentMinor > 0 && `${formatMoney(bill.adjustmentMinor)} extra`,
    isChanged && `was\u00a0${formatMoney(oldMinor)}`,
  ];
  const detailsText = (
    <Text variant="caption" color="textMuted">
      {details.filter(Boolean).join(' · ')}
    </Text>
  );
  return (
    <Panel className="px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className={isNarrow ? '' : 'flex-1'}>
          <Text variant="overline" color="textMuted">
            {isChanged ? 'New charge' : 'Charge'}
          </Text>
          {!isNarrow && detailsText}
        </View>
        <Text variant="amount" isTabular>
          {bill ? formatMoney(getAmountDueMinor(bill)) : '—'}
        </Text>
      </View>
      {isNarrow && detailsText}
      {session.status === 'paid' && differenceMinor !== 0 && (
        <Text variant="bodyStrong" color="warning" className="pt-1">
          {differenceMinor > 0
            ? `Collect ${formatMoney(differenceMinor)} more`
            : `Give back ${formatMoney(-differenceMinor)}`}
        </Text>
      )}
    </Panel>
  );
}
