/** The device's regional settings. The app's own text is English in every locale. */
export interface LocaleFormats {
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
}
