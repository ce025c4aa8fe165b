import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../src/components/IconButton';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';

/** Six weeks hold any month, and keep the dialog's height constant. */
const CELL_COUNT = 42;
const CELL_CLASS = 'w-[14.28%] items-center justify-center';

interface CalendarProps {
  value: Date;
  onChange: (value: Date) => void;
}

export function Calendar({ value, onChange }: CalendarProps): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(value));
  const dates = Array.from({ length: CELL_COUNT }, (_, index) =>
    addDays(startOfISOWeek(month), index),
  );
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton
          label="Previous month"
          icon={ChevronLeft}
          isRepeatable
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="largeStrong">{format(month, 'MMMM yyyy')}</Text>
        <IconButton
          label="Next month"
          icon={ChevronRight}
          isRepeatable
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View className="flex-row flex-wrap">
        {dates.slice(0, 7).map((date) => (
          <View key={date.getDay()} className={`h-7 ${CELL_CLASS}`}>
            <Text variant="small" color="textMuted">
              {format(date, 'EEEEEE')}
            </Text>
          </View>
        ))}
        {dates.map((date) => {
          const isSelected = isSameDay(date, value);
          const unselectedColor = isSameMonth(date, month) ? 'text' : 'textMuted';
          return (
            <Touchable
              key={date.getTime()}
              aria-label={format(date, 'd MMMM yyyy')}
              onPress={() => onChange(date)}
              className={`h-11 rounded-xl ${CELL_CLASS} ${isSelected ? 'bg-primary' : ''}`}
            >
              <Text
                variant={isSameMonth(date, month) ? 'bodyMedium' : 'caption'}
                color={isSelected ? 'surface' : unselectedColor}
              >
                {date.getDate()}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
