import { getNumberFormatSettings, uses24HourClock } from 'react-native-localize';
import { getLocaleFormats } from './getLocaleFormats';

jest.mock('react-native-localize', () => ({
  getNumberFormatSettings: jest.fn(),
  uses24HourClock: jest.fn(),
}));

beforeEach(() => {
  getNumberFormatSettings.mockReturnValue({ decimalSeparator: ',', groupingSeparator: '.' });
  uses24HourClock.mockReturnValue(true);
});

test('getLocaleFormats returns the separators and clock format of the device', () => {
  expect(getLocaleFormats()).toEqual({
    decimalSeparator: ',',
    groupingSeparator: '.',
    uses24HourClock: true,
  });
});

test('getLocaleFormats reflects a setting that changed after the previous call', () => {
  getLocaleFormats();

  uses24HourClock.mockReturnValue(false);

  expect(getLocaleFormats().uses24HourClock).toBe(false);
});
