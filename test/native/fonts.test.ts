import { fontFamilies } from '../../src/theme/tokens';
import { listPaths, readPlist, readText } from './projectFiles';

const fontFileNames = Object.values(fontFamilies)
  .map((fontFamily) => `${fontFamily}.ttf`)
  .sort();

test('assets/fonts holds one file for each font family of the theme', () => {
  const fileNames = listPaths('assets/fonts').filter((fileName) => fileName.endsWith('.ttf'));

  expect(fileNames.sort()).toEqual(fontFileNames);
});

test('Gradle packages the assets directory', () => {
  expect(readText('android/app/build.gradle')).toContain('assets.srcDir("../../assets")');
});

test('Info.plist registers every font', () => {
  expect(readPlist('ios/SnookerTableBilling/Info.plist').UIAppFonts.sort()).toEqual(fontFileNames);
});

test.each(fontFileNames)('the Xcode Resources phase copies %s', (fileName) => {
  const project = readText('ios/SnookerTableBilling.xcodeproj/project.pbxproj');

  expect(project).toContain(`/* ${fileName} in Resources */,`);
});
