import { name as moduleName } from '../../app.json';
import { readBytes, readPlist, readText } from './projectFiles';

const APP_DIRECTORY = 'ios/SnookerTableBilling';
const ICON_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset`;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readPlist(`${APP_DIRECTORY}/Info.plist`);
const iconImages = JSON.parse(readText(`${ICON_DIRECTORY}/Contents.json`)).images;

test('Info.plist requests no permission', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test.each(['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace', 'RNNitroSQLite_AppGroup'])(
  'Info.plist does not share files through %s',
  (key) => {
    expect(infoPlist).not.toHaveProperty(key);
  },
);

test('nitro-sqlite stores databases in Application Support', () => {
  expect(infoPlist.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
});

test('AppDelegate excludes Application Support/database from backup at launch', () => {
  const source = readText(`${APP_DIRECTORY}/AppDelegate.swift`);

  expect(source).toContain('try excludeDatabaseDirectoryFromBackup()');
  expect(source).toContain('.applicationSupportDirectory');
  expect(source).toContain('databaseDirectoryName = "database"');
  expect(source).toContain('isExcludedFromBackup = true');
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`)).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the interface style is light', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Light');
});

test('SceneDelegate starts the module that app.json names', () => {
  const source = readText(`${APP_DIRECTORY}/SceneDelegate.swift`);

  expect(source).toContain(`withModuleName: "${moduleName}"`);
});

test.each(iconImages)('the $idiom icon $filename has no alpha channel', ({ filename }) => {
  const png = readBytes(`${ICON_DIRECTORY}/${filename}`);

  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
