const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

module.exports = defineConfig(
  {
    ignores: [
      'server',
      '**/dist',
      '**/.expo',
      'android',
      'ios',
      'test-results',
      'src/api/schema.d.ts',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // TypeScript checks these, and they are slow because they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', '{app,src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import from lucide-react-native/icons/<name>: the package root adds 2 MB.',
            },
          ],
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['index.ts', 'app', 'src'], from: ['dev', 'tests', 'e2e', 'server'] },
            { target: ['src/hooks', 'src/api', 'src/store', 'src/utils'], from: 'src/components' },
          ],
        },
      ],
    },
  },
);
