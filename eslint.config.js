const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Imports run one way, from the top of this list down. */
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/lib/queries'],
  ['src/lib/store.ts', 'src/lib/clock.ts'],
  ['src/lib/actions'],
  ['src/lib/db', 'src/lib/device', 'src/theme'],
  ['src/lib/rules'],
];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: app, components, queries, store, actions, db and device, rules.',
  })),
  {
    target: ['app', 'src/components'],
    from: 'src/lib/db',
    message: 'Read through a query, and write through an action.',
  },
];

const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/: the barrel adds megabytes.',
};

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['index*.ts', '{app,src}/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [iconBarrel] }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/lib/rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@react-native*', 'zustand'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules take the time as an argument.' },
      ],
    },
  },
  {
    files: ['*.js', '{bench,bin,e2e,plugins,scripts,test}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Jest's mock factories can only use `require`.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
