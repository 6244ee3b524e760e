import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const hermesMessage = 'The app runs src/domain on Hermes, which does not implement this API.';
const purityMessage = 'src/domain has no I/O, clock or randomness; pass the value in.';

export default defineConfig([
  globalIgnores(['dist']),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(@/|@domain/|(\\.\\./)+(app|components|constants|context|dev|device|hooks|lib|locales)/)',
              message: 'The server imports nothing outside server/.',
            },
          ],
        },
      ],
    },
  },
  {
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['test/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|big\\.js$|stdnum($|/)|extenso$)',
              message: 'src/domain imports only its own modules, big.js, stdnum and extenso.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['process', 'Buffer', 'crypto', 'fetch', 'console', 'setTimeout'].map((name) => ({
          name,
          message: purityMessage,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: purityMessage },
        { object: 'Math', property: 'random', message: purityMessage },
        { property: 'toSorted', message: hermesMessage },
        { property: 'formatToParts', message: hermesMessage },
        { property: 'groupBy', message: hermesMessage },
        { object: 'Intl', property: 'RelativeTimeFormat', message: hermesMessage },
        { object: 'Intl', property: 'ListFormat', message: hermesMessage },
        { object: 'Intl', property: 'PluralRules', message: hermesMessage },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: purityMessage,
        },
      ],
    },
  },
]);
