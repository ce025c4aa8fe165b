test('the default time zone is Europe/London', () => {
  expect(new Date('2026-07-01T12:00').toISOString()).toBe('2026-07-01T11:00:00.000Z');
});
