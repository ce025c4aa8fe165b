const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const jest = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Each directory of src/, and the others that it may import. */
const ALLOWED_IMPORTS = {
  app: ['screens', 'queries', 'components', 'database', 'domain', 'theme'],
  screens: ['queries', 'components', 'domain', 'theme'],
  queries: ['components', 'database', 'domain'],
  components: ['domain', 'theme'],
  database: ['domain'],
  domain: [],
  theme: [],
  platform: ['queries', 'components', 'database', 'domain', 'theme'],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
  })),
  { target: ['./src', './index.js'], from: ['./dev', './test', './e2e', './bench'] },
];

/** These work in a browser, but a phone ignores or misapplies them. */
const BROWSER_ONLY_CLASSES = [
  'tabular-nums',
  'space-[xy]-\\S+',
  'divide-\\S+',
  '(inline-)?grid(-\\S+)?',
  '(inline-)?block',
  'fixed',
  'sticky',
  'bg-gradient-\\S+',
  'outline(-\\S+)?',
  '[wh]-fit',
  'whitespace-nowrap',
  'truncate',
  '(first|last|odd|even|focus-visible):\\S+',
  // Android drops a custom font that has a fontWeight.
  'font-(thin|extralight|light|normal|medium|semibold|bold|extrabold|black)',
  // Adding one of these after the first render remounts the component.
  '(shadow|ring|transition|transform)(-\\S+)?',
  '-?(scale|rotate|translate|skew)-\\S+',
];
const CLASS_PATTERN = `/(^|\\s|:)(${BROWSER_ONLY_CLASSES.join('|')})(\\s|$)/`;
/** JSX attributes, properties, variables and functions whose name says that they hold classes. */
const CLASS_HOLDER =
  ':matches(JSXAttribute[name.name=/[cC]lassName$/], Property[key.name="className"], ' +
  'VariableDeclarator[id.name=/(Class|CLASS|CLASSES)$/], FunctionDeclaration[id.name=/Class$/])';

const RESTRICTED_SYNTAX = [
  {
    selector: `${CLASS_HOLDER} :matches(Literal[value=${CLASS_PATTERN}], TemplateElement[value.raw=${CLASS_PATTERN}])`,
    message: 'This class works in a browser but not on a phone.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'src/ has no code for the browser preview.',
  },
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

module.exports = typescript.config(
  { ignores: ['android/', 'ios/', 'build/', 'coverage/'] },
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  { files: ['**/*.{ts,tsx}', 'index.js'], extends: [typescript.configs.strict] },
  {
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    // no-restricted-paths skips what it cannot resolve, so no-unresolved guards it.
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'import/no-unresolved': 'error',
      'import/no-duplicates': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // A mutation without an input or result has void as its type argument.
      '@typescript-eslint/no-invalid-void-type': 'off',
      'import/no-default-export': 'error',
    },
  },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', ...NETWORK_GLOBALS],
      'no-restricted-properties': ['error', ...NETWORK_GLOBALS.map((property) => ({ property }))],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: 'Import date-fns/<function>: the barrel inflates the bundle.',
        },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: the barrel inflates the bundle.',
        },
        {
          name: 'react-native',
          importNames: ['Text', 'Pressable'],
          message: 'Use components/Text and components/Touchable.',
        },
        {
          name: 'react-native',
          importNames: ['Share', 'Clipboard', 'Linking'],
          message: 'No data leaves the device.',
        },
      ],
    },
  },
  { files: ['src/components/{Text,Touchable}.tsx'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      // A jest.mock factory cannot use the file's imports.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
