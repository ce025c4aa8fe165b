import { DOUBLE_TAP_INTERVAL_MS } from '../src/components/tapGuard';

/** A Saturday evening in Europe/London. */
const START_TIME = '2027-01-09T20:42:00Z';

/** Operates the preview as an attendant does. The billing clock moves only through setTime. */
export function createAppDriver(page) {
  let lastTapTime = 0;

  /** The topmost dialog or sheet, or else the page. */
  async function getScope() {
    const dialogs = page.locator('[aria-modal=true]');
    return (await dialogs.count()) > 0 ? dialogs.last() : page;
  }

  const app = {
    page,

    async open(clubName, time = START_TIME) {
      await app.setTime(time);
      await page.goto(clubName ? `/?club=${clubName}` : '/');
      await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
    },

    setTime: (time) => page.clock.setFixedTime(time),

    executeSql: (sql) => page.evaluate((text) => globalThis.previewDatabase.execute(text), sql),

    /** Makes SQLite refuse every later write. */
    failWrites: () => app.executeSql('PRAGMA query_only = ON'),

    getButton: (name) => page.getByRole('button', { name, exact: true }),

    /** Waits out the double-tap interval, then taps the first control with this name. */
    async tap(name, role = 'button') {
      await page.waitForTimeout(lastTapTime + DOUBLE_TAP_INTERVAL_MS - Date.now());
      await (await getScope()).getByRole(role, { name, exact: true }).first().click();
      lastTapTime = Date.now();
    },

    fill: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),

    async openScreen(name) {
      await app.tap('Open menu');
      await app.tap(name);
      await page.getByRole('heading', { name, exact: true }).waitFor();
    },

    /** `time` is 'HH:mm'. */
    async pickTime(buttonName, time) {
      const [hour, minute] = time.split(':');
      await app.tap(buttonName);
      await app.fill('Hour', hour);
      await app.fill('Minute', minute);
      await app.tap('OK');
    },

    /** `date` is as in '9 January 2027', monthOffset months from the month that the picker shows. */
    async pickDate(buttonName, date, monthOffset = 0) {
      await app.tap(buttonName);
      const monthButton = app.getButton(monthOffset < 0 ? 'Previous month' : 'Next month');
      await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
      for (let count = 0; count < Math.abs(monthOffset); count += 1) {
        await monthButton.click();
      }
      lastTapTime = Date.now();
      await app.tap(date);
      await app.tap('OK');
    },

    async addTable(name, hourlyRate, type = 'Snooker') {
      await app.tap('Add table');
      await app.fill('Name', name);
      await app.tap(type, 'radio');
      await app.fill('Hourly rate', hourlyRate);
      await app.tap('Save');
    },
  };
  return app;
}
