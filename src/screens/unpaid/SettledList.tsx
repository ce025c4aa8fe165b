import Calendar from 'lucide-react-native/icons/calendar';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState, EmptyStateIcon } from '../../components/EmptyState';
import type { IconGlyph } from '../../components/Icon';
import {
  findRangeError,
  getDayInterval,
  getRangeInterval,
  getTrailingRange,
} from '../../domain/dayRange';
import { ALL_TIME, type Interval } from '../../domain/time';
import { usePaidSessionsQuery, usePaidTotalQuery } from '../../queries/sessions';
import { useCashUpPeriod } from '../../queries/useCashUpPeriod';
import { useToday } from '../../queries/useCurrentTime';
import type { PaidFilterName } from '../routes';
import { DayRangeField } from '../shared/DayRangeField';
import { usePaymentActions } from '../shared/usePaymentActions';
import { SessionList } from './SessionList';
import { TotalHeader } from './TotalHeader';

interface PaidFilter {
  name: PaidFilterName;
  label: string;
  totalLabel: string;
  interval: Interval;
  icon?: IconGlyph;
}

interface SettledListProps {
  /** 'cashUp' means today while opening hours are not set. */
  filterName: PaidFilterName;
  onFilterChange: (filterName: PaidFilterName) => void;
}

export function SettledList({ filterName, onFilterChange }: SettledListProps): ReactElement {
  const { markUnpaid } = usePaymentActions();
  const today = useToday();
  const cashUpPeriod = useCashUpPeriod();
  const [customRange, setCustomRange] = useState(() => getTrailingRange(today, 7));

  const todayFilter: PaidFilter = {
    name: 'today',
    label: 'Today',
    totalLabel: 'Settled today',
    interval: getDayInterval(today),
  };
  const cashUpFilters: PaidFilter[] = cashUpPeriod
    ? [{ name: 'cashUp', totalLabel: `Settled ${cashUpPeriod.label}`, ...cashUpPeriod }]
    : [];
  const filters: PaidFilter[] = [
    { name: 'all', label: 'All', totalLabel: 'Settled in total', interval: ALL_TIME },
    ...cashUpFilters,
    todayFilter,
    {
      name: 'yesterday',
      label: 'Yesterday',
      totalLabel: 'Settled yesterday',
      interval: getDayInterval(today, -1),
    },
    {
      name: 'custom',
      label: 'Pick dates',
      totalLabel: 'Settled on these days',
      interval: getRangeInterval(customRange),
      icon: Calendar,
    },
  ];
  const filter = filters.find(({ name }) => name === filterName) ?? todayFilter;
  const total = usePaidTotalQuery(filter.interval);
  const list = usePaidSessionsQuery(filter.interval);

  const header = (
    <>
      <TotalHeader label={filter.totalLabel} total={total} />
      <ChipRow
        label="Payment date"
        options={filters.map(({ name, label, icon }) => ({
          id: name,
          label,
          icon,
          isActive: name === filter.name,
          onPress: () => onFilterChange(name),
        }))}
      />
      {filter.name === 'custom' && (
        <View className="px-4 pb-1 pt-2">
          <DayRangeField
            range={customRange}
            error={findRangeError(customRange)}
            onChange={setCustomRange}
          />
        </View>
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      picture={<EmptyStateIcon glyph={ReceiptText} />}
      title={filter.name === 'all' ? 'Nothing settled yet.' : 'Nothing settled\nin this period.'}
      message={filter.name === 'all' ? 'Paid sessions will be listed here.' : 'Try other dates.'}
    />
  );

  return <SessionList list={list} header={header} emptyState={emptyState} onAction={markUnpaid} />;
}
