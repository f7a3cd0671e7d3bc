import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const INFRASTRUCTURE_DIRECTORIES = ['common', 'config', 'database', 'files', 'mail', 'queue', 'signing'];

export default defineConfig(globalIgnores(['dist', 'dist-dev']), js.configs.recommended, tseslint.configs.strict, {
  files: ['{src,dev,benchmark}/**/*.ts'],
  ignores: ['**/*.spec.ts'],
  extends: [tseslint.configs.recommendedTypeCheckedOnly],
  languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
  plugins: { 'import-x': importX },
  settings: {
    'import-x/extensions': ['.ts'],
    'import-x/resolver-next': [createTypeScriptImportResolver()],
  },
  rules: {
    '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
    '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    '@typescript-eslint/explicit-module-boundary-types': 'error',
    '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
    'import-x/no-cycle': ['error', { ignoreExternal: true }],
    'import-x/no-restricted-paths': [
      'error',
      {
        basePath: import.meta.dirname,
        zones: [
          { target: 'src', from: ['dev', 'test', 'benchmark'], message: 'Production code imports only from src/.' },
          {
            target: INFRASTRUCTURE_DIRECTORIES.map((directory) => `src/${directory}`),
            from: 'src',
            except: INFRASTRUCTURE_DIRECTORIES,
            message: 'Infrastructure modules do not import feature modules.',
          },
        ],
      },
    ],
  },
});
