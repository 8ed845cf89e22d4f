import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
  { ignores: ['dist', 'src/db/tables.d.ts'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked, importX.flatConfigs.typescript],
    languageOptions: { parserOptions: { projectService: true } },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { zones: [{ target: 'src', from: ['dev', 'tests', 'bench', 'scripts'] }] },
      ],
    },
  },
);
