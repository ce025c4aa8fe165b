import { name as moduleName } from '../../app.json';
import { colors } from '../../src/theme/tokens';
import { readText, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

function readManifest(sourceSet) {
  return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`).manifest;
}

test('the main manifest requests no permission', () => {
  expect(readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`)).not.toContain('<uses-permission');
});

test('the release manifest only removes INTERNET', () => {
  expect(readManifest('release')['uses-permission']).toEqual({
    'android:name': 'android.permission.INTERNET',
    'tools:node': 'remove',
  });
});

test.each(['debug', 'debugOptimized'])('the %s manifest requests INTERNET for Metro', (name) => {
  expect(readManifest(name)['uses-permission']).toEqual({
    'android:name': 'android.permission.INTERNET',
  });
});

test('the application disables backup', () => {
  expect(readManifest('main').application).toMatchObject({
    'android:allowBackup': 'false',
    'android:fullBackupContent': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', (section) => {
  const rules = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);

  expect(rules['data-extraction-rules'][section]).toEqual({
    exclude: [
      { domain: 'root', path: '.' },
      { domain: 'file', path: '.' },
      { domain: 'database', path: '.' },
      { domain: 'sharedpref', path: '.' },
      { domain: 'external', path: '.' },
      { domain: 'device_root', path: '.' },
      { domain: 'device_file', path: '.' },
      { domain: 'device_database', path: '.' },
      { domain: 'device_sharedpref', path: '.' },
    ],
  });
});

test('the layout stays left-to-right in right-to-left locales', () => {
  expect(readManifest('main').application['android:supportsRtl']).toBe('false');
});

test('the release build is never signed with the debug key', () => {
  const buildScript = readText('android/app/build.gradle');

  expect(buildScript).toMatch(
    /release \{\s+signingConfig = signingConfigs.findByName\("release"\)/,
  );
});

test('MainActivity starts the module that app.json names', () => {
  const source = readText(`${MAIN_DIRECTORY}/java/com/snookertablebilling/app/MainActivity.kt`);

  expect(source).toContain(`getMainComponentName(): String = "${moduleName}"`);
});

test('the theme colours equal the design tokens', () => {
  expect(readXml(`${MAIN_DIRECTORY}/res/values/colors.xml`).resources.color).toEqual([
    { name: 'background', '#text': colors.background },
    { name: 'primary', '#text': colors.primary },
  ]);
});
