import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Imports go one way: routes, features, controls, lib, core. `above` matches what the layer's `files` may not import. */
const layer = (files, above, message) => ({
  files: [files],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-syntax': [
      'error',
      {
        selector: `:matches(ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration)[source.value=${String(above).replaceAll('\\/', '\\x2F')}]`,
        message,
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/ios', 'mobile/android', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }] },
  },
  {
    files: ['**/*.js', 'mobile/test/**', '**/*.test.tsx'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{core,server,mobile}/src/**/*.{ts,tsx}', 'mobile/app/**/*.tsx'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['mobile/{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', '@expo-google-fonts/inter'].map((name) => ({
            name,
            message: 'Import one icon or one weight: the index adds megabytes to the bundle.',
            allowTypeImports: true,
          })),
        },
      ],
    },
  },
  layer(
    'core/src/**',
    /^(\.\.\/)+(mobile|server)\/|^(@\/|node:|react|expo)/,
    'The core has no I/O and imports neither side.',
  ),
  layer('server/src/**', /\/mobile\//, 'The server shares code with the app through the core.'),
  layer(
    'mobile/src/**',
    /^(\.\.\/){2,}app\/|^(\.\.\/)+server\//,
    'A feature imports no route, and nothing of the server.',
  ),
  layer(
    'mobile/src/components/navigation/**',
    /^(@\/components\/|\.\.\/)(?!controls\/)/,
    'Navigation imports no feature.',
  ),
  layer(
    'mobile/src/components/controls/**',
    /^(@\/components\/|\.\.\/)(?!controls\/)/,
    'A control imports no feature.',
  ),
  layer('mobile/src/lib/**', /(^@|\.\.)\/(components|app|server)\//, 'lib imports no component.'),
);
