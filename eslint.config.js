const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const importSort = require('eslint-plugin-simple-import-sort');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**', 'playwright.config.ts'];

// A layer imports only from the layers after it.
const LAYERS = [
  ['screens', 'navigation'],
  ['components', 'hooks'],
  ['state'],
  ['workflows'],
  ['db', 'documents', 'device'],
  ['i18n'],
  ['core', 'constants'],
];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|tests|e2e|bench)/',
  message: 'Production code must not import development code.',
};
const DEVICE_IMPORTS = {
  regex: '^expo-(?!font|linear-gradient|status-bar)|async-storage|datetimepicker|(^|/)device(/|$)',
  allowTypeImports: true,
  message: 'Use the DeviceServices that the entry point hands in.',
};
const UI_IMPORTS = {
  regex: '^(react|react-native.*|expo.*|zustand)$',
  message: 'This layer has no UI dependency.',
};
const SQL_IMPORTS = { regex: '^drizzle-orm', message: 'SQL belongs in src/db.' };
const RAW_COMPONENTS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Modal', 'Alert', 'Switch', 'Button'],
  message: 'Use src/components/ui.',
};

function restrictLayer(directory, layerIndex) {
  const upperLayers = LAYERS.slice(0, layerIndex).flat();
  const isUi = layerIndex <= 1;
  const patterns = [
    DEV_IMPORTS,
    upperLayers.length > 0 && {
      regex: `^(\\.\\./)+(${upperLayers.join('|')})(/|$)`,
      allowTypeImports: true,
      message: 'Imports go one way; see docs/architecture.md.',
    },
    directory !== 'device' && DEVICE_IMPORTS,
    directory !== 'db' && SQL_IMPORTS,
    !isUi && !['state', 'device'].includes(directory) && UI_IMPORTS,
  ].filter(Boolean);
  const createConfig = (files, paths) => ({
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns, paths }] },
  });
  return [
    createConfig([`src/${directory}/**`], isUi ? [RAW_COMPONENTS] : []),
    directory === 'components' ? createConfig(['src/components/ui/**'], []) : [],
  ];
}

const MISSING_IN_HERMES = [
  'toSorted',
  'PluralRules',
  'DisplayNames',
  'supportedValuesOf',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'formatToParts',
  'formatRange',
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'screenshots-output', 'test-results'] },
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // TypeScript already resolves imports, and these rules parse every dependency again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Drizzle infers each table's type from what its column builders return.
  {
    files: ['src/db/schema/columns.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  LAYERS.flatMap((directories, layerIndex) =>
    directories.map((directory) => restrictLayer(directory, layerIndex)),
  ),
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'crypto',
        'fetch',
        'XMLHttpRequest',
        'Buffer',
        '__DEV__',
      ],
    },
  },
  {
    files: ['src/{screens,components,navigation}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours belong in src/constants/theme.ts.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|subtitle|hint|message|placeholder|aria-label)$/] > Literal',
          message: 'Text belongs in the catalogues.',
        },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
