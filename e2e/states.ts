/** A step taps the button with this name, or is a function of the app driver. */
const fill = (name, text) => (app) => app.fill(name, text);
const tapTab = (name) => (app) => app.tap(name, 'tab');
const tapRadio = (name) => (app) => app.tap(name, 'radio');
const openScreen = (name) => (app) => app.openScreen(name);
const setTime = (time) => (app) => app.setTime(time);
const executeSql = (sql) => (app) => app.executeSql(sql);
const pickTime = (name, time) => (app) => app.pickTime(name, time);
const pickDate = (name, date, monthOffset) => (app) => app.pickDate(name, date, monthOffset);
const addTable = (name, hourlyRate) => (app) => app.addTable(name, hourlyRate);
const failWrites = (app) => app.failWrites();
const scrollToEnd = async ({ page }) => {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 10_000);
};

const DETAIL = [/^Table 2,/];
const CHARGE_SHEET = ['Stop Table 2'];
const EDIT_TABLE = ['Edit tables', /^Table 2,/];
const UNPAID = [openScreen('Unpaid')];
const OWED_DETAIL = [...UNPAID, /^Sam, Table 3,/];
const SETTLED = [...UNPAID, tapTab('Settled')];
const PAID_DETAIL = [...SETTLED, /, Paid /];
const REPORTS = [openScreen('Reports')];
const CUSTOM_RANGE = [...REPORTS, tapTab('Custom')];
const SETTINGS = [openScreen('Settings')];
const OPENING_HOURS = [...SETTINGS, 'Same every day', pickTime(/^Saturday closes/, '02:00')];

const SAMPLE_STATES = {
  tables: [],
  'tables-started': [/^Pool 2,/],
  'tables-failed-write': [failWrites, /^Pool 2,/],
  'tables-still-playing': [setTime('2027-01-10T01:45:00Z')],
  'tables-clock-changed': [setTime('2027-01-09T19:40:00Z')],
  'tables-cash-up': [...OPENING_HOURS, setTime('2027-01-10T00:30:00Z'), openScreen('Tables')],
  drawer: ['Open menu'],
  'edit-tables': ['Edit tables'],
  'new-table-duplicate': ['Add table', fill('Name', 'table 3'), 'Save'],
  'new-table-discard': ['Add table', fill('Name', 'Pool 5'), 'Close'],
  'edit-table-retire-blocked': [...EDIT_TABLE, fill('Hourly rate', '15.00'), 'Retire table'],
  'edit-table-ambiguous-rate': [...EDIT_TABLE, fill('Hourly rate', '1,200')],
  'restore-table-name-clash': [
    ...EDIT_TABLE,
    fill('Name', 'Old Bar Table'),
    'Save',
    'Edit tables',
    'Restore',
  ],
  'detail-running': DETAIL,
  'detail-paused': [/^Table 4,/],
  'detail-clock-changed': [setTime('2027-01-09T19:40:00Z'), ...DETAIL],
  'detail-paused-clock-changed': [setTime('2027-01-09T20:20:00Z'), /^Table 4,/],
  'detail-start': [...DETAIL, /^Started/, pickTime(/^Start time/, '21:30')],
  'detail-player': [...DETAIL, /^Player/, fill('Player', 's')],
  'detail-move': [/^Pool 1,/, 'Move table'],
  'detail-move-rate': [/^Match Table,/, 'Move table', /^Table 3,/],
  'detail-move-no-free-table': [/^Table 3,/, ...DETAIL, 'Move table'],
  'detail-cancel': [...DETAIL, 'Cancel session'],
  'detail-cancel-failed-write': [failWrites, ...DETAIL, 'Cancel session', 'Cancel it'],
  'charge-sheet': [...DETAIL, 'Stop'],
  'charge-sheet-times': [...CHARGE_SHEET, /^Time/],
  'charge-sheet-discount': [...CHARGE_SHEET, 'Discount or extra', fill('Amount', '2')],
  'charge-sheet-discount-refused': [...CHARGE_SHEET, 'Discount or extra', fill('Amount', '10')],
  'charge-sheet-split': [...CHARGE_SHEET, 'Split', 'More people'],
  'charge-sheet-suggestions': [...CHARGE_SHEET, fill('Player (optional)', 'J')],
  'charge-sheet-clock-changed': [setTime('2027-01-09T19:40:00Z'), ...CHARGE_SHEET],
  'charge-sheet-failed-write': [failWrites, ...CHARGE_SHEET, 'Paid now'],
  'date-picker': [...CHARGE_SHEET, /^Time/, /^Start date/],
  'time-picker': [...CHARGE_SHEET, /^Time/, /^Start time/],
  owed: UNPAID,
  'owed-player': [...UNPAID, tapRadio(/^Sam/)],
  'owed-settled': [...UNPAID, 'Settle'],
  'owed-failed-write': [failWrites, ...UNPAID, 'Settle'],
  'detail-owed': OWED_DETAIL,
  'detail-paid': PAID_DETAIL,
  'detail-delete': [...OWED_DETAIL, 'Delete'],
  'edit-session-paid': [...PAID_DETAIL, 'Edit', pickTime(/^End time/, '20:30')],
  'edit-session-invalid': [...OWED_DETAIL, 'Edit', pickTime(/^End time/, '10:00')],
  'edit-session-invalid-frames': [...OWED_DETAIL, 'Edit', fill('Frames', '1000')],
  'edit-session-failed-write': [failWrites, ...OWED_DETAIL, 'Edit', fill('Frames', '3'), 'Save'],
  settled: SETTLED,
  'settled-yesterday': [...SETTLED, tapRadio('Yesterday')],
  'settled-no-match': [
    ...SETTLED,
    tapRadio('Pick dates'),
    pickDate(/^Last day/, '20 January 2027'),
    pickDate(/^First day/, '15 January 2027'),
  ],
  reports: REPORTS,
  'reports-end': [...REPORTS, scrollToEnd],
  'reports-today': [...REPORTS, tapTab('Today')],
  'reports-30-days': [...REPORTS, tapTab('30 days')],
  'reports-invalid-range': [...CUSTOM_RANGE, pickDate(/^First day/, '20 January 2027', 1)],
  settings: SETTINGS,
  'settings-opening-hours': [
    ...OPENING_HOURS,
    (app) => app.tap('Open on Monday', 'switch'),
    scrollToEnd,
  ],
  'settings-invalid-symbol': [...SETTINGS, fill('Symbol', '')],
  'settings-failed-write': [failWrites, ...SETTINGS, tapRadio(/^(Next )?5 min/)],
  'settings-delete-all': [...SETTINGS, 'Delete all data', fill('Type DELETE to confirm', 'DEL')],
  'error-storage': [executeSql('DROP TABLE sessions'), 'Open menu', 'Reports'],
  'error-unexpected': [executeSql(`UPDATE settings SET openingHours = 'null'`), /^Pool 2,/],
};

