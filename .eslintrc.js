const TEST_FILES = ['*.test.ts', '*.test.tsx'];

// A directory under src/ imports only from the layers listed after its own.
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['stores'],
  ['api', 'services', 'domain'],
];

const toPaths = (directories) => directories.map((name) => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toPaths(directories),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  message: `Imports point one way: ${LAYERS.join(' > ')}.`,
}));

const nativeZone = {
  target: ['./src/*.{ts,tsx}', './src/!(native)/**'],
  from: './src/native',
  message: 'Only entry points import src/native; <App> receives adapters.',
};

const developmentZone = {
  target: './src',
  from: ['./dev', './test'],
  message: 'Release code does not import dev/ or test/.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  reportUnusedDisableDirectives: true,
  ignorePatterns: [
    '!.eslintrc.js',
    '/android/',
    '/build/',
    '/coverage/',
    '/ios/',
    '/server/',
    '/test-results/',
    '/vendor/',
    'generated/',
    '*.generated.ts',
  ],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        alphabetize: { order: 'asc', caseInsensitive: true },
        groups: ['builtin', 'external', 'parent', 'sibling', 'index'],
        'newlines-between': 'never',
      },
    ],
    'no-console': 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        // It rejects MobX's `const Name = observer(function Name() {})`.
        '@typescript-eslint/no-shadow': 'off',
        'no-undef': 'off',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [...layerZones, nativeZone, developmentZone],
          },
        ],
      },
    },
    {
      // Command-line tools print their results.
      files: ['scripts/**', 'dev/stack/**', '*.bench.*'],
      rules: { 'no-console': 'off' },
    },
  ],
};
