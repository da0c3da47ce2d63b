const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

// The directories of src/, top layer first. A file imports from its own layer
// and from the layers below it.
const LAYERS = [
  ['navigation'],
  ['components'],
  ['hooks'],
  ['theme', 'runtime'],
  ['redux'],
  ['diagnostics'],
  ['session'],
  ['clients', 'settings'],
  ['storage'],
  ['text'],
  ['services'],
];
const DOMAIN_FILES = [
  'src/{runtime,redux,diagnostics,session,clients,settings,storage,text}/**',
  'src/services/*.ts',
  'src/services/sharing/**',
];

const toPaths = directories => directories.map(name => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Import only from the same layer or a lower one.',
}));

module.exports = defineConfig([
  globalIgnores(['android/', 'build/', '**/dist/', '**/.expo/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./index.ts', './src'],
              from: ['./dev', './e2e', './tests'],
              message: 'The release must work without dev/, e2e/ and tests/.',
            },
            {
              target: toPaths(LAYERS.slice(0, -1).flat()),
              from: ['./src/services/android', './modules'],
              message: 'Reach Android through PlatformServices.',
            },
          ],
        },
      ],
    },
  },
  {
    files: DOMAIN_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {paths: ['react', 'react-native', 'react-redux']},
      ],
      // JavaScript timers stop while the app is in the background.
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval'],
    },
  },
]);
