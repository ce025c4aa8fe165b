import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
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
import { estimateTextWidth } from '../../theme/textWidth';
import type { ColorName } from '../../theme/tokens';
import { useStackNavigation, type UnpaidTab } from '../routes';

/** The width of a label's character, relative to the font size of the value under it. */
const LABEL_CHARACTER_EM = 0.42;

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

function getFigureWidthEm({ label, value }: FigureProps): number {
  return Math.max(label.length * LABEL_CHARACTER_EM, estimateTextWidth(value, 1));
}

/** On a phone, columns are proportional to their figures, so the values share one font size. */
function getColumnStyle(figure: FigureProps, isWide: boolean): ViewStyle {
  return { flexBasis: 0, flexGrow: isWide ? 1 : getFigureWidthEm(figure) };
}

function Figure(figure: FigureProps): ReactElement {
  const { label, value, color } = figure;
  const { isNarrow } = useLayout();
  return (
    <>
      <Text variant={isNarrow ? 'small' : 'caption'} color="textMuted">
        {label}
      </Text>
      <FittedAmount
        text={value}
        fontSize={17}
        minWidthEm={getFigureWidthEm(figure)}
        color={color}
        className="self-stretch"
      />
    </>
  );
}

interface SummaryStripProps {
  inUseCount: number;
  tableCount: number;
}

export function SummaryStrip({ inUseCount, tableCount }: SummaryStripProps): ReactElement {
  const navigation = useStackNavigation();
  const { isStacked, isWide } = useLayout();
  const { formatMoney } = useFormatter();
  const today = useToday();
  const period = useCashUpPeriod() ?? { interval: getDayInterval(today), label: 'Taken today' };
  const takenMinor = usePaidTotalQuery(period.interval).totalMinor;
  const owedMinor = useOwedTotalQuery().totalMinor;
  const inUseFigure = { label: 'In use', value: `${inUseCount} of ${tableCount}` };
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
    : `pl-[11px] pr-1 ${isWide ? 'py-1' : 'py-2'}`;

  return (
    <Panel className={isStacked ? '' : 'flex-row pr-1.5'}>
      <View
        accessible
        className={`justify-center pl-3.5 pr-1 ${isStacked ? 'py-2' : ''}`}
        style={!isStacked && getColumnStyle(inUseFigure, isWide)}
      >
        <Figure {...inUseFigure} />
      </View>
      {links.map(({ tab, ...figure }) => (
        <Touchable
          key={tab}
          aria-label={`${figure.label} ${figure.value}`}
          accessibilityHint={tab === 'settled' ? 'Lists the takings' : 'Lists the owed sessions'}
          onPress={() => navigation.navigate('Main', { screen: 'Unpaid', params: { tab } })}
          className={`min-h-11 justify-center border-border ${linkClass}`}
          style={!isStacked && getColumnStyle(figure, isWide)}
        >
          {!isStacked && <View className="absolute bottom-2 left-0 top-2 w-px bg-border" />}
          <Figure {...figure} />
        </Touchable>
      ))}
    </Panel>
  );
}
