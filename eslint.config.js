const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TESTS = ['**/*.test.*', 'test/**', 'backend/test/**', 'e2e/**', 'bench/**'];
const PHONE_CODE = ['{app,components,constants,lib}/**', 'packages/language/src/**'];

/** Each layer may import only from the layers below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['account', 'backup', 'capture', 'device-sync', 'reminders', 'shortcut', 'today'].map((name) => `lib/${name}`),
  ['events', 'goals', 'habits', 'health', 'journal', 'money', 'mood', 'plan', 'tasks'].map((name) => `lib/${name}`),
  ['lib/records'],
  ['lib/common'],
  ['lib/api', 'lib/db'],
  ['lib/device'],
  ['constants'],
  ['packages'],
];
const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: [...LAYERS.slice(0, index + 1).flat(), 'backend', 'test'],
  })),
  { target: 'app', from: ['backend', 'test'] },
  { target: 'backend/src', from: ['app', 'components', 'lib', 'constants', 'backend/test'] },
];

const DEVICE = {
  regex:
    '^(expo-(calendar|crypto|file-system|haptics|linking|localization|notifications|secure-store|sharing|speech-recognition)|' +
    '@react-native-async-storage|@react-native-community/netinfo|@kingstinct|react-native-(health-connect|passkeys))',
  message: 'Only lib/device imports a device capability.',
};
const SQL = { regex: '^(drizzle-orm|expo-sqlite)', message: 'Only lib writes SQL.' };
const RXJS = { regex: '^rxjs', message: 'It is here only as a peer of Nest.' };
const banImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const NOT_IN_HERMES = [
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
  'MemberExpression[property.name=/^(toSorted|formatToParts|formatRange)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'Identifier[name="Temporal"]',
  'Property[key.name=/^(signDisplay|notation)$/]',
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: 'Hermes lacks this, on iOS at least.' }));
const LOCAL_DATE = [
  'MemberExpression[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale(Date|Time)String)$/]',
  'NewExpression[callee.name="Date"][arguments.length>1]',
].map((selector) => ({
  selector,
  message: 'Hermes keeps the old offset after a change of zone. Use lib/device/clock.',
}));
const BARE_TEXT = [
  'JSXElement[openingElement.name.name!=/^(Txt|Text)$/] > JSXExpressionContainer > Literal[raw!="null"]',
  'JSXElement[openingElement.name.name!=/^(Txt|Text)$/] > JSXText[value=/\\S|^ +$/]',
].map((selector) => ({ selector, message: 'A phone draws text only inside Txt.' }));

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '.expo', '.data', 'test-results', 'playwright-report']),
  expo,
  // Expo's TypeScript rules leave out this extension.
  { ...expo.find(({ languageOptions, files }) => languageOptions && files?.includes('**/*.ts')), files: ['**/*.mts'] },
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    // tsc checks these, far faster.
    rules: { 'import/namespace': 'off', 'import/named': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      ...banImports(DEVICE, SQL, RXJS),
    },
  },
  { files: ['lib/**', 'backend/**'], ignores: TESTS, rules: banImports(DEVICE, RXJS) },
  { files: ['lib/device/**'], rules: banImports(RXJS) },
  {
    files: PHONE_CODE,
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES, ...LOCAL_DATE, ...BARE_TEXT] },
  },
  { files: ['**/*.{js,mjs,mts}'], languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } } },
  // Playwright's fixtures call a function named `use`, which is no hook.
  { files: ['e2e/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
