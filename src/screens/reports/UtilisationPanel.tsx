import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useLayout } from '../../components/useLayout';
import { hasOpeningHours } from '../../domain/openingHours';
import type { Report, ReportTable } from '../../domain/report';
import { formatPercent } from '../../domain/reportFormat';
import { countVisibleCharacters, isolateText } from '../../domain/text';
import { useSettings } from '../../queries/settings';
import { estimateTextWidth } from '../../theme/textWidth';
import { fontSizes } from '../../theme/tokens';
import { useStackNavigation } from '../routes';

/** One longer name puts every name above its bar, so that all bars keep the same scale. */
const MAX_INLINE_NAME_LENGTH = 13;
const PERCENT_WIDTH = 44;

function getRowName(table: ReportTable): string {
  return isolateText(table.name) + (table.retired ? ' (retired)' : '');
}

interface UtilisationRowProps {
  table: ReportTable;
  nameWidth: number;
  isStacked: boolean;
}

function UtilisationRow({ table, nameWidth, isStacked }: UtilisationRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const name = getRowName(table);
  const percent = formatPercent(table.utilisationPercent);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} ${percent}`}
      className={isStacked ? '' : 'flex-row items-center gap-2'}
    >
      <Text
        color={table.retired ? 'textMuted' : 'text'}
        className={isStacked ? '' : 'max-w-[38%]'}
        style={!isStacked && { width: nameWidth }}
      >
        {name}
      </Text>
      <View className={`flex-row items-center gap-2 ${isStacked ? '' : 'flex-1'}`}>
        <View className="h-2.5 flex-1 overflow-hidden rounded-[3px] bg-surfaceMuted">
          <View
            className={`h-full rounded-r-[3px] ${table.type === 'snooker' ? 'bg-chartSnooker' : 'bg-chartPool'}`}
            style={{ width: `${table.utilisationPercent ?? 0}%` }}
          />
        </View>
        <Text
          variant="bodyStrong"
          isTabular
          className="text-right"
          style={{ minWidth: PERCENT_WIDTH * fontScale }}
        >
          {percent}
        </Text>
      </View>
    </View>
  );
}

export function UtilisationPanel({ report }: { report: Report }): ReactElement {
  const navigation = useStackNavigation();
  const { openingHours } = useSettings();
  const layout = useLayout();
  const hasLongName = report.tables.some(
    (table) => countVisibleCharacters(getRowName(table)) > MAX_INLINE_NAME_LENGTH,
  );
  const isStacked = layout.isStacked || (hasLongName && !layout.isWide);
  const fontSize = fontSizes[15].size * useWindowDimensions().fontScale;
  const nameWidth = Math.max(
    ...report.tables.map((table) => estimateTextWidth(getRowName(table), fontSize)),
  );
  const overall = formatPercent(report.overallUtilisationPercent);
  return (
    <Panel className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading">
          Table utilisation
        </Text>
        <View
          accessible
          role="group"
          aria-label={`Overall ${overall}`}
          className="flex-row items-baseline gap-1.5"
        >
          <Text variant="caption" color="textMuted">
            Overall
          </Text>
          <Text variant="amount">{overall}</Text>
        </View>
      </View>
      {report.tables.map((table) => (
        <UtilisationRow key={table.id} table={table} nameWidth={nameWidth} isStacked={isStacked} />
      ))}
      {!hasOpeningHours(openingHours) && (
        <Banner
          tone="info"
          message={'No opening hours set, so 24\u00a0hours a day is\u00a0assumed.'}
          action={{
            label: 'Set opening hours',
            onPress: () => navigation.navigate('Main', { screen: 'Settings' }),
          }}
        />
      )}
    </Panel>
  );
}
