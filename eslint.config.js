const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.ts', '**/*.test.tsx'];

/** Imports run one way. Each folder lists the folders that it may import besides itself. */
const LOGIC = ['data', 'domain'];
const EDGES = [...LOGIC, 'locales', 'db', 'services'];
const MAY_IMPORT = {
  data: [],
  domain: ['data'],
  locales: LOGIC,
  theme: LOGIC,
  db: LOGIC,
  modules: [],
  widgets: [...LOGIC, 'theme'],
  services: [...EDGES, 'modules', 'widgets', 'theme'],
  workflows: EDGES,
  components: [...LOGIC, 'locales', 'theme', 'assets'],
  hooks: [...EDGES, 'workflows', 'theme', 'components'],
  app: [...EDGES, 'workflows', 'theme', 'components', 'hooks', 'assets'],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'assets', 'server', 'dev', 'test'];
const WITHOUT_REACT = ['data', 'domain', 'db', 'workflows'];

const KIT_ONLY = [
  {
    name: 'react-native',
    importNames: ['Text', 'TextInput', 'Alert', 'Modal'],
    message: 'Use Text, TextField, useConfirm or Dialog from components/.',
  },
  { name: '@expo/vector-icons', message: 'This bundles every icon set. Use components/Icon.' },
];
const KIT_PRIMITIVES = ['Text', 'TextBox', 'DialogFrame'].map(
  (name) => `components/**/${name}.tsx`,
);

function importRule(folder, paths) {
  const closed = FOLDERS.filter((other) => other !== folder && !MAY_IMPORT[folder].includes(other));
  const patterns = [
    { regex: `^@/(${closed.join('|')})(/|$)`, message: `${folder}/ may not import that folder.` },
    { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias.' },
  ];
  if (WITHOUT_REACT.includes(folder)) {
    patterns.push({ regex: '^@?(react|expo)', message: `${folder}/ knows no React or Expo.` });
  }
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

/** Node has these and Hermes does not, so no test would notice. */
const message = 'Hermes lacks this.';
const HERMES_GAPS = {
  'no-restricted-globals': [
    'error',
    { name: 'WebAssembly', message },
    { name: 'Buffer', message },
    { name: 'crypto', message },
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'matchAll', message: 'Hermes loses its named groups. Use execAll.' },
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'AbortSignal', property: 'any', message },
    { object: 'AbortSignal', property: 'timeout', message },
    { property: 'throwIfAborted', message },
    ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
      object: 'Intl',
      property,
      message,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message },
    {
      selector:
        'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|toArray|take|drop)$/][callee.object.callee.property.name=/^(values|keys|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
      message: 'Hermes lacks iterator helpers. Spread into an array first.',
    },
  ],
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/'] },
  expo,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    // TypeScript checks these, in a fraction of the time.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TESTS, 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  ...Object.keys(MAY_IMPORT).map((folder) => ({
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { ...importRule(folder, KIT_ONLY), ...HERMES_GAPS, 'no-console': 'error' },
  })),
  { files: ['index.tsx'], rules: importRule('app', KIT_ONLY) },
  { files: KIT_PRIMITIVES, rules: importRule('components', []) },
]);
