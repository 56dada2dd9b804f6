import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

// From the top layer down. A layer imports values only from the layers below it.
const LAYERS = ['navigation', 'screens', 'hooks', 'store', 'services'];
const LEAF_DIRECTORIES = ['utils', 'schemas', 'config', 'theme', 'i18n'];

// Their root modules pull every font or function into the bundle.
const SUBPATH_ONLY_PACKAGES = [
  '@expo/vector-icons',
  '@expo-google-fonts/manrope',
  'date-fns',
];

function restrictImports(files, forbiddenLayers) {
  const patterns = [
    {
      regex: '^[./]+/(dev|test)(/|$)',
      message: 'Production code must not import from dev/ or test/.',
    },
    ...forbiddenLayers.map((layer) => ({
      regex: `^(\\.\\./)+${layer}(/|$)`,
      allowTypeImports: true,
      message: `This layer may import only types from src/${layer}.`,
    })),
  ];
  const paths = SUBPATH_ONLY_PACKAGES.map((name) => ({
    name,
    allowTypeImports: true,
    message: `Import ${name} by subpath.`,
  }));
  return {
    files,
    ignores: ['src/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/.cache/',
    '**/.expo/',
    '**/dist/',
    'android/',
    'ios/',
    'coverage/',
    'server/',
    'src/services/api/schema.d.ts',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: {
      'react-hooks': reactHooks,
      'simple-import-sort': simpleImportSort,
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['index.ts', 'App.tsx'], []),
  ...LAYERS.map((layer, index) =>
    restrictImports([`src/${layer}/**`], LAYERS.slice(0, index))
  ),
  restrictImports(['src/components/**'], LAYERS),
  restrictImports(
    LEAF_DIRECTORIES.map((directory) => `src/${directory}/**`),
    [...LAYERS, 'components']
  )
);