const FRESH_STATES = {
  tables: [],
  'new-table': ['Add table'],
  'new-table-invalid': ['Add table', 'Save'],
  owed: UNPAID,
  settled: [...SETTLED, tapRadio('All')],
  reports: REPORTS,
  settings: SETTINGS,
  'settings-decimals-refused': [addTable('Table 1', '7.50'), ...SETTINGS, tapRadio('£12')],
};

const LONG_TABLE = /^The Championship/;
const LONG_DEBT = [...UNPAID, /^Maximilian/];

const EXTREME_STATES = {
  tables: [],
  drawer: ['Open menu'],
  'edit-tables': ['Edit tables'],
  'edit-table': ['Edit tables', LONG_TABLE],
  'detail-running': [LONG_TABLE],
  'charge-sheet': [LONG_TABLE, 'Stop'],
  'charge-sheet-split': [LONG_TABLE, 'Stop', 'Split', ...Array(6).fill('More people')],
  owed: UNPAID,
  'owed-player': [...UNPAID, tapRadio(/^Maximilian/)],
  'detail-owed': LONG_DEBT,
  'edit-session': [...LONG_DEBT, 'Edit', scrollToEnd],
  settled: [...SETTLED, tapRadio('All')],
  'reports-366-days': [...CUSTOM_RANGE, pickDate(/^First day/, '9 January 2026', -11)],
  'reports-split': [
    ...REPORTS,
    ({ page }) => page.getByText('Table utilisation').scrollIntoViewIfNeeded(),
  ],
  'settings-delete-all': [...SETTINGS, 'Delete all data'],
};

function listStates(clubName, stepsByName) {
  return Object.entries(stepsByName).map(([name, steps]) => ({
    clubName,
    name: `${clubName}-${name}`,
    // React logs each error that reaches the error boundary.
    expectedError: name.startsWith('error-') ? /ErrorBoundary/ : null,
    async enter(app) {
      await app.open(clubName);
      for (const step of steps) {
        await (typeof step === 'function' ? step(app) : app.tap(step));
      }
    },
  }));
}

/** Every screen and state, for the screenshots and the accessibility check. */
export const STATES = [
  ...listStates('fresh', FRESH_STATES),
  ...listStates('sample', SAMPLE_STATES),
  ...listStates('extreme', EXTREME_STATES),
];
