const FEATURES = [
  'academics',
  'auth',
  'courts',
  'gate',
  'guest',
  'home',
  'identity',
  'profile',
  'tickets',
];

/** Each layer, with the other layers that it may import. */
const ALLOWED_IMPORTS = {
  contract: [],
  'src/di': ['contract'],
  'src/shared': ['contract', 'src/di'],
  'src/features': ['contract', 'src/di', 'src/shared'],
  'src/app': ['contract', 'src/di', 'src/shared', 'src/features'],
  'src/platform': ['contract', 'src/di'],
  functions: ['contract'],
  admin: ['contract', 'functions'],
};
const LAYERS = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: layer,
  from: LAYERS.filter(other => other !== layer && !allowed.includes(other)),
  message: `${layer} may import only [${allowed.join(', ')}].`,
}));

const featureZones = FEATURES.map(feature => ({
  target: [
    'src/app',
    ...FEATURES.filter(other => other !== feature).map(
      other => `src/features/${other}`,
    ),
  ],
  from: `src/features/${feature}`,
  except: ['./index.ts'],
  message: `Import the ${feature} feature through its index.ts.`,
}));

const entryZones = [
  {target: ['App.tsx', 'index.js', 'campus.config.ts'], from: ['dev', 'test']},
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'functions/lib/', '!.*.js'],
  env: {es2022: true},
  settings: {
    'import/resolver': {typescript: {project: 'tsconfig.json'}},
    'import/ignore': ['node_modules'],
    'import/internal-regex': '^@(/|admin/|campus$|contract$|functions/)',
  },
  rules: {
    curly: 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {zones: [...layerZones, ...featureZones, ...entryZones]},
    ],
    'import/order': [
      'error',
      {
        alphabetize: {order: 'asc', caseInsensitive: true},
        groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
        'newlines-between': 'always',
      },
    ],
    'no-nested-ternary': 'error',
    'react/react-in-jsx-scope': 'off',
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      extends: ['plugin:@typescript-eslint/strict'],
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          {fixStyle: 'inline-type-imports'},
        ],
        '@typescript-eslint/no-import-type-side-effects': 'error',
      },
    },
    {
      files: ['test/**', '**/__tests__/**'],
      env: {jest: true},
      rules: {
        '@typescript-eslint/no-require-imports': 'off',
        'import/no-restricted-paths': 'off',
      },
    },
  ],
};
