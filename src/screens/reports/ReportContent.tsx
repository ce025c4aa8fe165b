import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, EmptyStateIcon } from '../../components/EmptyState';
import { FittedAmount } from '../../components/FittedAmount';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import type { DayRange } from '../../domain/dayRange';
import { formatDayRange } from '../../domain/reportFormat';
import { useReportQuery } from '../../queries/reports';
import { useFormatter } from '../../queries/settings';
import { useToday } from '../../queries/useCurrentTime';
import { RevenueChart } from './RevenueChart';
import { Statistics } from './Statistics';
import { TypeSplitPanel } from './TypeSplitPanel';
import { UtilisationPanel } from './UtilisationPanel';

export function ReportContent({ range }: { range: DayRange }): ReactElement {
  const { formatMoney } = useFormatter();
  const today = useToday();
  const report = useReportQuery(range);
  if (report.averageMinutes === null) {
    return (
      <EmptyState
        picture={<EmptyStateIcon glyph={ChartColumn} />}
        title={'No finished sessions\nin this range.'}
        message="Stop a session, or try other dates."
      />
    );
  }
  const revenue = formatMoney(report.revenueMinor);
  const rangeText = formatDayRange(range, today);
  return (
    <>
      <Panel className="gap-2.5 p-4">
        <View accessible role="group" aria-label={`Revenue ${revenue}, ${rangeText}`}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="overline" color="textMuted">
              Revenue
            </Text>
            <Text variant="caption" color="textMuted">
              {rangeText}
            </Text>
          </View>
          <FittedAmount text={revenue} fontSize={40} />
        </View>
        <RevenueChart days={report.days} />
        <Text variant="caption" color="textMuted">
          By day of play, paid or owed.
        </Text>
      </Panel>
      <Statistics report={report} averageMinutes={report.averageMinutes} />
      <TypeSplitPanel report={report} />
      <UtilisationPanel report={report} />
    </>
  );
}
