import { existsSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { listPaths, readText, ROOT_DIRECTORY } from './projectFiles';

function getAndroidSourceDirectory(packageName) {
  return path.join(ROOT_DIRECTORY, 'node_modules', packageName, 'android/src');
}

function findManifestsWithPermission(sourceDirectory) {
  return listPaths(sourceDirectory)
    .filter((filePath) => /AndroidManifest.*\.xml$/.test(filePath))
    .filter((filePath) => /<(uses-)?permission/.test(readText(`${sourceDirectory}/${filePath}`)));
}

// Autolinking includes only the direct dependencies in package.json.
const nativePackageNames = Object.keys(dependencies).filter((packageName) =>
  existsSync(getAndroidSourceDirectory(packageName)),
);

test.each(nativePackageNames)('%s declares no Android permission', (packageName) => {
  expect(findManifestsWithPermission(getAndroidSourceDirectory(packageName))).toEqual([]);
});

test('React Native declares permissions for its debug build types only', () => {
  const manifestPaths = findManifestsWithPermission('node_modules/react-native/ReactAndroid/src');

  expect(manifestPaths.map(path.dirname).sort()).toEqual(['debug', 'debugOptimized']);
});
