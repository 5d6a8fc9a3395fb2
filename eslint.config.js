import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { folders } from './scripts/folder-order.js';

const SOURCE = [
  '{apps,packages}/*/src/**/*.{ts,tsx}',
  'apps/mobile/{app,components,features,lib}/**/*.{ts,tsx}',
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', '**/test-results/', '**/uniwind-types.d.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: SOURCE,
    plugins: { folders },
    languageOptions: { parserOptions: { projectService: true } },
    rules: { 'folders/one-way': 'error', '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['apps/{mobile,console}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Metro, Babel and Jest load their configuration and mocks as CommonJS.
    files: ['apps/mobile/**/*.js', 'apps/mobile/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
