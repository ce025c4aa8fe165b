import type { CanvasKit, CanvasKitInitOptions } from 'canvaskit-wasm';
import { createRoot } from 'react-dom/client';
import initSqlJs from 'sql.js';
import { v4 as generateUuid } from 'uuid';
import type { LocaleFormats } from '../src/domain/locale';
import { openClubDatabase, openDatabaseFile } from './clubDatabase';

/** Defined by the canvaskit.js script in index.html. */
declare function CanvasKitInit(options: CanvasKitInitOptions): Promise<CanvasKit>;

function locateFile(fileName: string): string {
  return `/vendor/${fileName}`;
}

function getLocaleFormats(): LocaleFormats {
  const parts = new Intl.NumberFormat().formatToParts(12345.6);
  const timeOptions = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return {
    decimalSeparator: parts.find(({ type }) => type === 'decimal')?.value ?? '.',
    groupingSeparator: parts.find(({ type }) => type === 'group')?.value ?? ',',
    uses24HourClock: !timeOptions.hour12,
  };
}

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const filePath = parameters.get('file');
  const [sqlJs, canvasKit] = await Promise.all([
    initSqlJs({ locateFile }),
    CanvasKitInit({ locateFile }),
    // A phone has its fonts before the first frame.
    ...[...document.fonts].map((font) => font.load()),
  ]);
  const database = filePath
    ? await openDatabaseFile(sqlJs, filePath)
    : await openClubDatabase(sqlJs, parameters.get('club') ?? 'fresh');
  // previewDatabase lets the browser console and the Playwright scripts run SQL.
  Object.assign(globalThis, { CanvasKit: canvasKit, previewDatabase: database });

  // Skia reads globalThis.CanvasKit when its module is evaluated, so the app is imported here.
  const { App } = await import('../src/app/App');
  const { DateTimePicker } = await import('./picker/DateTimePicker');
  const dependencies = {
    openDatabase: () => database,
    getCurrentTime: () => Date.now(),
    generateId: () => generateUuid(),
    getLocaleFormats,
    DateTimePicker,
  };
  // The benchmark measures start-up from here.
  performance.mark('render');
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App dependencies={dependencies} />,
  );
}

startPreview();
