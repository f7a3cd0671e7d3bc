import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

/** From the top of the app down. A directory may import only from its own layer and the layers after it. */
const LAYERS = [['screens'], ['components'], ['data', 'hooks'], ['context'], ['api', 'services', 'lib', 'theme']];

const toSourcePath = (directory) => `mobile/src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: ['navigation', ...LAYERS.slice(0, index + 1).flat()].map(toSourcePath),
  message: 'A layer does not import from the layers above it.',
}));

// The server has its own configuration.
export default defineConfig(
  globalIgnores(['server', '**/dist', '**/.expo', 'mobile/src/api/generated', 'screenshots', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' }],
    },
  },
  {
    files: ['mobile/{index.ts,src/**,dev/**}'],
    ignores: ['**/*.test.*', '**/*.json'],
    rules: {
      ...typescriptConfigs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // React Navigation's route types are registered by extending an interface in a global namespace.
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones,
            { target: 'mobile/src/screens', from: 'mobile/src/navigation', except: ['routes.ts'] },
            {
              target: ['mobile/src', 'mobile/index.ts'],
              from: ['mobile/dev', 'mobile/test'],
              message: 'Production code imports only from src/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'process'],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Browser differences belong in mobile/dev.' },
      ],
    },
  },
);
