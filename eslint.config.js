import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Imports run downward through these layers, never upward.
const LAYERS = ['navigation', 'screens', 'components', 'context', 'services', 'api', 'rules', 'data'];

const OLD_STORE = {
  name: '@react-native-async-storage/async-storage',
  importNames: ['default'],
  message: 'The default export is the old store, which is small and not atomic. Use services/store.',
};

export default [
  { ignores: ['dist/', 'build/', 'android/', 'ios/', '.expo/', 'data/'] },
  ...expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react-hooks/exhaustive-deps': ['error', { additionalHooks: 'useStored' }],
      'no-restricted-imports': ['error', { paths: [OLD_STORE] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((layer, i) => ({
              target: `src/${layer}`,
              from: LAYERS.slice(0, i + 1).map((above) => `src/${above}`),
            })),
            { target: 'server', from: 'src', except: ['./rules'] },
          ],
        },
      ],
    },
  },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['server/**', 'scripts/**', 'tests/**', 'bench/**', 'plugins/**', '*.cjs'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/phone/**'], languageOptions: { globals: globals.jest } },
];
