const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only the layers after it. */
const layers = ['app', 'components', 'hooks', 'context', 'lib', 'constants', 'locales'];

const nativeModules = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-network',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
  'react-native-maps',
  'react-native-pdf',
];

const hermesMessage = 'Hermes does not implement this API.';

function createDirectoryPattern(directories, message) {
  return { regex: `^(@/|\\./|(\\.\\./)+)(${directories.join('|')})/`, message };
}

const developmentPattern = createDirectoryPattern(
  ['dev', 'test', 'e2e', 'server'],
  'Product code imports neither development code nor the server, except through @domain.',
);

function createLayerConfig(layer, layerIndex) {
  const paths = nativeModules.map((name) => ({ name, message: 'Use the adapter in Services.' }));
  paths.push({
    name: 'date-fns',
    allowTypeImports: true,
    message: 'Metro would bundle all of it; import date-fns/<function>.',
  });
  if (layer === 'lib') paths.push({ name: 'react', allowTypeImports: true });
  const upperLayerPattern = createDirectoryPattern(
    ['device', ...layers.slice(0, layerIndex)],
    `${layer}/ may import only the layers after it in: ${layers.join(' > ')}.`,
  );
  return {
    files: [`${layer}/**`],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths, patterns: [developmentPattern, upperLayerPattern] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    'ios',
    'android',
    '**/dist',
    '**/.expo',
    'dev/public',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    // tsc reports what these rules do, and they parse every imported package to do it.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['index.tsx', 'AppRoot.tsx', 'device/**', ...layers.map((layer) => `${layer}/**`)],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [developmentPattern] }],
      'no-restricted-globals': ['error', { name: 'crypto', message: hermesMessage }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: hermesMessage },
        { object: 'Object', property: 'groupBy', message: hermesMessage },
        { object: 'Map', property: 'groupBy', message: hermesMessage },
        { object: 'Intl', property: 'RelativeTimeFormat', message: hermesMessage },
        { object: 'Intl', property: 'ListFormat', message: hermesMessage },
        { object: 'Intl', property: 'DisplayNames', message: hermesMessage },
        { object: 'Intl', property: 'Segmenter', message: hermesMessage },
        { property: 'formatToParts', message: 'Hermes on iOS lacks NumberFormat.formatToParts.' },
      ],
    },
  },
  layers.map(createLayerConfig),
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // These run on Node, where Metro does not inline process.env.
    files: ['app.config.ts', 'bench/**', 'dev/scripts/**', 'dev/seed/**', 'e2e/**', 'scripts/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // jest.mock factories are hoisted above imports, so they load modules with require.
    files: ['test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
