const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const UI_LIBRARIES = '^(react$|react-native|expo|@expo|@react-navigation|lucide)';
const NATIVE_ONLY_LIBRARIES =
  '^(expo-(calendar|camera|document-picker|file-system|haptics|image-|local|network|notifications|screen-capture|secure-store|sharing|speech|sqlite)|react-native-(pdf|quick|document-scanner))';

/** The directories that each shipped directory may import, and the libraries that it may not. */
const LAYERS = {
  models: { allowed: [], forbiddenLibraries: UI_LIBRARIES },
  core: { allowed: ['models'], forbiddenLibraries: UI_LIBRARIES },
  store: { allowed: ['core', 'models'], forbiddenLibraries: UI_LIBRARIES },
  styles: { allowed: ['models'], forbiddenLibraries: NATIVE_ONLY_LIBRARIES },
  context: { allowed: ['store', 'styles', 'core', 'models'], forbiddenLibraries: NATIVE_ONLY_LIBRARIES },
  components: {
    allowed: ['context', 'store', 'styles', 'core', 'models'],
    forbiddenLibraries: NATIVE_ONLY_LIBRARIES,
  },
  app: {
    allowed: ['components', 'context', 'store', 'styles', 'core', 'models'],
    forbiddenLibraries: NATIVE_ONLY_LIBRARIES,
  },
  modules: { allowed: ['core', 'models'] },
  device: { allowed: ['modules', 'core', 'models'] },
};

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes or React Native does not implement it.' }));

const NON_TEXT_ELEMENT = ':matches(JSXFragment, JSXElement:not([openingElement.name.name=/Text$/]))';
const TEXT_OUTSIDE_TEXT_COMPONENT = {
  selector: `${NON_TEXT_ELEMENT} > JSXText[value=/\\S|^ +$/], ${NON_TEXT_ELEMENT} > JSXExpressionContainer > :matches(Literal, TemplateLiteral)`,
  message: 'Text outside a Text component is an error on a phone, but not in the preview.',
};

function createLayerConfig([directory, { allowed, forbiddenLibraries }]) {
  const patterns = [
    {
      regex: `^@/(?!(${[directory, ...allowed].join('|')})/)`,
      message: `${directory}/ may import only: ${allowed.join(', ')}.`,
    },
    { regex: '^\\.\\./\\.\\./|^\\.\\./(dev|test)/', message: 'Use the @/ alias.' },
    {
      regex: '^(node:|lucide-react-native$|date-fns$)',
      allowTypeImports: true,
      message: 'Import a subpath, and no Node module.',
    },
    ...(forbiddenLibraries
      ? [{ regex: forbiddenLibraries, allowTypeImports: true, message: 'Use a port.' }]
      : []),
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-globals': ['error', 'Buffer', 'process', 'window', 'document', 'crypto', '__DEV__'],
      'no-restricted-syntax': ['error', TEXT_OUTSIDE_TEXT_COMPONENT],
      'no-console': 'error',
    },
  };
}

module.exports = defineConfig([
  { ignores: ['dev/public/vendor/', '**/.expo/', 'dist/', 'ios/', 'android/'] },
  expoConfig,
  {
    rules: {
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...Object.entries(LAYERS).map(createLayerConfig),
]);
