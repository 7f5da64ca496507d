const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.spec.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];

/** Each directory of src/, and the paths in src/ that it may import besides itself. */
const ALLOWED_IMPORTS = {
  types: [],
  lib: ['types'],
  adapters: ['types', 'lib'],
  stores: ['types', 'lib'],
  components: ['types', 'lib'],
  'components/ui': [],
  screens: ['types', 'lib', 'components', 'stores/store-hooks.ts', 'navigation/routes.ts'],
};

const IMPORT_ZONES = [
  { target: './src', from: ['./dev', './test', './e2e', './benchmarks', './scripts'] },
  { target: './src/!(adapters)/**', from: './modules' },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedPaths],
  })),
];

const BARREL_IMPORTS = ['lucide-react-native', '@expo-google-fonts/space-grotesk', 'date-fns'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import a subpath: Metro bundles every export of a barrel module.',
  }),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/{types,lib}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            { regex: '^@?(react|expo)', message: 'src/types and src/lib are plain TypeScript.' },
          ],
        },
      ],
    },
  },
]);
