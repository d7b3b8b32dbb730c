// Lint for all code, including the direction in which imports may run.
import js from '@eslint/js'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'

const TOOLING = ['dev', 'test', 'bench']
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'utils',
  'constants',
]

const folders = (names) => ({
  regex: `^(\\.{1,2}/)+(${names.join('|')})/`,
  message: 'Imports run one way; see docs/architecture.md.',
})

const forbid = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns,
        paths: ['lucide-react-native', '@expo-google-fonts/inter'].map((name) => ({
          name,
          message: 'Import one icon or weight at a time; the package root ships them all.',
        })),
      },
    ],
  },
})

const outsideServer = folders([...TOOLING, 'src'])
const upwards = (names) => ({
  regex: `(${names})\\.js$`,
  message: 'Routes call actions, which call queries.',
})

const MISSING_FROM_HERMES = [
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  ...['toSorted', 'formatToParts', 'localeCompare', 'groupBy'].map((property) => ({ property })),
].map((entry) => ({ ...entry, message: 'This is missing or slow on phones.' }))

export default [
  {
    ignores: [
      'dist/',
      'build/',
      'data/',
      'dev/data/',
      '**/.expo/',
      'test-results/',
      'ios/',
      'android/',
    ],
  },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { react: { version: 'detect' } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
    },
  },
  { ignores: ['src/**', 'rules/**'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**', 'dev/**', 'test/e2e/**', 'bench/**', 'index.js'],
    languageOptions: { globals: { ...globals.browser, require: 'readonly' } },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  { files: ['src/**', 'App.js'], ...reactHooks.configs.flat.recommended },
  {
    files: ['src/**', 'rules/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES] },
  },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Rules take the time as an argument.',
        },
      ],
    },
  },
  forbid(['rules/**'], folders([...TOOLING, 'src', 'server']), {
    regex: '^(node:|react|expo)',
    message: 'Rules do no I/O.',
  }),
  forbid(['server/**'], outsideServer),
  forbid(['server/**/*[aA]ctions.js'], outsideServer, upwards('routes')),
  forbid(['server/**/*[qQ]ueries.js'], outsideServer, upwards('routes|[aA]ctions')),
  ...APP_LAYERS.map((layer, depth) =>
    forbid([`src/${layer}/**`], folders([...TOOLING, 'server', ...APP_LAYERS.slice(0, depth)])),
  ),
]
