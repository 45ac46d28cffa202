const FEATURES = [
  'auth',
  'cards',
  'expenses',
  'home',
  'profile',
  'projects',
  'reports',
  'sync',
  'timesheets',
  'users',
];

// Each layer may import only the ones after it.
const LAYERS = ['./src/app', './src/features', './src/shared', './src/store', './src/services'];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({target, from: LAYERS.slice(0, index + 1)})),
  ...FEATURES.map(name => ({
    target: [
      './src/app',
      ...FEATURES.filter(other => other !== name).map(other => `./src/features/${other}`),
    ],
    from: `./src/features/${name}`,
    except: ['./index.ts'],
    message: 'Use a feature through its index.',
  })),
  {target: [...LAYERS, './App.tsx'], from: './src/native', message: 'index.js hands these in.'},
  {target: ['./domain', './server'], from: './src'},
  {target: ['./domain', './src'], from: './server'},
  {
    target: ['./index.js', './App.tsx', './src', './domain', './server'],
    from: ['./dev', './test', './bench'],
    message: 'Nothing that ships may depend on tooling.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/test-results', '/vendor'],
  rules: {
    'import/no-restricted-paths': ['error', {zones}],
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'no-void': ['error', {allowAsStatement: true}],
    'react-native/no-color-literals': 'error',
  },
  settings: {'import/ignore': ['node_modules']},
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['src/**', 'domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {name: 'date-fns', message: "Use 'date-fns/NAME', or the phone loads every function."},
        ],
      },
    },
    {files: ['*.test.*', 'test/**'], env: {jest: true, node: true}},
    {files: ['*.test.*'], rules: {'import/no-restricted-paths': 'off'}},
  ],
};
