import { ESLint } from 'eslint';
import config from '../eslint.config';

// Jest cannot run the dynamic import with which ESLint loads a configuration file.
const eslint = new ESLint({ overrideConfigFile: true, overrideConfig: config });

async function listViolatedRules(filePath, source) {
  const [{ messages }] = await eslint.lintText(source, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

function createClassSource(className) {
  return `import { View } from 'react-native';\nexport const view = <View className="p-4 ${className}" />;`;
}

test.each([
  ['src/domain', '../database/tables'],
  ['src/database', '../queries/tables'],
  ['src/components', '../queries/tables'],
  ['src/queries', '../screens/routes'],
  ['src/screens', '../database/tables'],
  ['src/app', '../platform/openDatabase'],
  ['src/theme', '../domain/time'],
  ['src/app', '../../dev/sqlJsDatabase'],
])('%s cannot import %s', async (directory, modulePath) => {
  expect(await listViolatedRules(`${directory}/example.ts`, `import '${modulePath}';`)).toEqual([
    'import/no-restricted-paths',
  ]);
});

test.each([
  'tabular-nums',
  'space-x-2',
  'divide-y',
  'grid',
  'grid-cols-2',
  'block',
  'fixed',
  'sticky',
  'bg-gradient-to-r',
  'outline-none',
  'w-fit',
  'whitespace-nowrap',
  'truncate',
  'first:pt-0',
  'focus-visible:border',
  'font-bold',
  'shadow-md',
  'active:scale-95',
])('the class %s is banned', async (className) => {
  expect(await listViolatedRules('src/screens/Example.tsx', createClassSource(className))).toEqual([
    'no-restricted-syntax',
  ]);
});

test.each([
  ["fetch('/');", 'no-restricted-globals'],
  ["globalThis.fetch('/');", 'no-restricted-properties'],
  ['new XMLHttpRequest();', 'no-restricted-globals'],
  ['export const isDebug = __DEV__;', 'no-restricted-globals'],
  ["export { Share } from 'react-native';", 'no-restricted-imports'],
  ["export { Text } from 'react-native';", 'no-restricted-imports'],
  ["export { format } from 'date-fns';", 'no-restricted-imports'],
  ['export const ROW_CLASS = `gap-2 truncate`;', 'no-restricted-syntax'],
  ["export const isWeb = Platform.OS === 'web';", 'no-restricted-syntax'],
])('%s violates %s', async (source, ruleId) => {
  expect(await listViolatedRules('src/screens/example.ts', source)).toEqual([ruleId]);
});

test.each([
  ['an import of a lower layer', "import '../queries/tables';"],
  ['a class that works on a phone', createClassSource('gap-2')],
])('%s passes', async (_, source) => {
  expect(await listViolatedRules('src/screens/Example.tsx', source)).toEqual([]);
});
