import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FittedAmount } from '../../components/FittedAmount';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../components/useLayout';
import { getDayInterval } from '../../domain/dayRange';
import { useOwedTotalQuery, usePaidTotalQuery } from '../../queries/sessions';
import { useFormatter } from '../../queries/settings';
import { useCashUpPeriod } from '../../queries/useCashUpPeriod';
import { useToday } from '../../queries/useCurrentTime';
import type { ColorName } from '../../theme/tokens';
import { useStackNavigation, type UnpaidTab } from '../routes';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

function Figure({ label, value, color }: FigureProps): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <>
      <Text variant={isNarrow ? 'small' : 'caption'} color="textMuted">
        {label}
      </Text>
      <FittedAmount text={value} fontSize={17} color={color} className="self-stretch" />
    </>
  );
}

interface SummaryStripProps {
  inUseCount: number;
  tableCount: number;
}

export function SummaryStrip({ inUseCount, tableCount }: SummaryStripProps): ReactElement {
  const navigation = useStackNavigation();
  const { isStacked } = useLayout();
  const { formatMoney } = useFormatter();
  const today = useToday();
  const period = useCashUpPeriod() ?? { interval: getDayInterval(today), label: 'Taken today' };
  const takenMinor = usePaidTotalQuery(period.interval).totalMinor;
  const owedMinor = useOwedTotalQuery().totalMinor;
  const links: (FigureProps & { tab: UnpaidTab })[] = [
    { tab: 'settled', label: period.label, value: formatMoney(takenMinor) },
    {
      tab: 'owed',
      label: 'Unpaid',
      value: formatMoney(owedMinor),
      color: owedMinor > 0 ? 'danger' : 'text',
    },
  ];
  const linkClass = isStacked
    ? 'mx-3.5 border-t py-2'
    : 'my-1.5 shrink grow basis-0 border-l pl-2.5 pr-0.5';

  return (
    <Panel className={isStacked ? '' : 'flex-row'}>
      <View
        accessible
        className={`justify-center py-1.5 pl-3.5 ${isStacked ? '' : 'w-[24%] pr-1'}`}
      >
        <Figure label="In use" value={`${inUseCount} of ${tableCount}`} />
      </View>
      {links.map(({ tab, ...figure }) => (
        <Touchable
          key={tab}
          aria-label={`${figure.label} ${figure.value}`}
          accessibilityHint={tab === 'settled' ? 'Lists the takings' : 'Lists the owed sessions'}
          onPress={() => navigation.navigate('Main', { screen: 'Unpaid', params: { tab } })}
          className={`min-h-11 justify-center border-border ${linkClass}`}
        >
          <Figure {...figure} />
        </Touchable>
      ))}
    </Panel>
  );
}
