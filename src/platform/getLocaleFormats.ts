import { getNumberFormatSettings, uses24HourClock } from 'react-native-localize';
import type { LocaleFormats } from '../domain/locale';

export function getLocaleFormats(): LocaleFormats {
  const { decimalSeparator, groupingSeparator } = getNumberFormatSettings();
  return { decimalSeparator, groupingSeparator, uses24HourClock: uses24HourClock() };
}
