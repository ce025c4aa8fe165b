import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Columns } from '../../components/Columns';
import { EmptyState, EmptyStateIcon } from '../../components/EmptyState';
import { FittedAmount } from '../../components/FittedAmount';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import type { DayRange } from '../../domain/dayRange';
import { formatDayRange } from '../../domain/reportFormat';
import { useReportQuery } from '../../queries/reports';
import { useFormatter } from '../../queries/settings';
import { useToday } from '../../queries/useCurrentTime';
import type { ColorName } from '../../theme/tokens';
import { RevenueChart } from './RevenueChart';
import { TypeSplitPanel } from './TypeSplitPanel';
import { UtilisationPanel } from './UtilisationPanel';

interface StatisticProps {
  label: string;
  value: string;
  color?: ColorName;
}

function Statistic({ label, value, color }: StatisticProps): ReactElement {
  return (
    <Panel className="grow">
      <View accessible role="group" aria-label={`${label} ${value}`} className="px-4 py-3">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <FittedAmount text={value} fontSize={20} color={color} />
      </View>
    </Panel>
  );
}

export function ReportContent({ range }: { range: DayRange }): ReactElement {
  const { formatInteger, formatMoney } = useFormatter();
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
      <Columns>
        <Statistic label="Paid" value={formatMoney(report.paidMinor)} />
        <Statistic
          label="Owed"
          value={formatMoney(report.owedMinor)}
          color={report.owedMinor > 0 ? 'danger' : 'text'}
        />
      </Columns>
      <Columns>
        <Statistic label="Sessions" value={formatInteger(report.sessionCount)} />
        <Statistic label="Average session" value={`${formatInteger(report.averageMinutes)} min`} />
      </Columns>
      <TypeSplitPanel report={report} />
      <UtilisationPanel report={report} />
    </>
  );
}
