const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const { dependencies: peers } = require('./bench/package.json');

// Top to bottom: a folder imports only from those after it.
const LAYERS = [
  'device',
  'app',
  'styles',
  'components',
  'hooks',
  'contexts',
  'store',
  'canvas',
  'storage',
  'services',
  'rules',
  'constants',
  'design',
  'types',
];
const SHIPPED = [
  '{index,signpost}.ts',
  'modules/**/*.ts',
  ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
];

const zones = [
  ...LAYERS.slice(1).map((layer, above) => ({
    target: layer,
    from: LAYERS.slice(0, above + 1),
    message: `${layer}/ imports only from the folders below it; see docs/architecture.md.`,
  })),
  { target: 'store', from: 'canvas', message: 'The store loads at launch; Skia must not.' },
  { target: LAYERS.slice(1), from: 'modules', message: 'Reach native code through services/.' },
  {
    target: ['index.ts', 'signpost.ts', 'modules', ...LAYERS],
    from: ['dev', 'test', 'bench'],
    message: 'Stand-ins and sample data never ship.',
  },
];

const ban = (name, importNames, message) => ({ name, importNames, message });
const bannedImports = [
  ban(
    'react-native',
    ['Text', 'TextInput', 'Button'],
    'The font multiplier is 0 in an extension. Use components/ui.',
  ),
  ban(
    'react-native',
    ['Alert', 'ActionSheetIOS', 'Share', 'Modal'],
    'An extension has no window to show it in. Use useDialog or Sheet.',
  ),
  ban(
    'react-native',
    ['KeyboardAvoidingView'],
    "Keyboard frames are zero in an extension. The shell applies the host's overlap.",
  ),
  ban(
    'react-native',
    ['Dimensions', 'useWindowDimensions'],
    'That is the whole screen, not the drawer. Use useMeasuredSize.',
  ),
  ban(
    'react-native',
    ['AppState', 'Linking'],
    'It needs an application object, which an extension lacks. Use the HostBridge.',
  ),
  ban('react-native-screens', ['FullWindowOverlay'], 'An extension has no key window.'),
  ban('react-native-safe-area-context', ['initialWindowMetrics'], 'It is null in an extension.'),
  ban(
    'react-native-gesture-handler',
    ['Text', 'TextInput'],
    'The font multiplier is 0 in an extension. Use components/ui.',
  ),
  ban(
    '@gorhom/bottom-sheet',
    ['BottomSheetTextInput'],
    'A sheet cannot see the keyboard in an extension.',
  ),
  ban(
    '@shopify/react-native-skia',
    ['useFonts', 'useImage'],
    'It crashes in a browser, or never settles for a missing file. Load through canvas/.',
  ),
  ban(
    'expo-sharing',
    ['useIncomingShare', 'getResolvedSharedPayloadsAsync'],
    'It fetches shared links. Use getSharedPayloads.',
  ),
  ban(
    'expo-media-library',
    ['saveToLibraryAsync'],
    'It throws from the root. Import it from /legacy.',
  ),
  ban('expo-contacts', ['getContactsAsync'], 'It throws from the root. Import it from /legacy.'),
  ban('expo-file-system', ['copyAsync'], 'It throws. Use File and Directory.'),
  ban('@expo/vector-icons', undefined, 'The index bundles every icon font. Use Icon.'),
  ban('date-fns', undefined, 'The index bundles every function. Import date-fns/<function>.'),
];
const bannedPatterns = [
  {
    regex: '^@expo-google-fonts/[^/]+$',
    message: 'The index bundles every weight. Import one .ttf.',
  },
];
const restrictImports = (...allowed) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: bannedImports.filter(
        ({ importNames }) => !importNames?.some((name) => allowed.includes(name)),
      ),
      patterns: bannedPatterns,
    },
  ],
});

const OFFLINE = 'Quipsake makes no network call.';
const NOT_IN_HERMES = 'Hermes lacks it, and tsc does not notice.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'bench/results', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: SHIPPED,
    rules: {
      ...restrictImports(),
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: OFFLINE,
        })),
        { name: '__DEV__', message: 'dev/ hands stand-ins in; the app never picks one.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['fetch', 'sendBeacon', 'downloadFileAsync'].map((property) => ({
          property,
          message: OFFLINE,
        })),
        {
          object: 'Intl',
          property: 'Segmenter',
          message: `${NOT_IN_HERMES} Use unicode-segmenter.`,
        },
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: NOT_IN_HERMES })),
        {
          object: 'Keyboard',
          property: 'addListener',
          message: 'Keyboard frames are zero in an extension.',
        },
        {
          object: 'Animated',
          property: 'Text',
          message: 'The font multiplier is 0 in an extension.',
        },
        { property: 'MakeOffscreen', message: 'It leaks GPU contexts. Use Skia.Surface.Make.' },
      ],
    },
  },
  {
    files: ['{app,styles,components,hooks,contexts}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Interface colors live in design/, card colors in constants/.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$|^Span$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'A browser shows text outside <Text>; a phone raises an error.',
        },
      ],
    },
  },
  { files: ['components/ui/{Text,Input}.tsx'], rules: restrictImports('Text') },
  {
    // These run on Android or in the iOS container, never in the extension.
    files: ['device/{share.host,settings.relay,text.scale}.ts'],
    rules: restrictImports('AppState', 'Dimensions'),
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js', 'bench/**/*.check.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['bench/**/*.js'],
    languageOptions: { globals: { probe: 'readonly', scheduler: 'readonly' } },
    // The app's install leaves them out.
    rules: { 'import/no-unresolved': ['error', { ignore: Object.keys(peers) }] },
  },
]);
