import { findBundleViolations } from '../../scripts/find-bundle-violations';

const NITRO_SQLITE_PATH = 'node_modules/react-native-nitro-sqlite/src/index.ts';

test('a bundle of exactly 6.5 MB with nitro-sqlite has no violation', () => {
  const sourcePaths = ['index.js', 'node_modules/xstate/dev/index.js', NITRO_SQLITE_PATH];

  expect(findBundleViolations({ sourcePaths, bytecodeBytes: 6_500_000 })).toEqual([]);
});

test('bytecode over 6.5 MB is a violation', () => {
  const bundle = { sourcePaths: [NITRO_SQLITE_PATH], bytecodeBytes: 6_500_001 };

  expect(findBundleViolations(bundle)).toEqual([
    'bytecodeBytes=6500001 exceeds the limit of 6500000',
  ]);
});

test('a bundle without nitro-sqlite is a violation', () => {
  expect(findBundleViolations({ sourcePaths: ['index.js'], bytecodeBytes: 1 })).toEqual([
    'Required package is not bundled: react-native-nitro-sqlite',
  ]);
});

test.each([
  'dev/sqlJsDatabase.ts',
  'test/renderApp.tsx',
  'node_modules/sql.js/dist/sql-wasm.js',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/nativewind/node_modules/react-native-web/dist/index.js',
])('bundling %s is a violation', (sourcePath) => {
  const bundle = { sourcePaths: [NITRO_SQLITE_PATH, sourcePath], bytecodeBytes: 1 };

  expect(findBundleViolations(bundle)).toEqual([
    `Development-only module is bundled: ${sourcePath}`,
  ]);
});
