import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'src/ must not import from dev/.' };

const DEVICE_LIBRARY_IMPORTS = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-firebase/*',
    'expo',
    'expo-*',
    '!expo-image',
    'react-native-app-auth',
    'react-native-bootsplash',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-modal-datetime-picker',
    'react-native-nitro-*',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Device libraries are imported only in src/platform/native/. Use getPlatform().',
};

const NATIVE_PLATFORM_IMPORTS = {
  regex: 'platform/native/',
  message: 'Only index.js imports native implementations. Use getPlatform().',
};

const ICON_BARREL_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/<name>; Metro would bundle every icon.',
};

const STRING_OUTSIDE_TEXT = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$|^Paragraph$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
  message: 'React Native renders a string only inside Text.',
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/build/', '**/test-results/', '.data/', 'frontend/{ios,android}/']),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['frontend/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{contracts,backend,frontend}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
    },
  },
  {
    files: ['frontend/{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['frontend/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'frontend/src/platform/native/**'],
    rules: {
      'no-restricted-syntax': ['error', STRING_OUTSIDE_TEXT],
      'no-restricted-imports': [
        'error',
        {
          paths: [ICON_BARREL_IMPORT],
          patterns: [DEV_IMPORTS, DEVICE_LIBRARY_IMPORTS, NATIVE_PLATFORM_IMPORTS],
        },
      ],
    },
  },
);
