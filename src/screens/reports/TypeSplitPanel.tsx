import type { ReactElement } from 'react';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import type { Report } from '../../domain/report';
import { useFormatter } from '../../queries/settings';
import { SplitBar } from './SplitBar';

export function TypeSplitPanel({ report }: { report: Report }): ReactElement {
  const { formatInteger, formatMoney } = useFormatter();
  return (
    <Panel className="gap-4 p-4">
      <Text role="heading" variant="heading">
        Snooker and pool
      </Text>
      <SplitBar
        label="Revenue"
        snookerPercent={report.snookerRevenuePercent}
        snookerValue={formatMoney(report.revenueMinorByType.snooker)}
        poolValue={formatMoney(report.revenueMinorByType.pool)}
      />
      <SplitBar
        label="Minutes"
        snookerPercent={report.snookerMinutesPercent}
        snookerValue={formatInteger(report.minutesByType.snooker)}
        poolValue={formatInteger(report.minutesByType.pool)}
      />
    </Panel>
  );
}
