/** Opening hours with the given weekdays open (0 is Sunday) and the others closed. */
export function buildOpeningHours(openDays = {}) {
  return { 0: null, 1: null, 2: null, 3: null, 4: null, 5: null, 6: null, ...openDays };
}

export function buildDailyOpeningHours(open, close) {
  return Object.fromEntries([0, 1, 2, 3, 4, 5, 6].map((weekday) => [weekday, { open, close }]));
}
