export const POUNDS = {
  currencySymbol: '£',
  currencyDecimalPlaces: 2,
  decimalSeparator: '.',
  groupingSeparator: ',',
};

export const RUPIAH = { ...POUNDS, currencySymbol: 'Rp', currencyDecimalPlaces: 0 };
