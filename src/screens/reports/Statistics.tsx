import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Columns } from '../../components/Columns';
import { FittedAmount } from '../../components/FittedAmount';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import type { Report } from '../../domain/report';
import { useFormatter } from '../../queries/settings';
import { estimateTextWidth } from '../../theme/textWidth';
import type { ColorName } from '../../theme/tokens';

interface StatisticProps {
  label: string;
  value: string;
  minWidthEm: number;
  color?: ColorName;
}

function Statistic({ label, value, minWidthEm, color }: StatisticProps): ReactElement {
  return (
    <Panel className="grow">
      <View accessible role="group" aria-label={`${label} ${value}`} className="px-4 py-3">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <FittedAmount text={value} fontSize={20} minWidthEm={minWidthEm} color={color} />
      </View>
    </Panel>
  );
}

interface StatisticsProps {
  report: Report;
  averageMinutes: number;
}

/** Paid, owed, the session count and the average length, all in one font size. */
export function Statistics({ report, averageMinutes }: StatisticsProps): ReactElement {
  const { formatInteger, formatMoney } = useFormatter();
  const values = {
    paid: formatMoney(report.paidMinor),
    owed: formatMoney(report.owedMinor),
    sessionCount: formatInteger(report.sessionCount),
    average: `${formatInteger(averageMinutes)} min`,
  };
  const minWidthEm = Math.max(...Object.values(values).map((value) => estimateTextWidth(value, 1)));
  return (
    <>
      <Columns>
        <Statistic label="Paid" value={values.paid} minWidthEm={minWidthEm} />
        <Statistic
          label="Owed"
          value={values.owed}
          minWidthEm={minWidthEm}
          color={report.owedMinor > 0 ? 'danger' : 'text'}
        />
      </Columns>
      <Columns>
        <Statistic label="Sessions" value={values.sessionCount} minWidthEm={minWidthEm} />
        <Statistic label="Average session" value={values.average} minWidthEm={minWidthEm} />
      </Columns>
    </>
  );
}
