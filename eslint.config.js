import expo from 'eslint-config-expo/flat.js'
import prettier from 'eslint-config-prettier'
import {defineConfig} from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const TESTS = ['**/__tests__/**', 'e2e/**']

// The app's layers, from the top. Each imports only from itself and those after it.
const LAYERS = ['app', 'forms', 'components', 'hooks', 'stores', 'lib']

// These only draw, lay out or follow a finger, and work alike on every platform.
const DRAWING_LIBRARIES = ['gesture-handler', 'qrcode-svg', 'safe-area-context', 'svg']
const NATIVE_MODULES = {
  regex: `^(@?expo|@react-native|react-native-(?!(${DRAWING_LIBRARIES.join('|')})$))`,
  message: 'Native modules are imported only in lib/device.',
}
const HEAVY_IMPORTS = {
  regex: '^(zod|date-fns|@expo/vector-icons(/MaterialCommunityIcons)?)$',
  message: 'This entry bundles the whole library. Use zod/mini, date-fns/<function> or ui/Icon.',
}
const BELGRADE_TIMES = {
  regex: '^@roadside/core/format$',
  importNames: ['formatTime', 'formatDayAndTime', 'formatMoment'],
  message: 'The app shows times on the phone’s clock: use useFormat or lib/phoneTime.',
}
const OWN_LISTENER = {
  regex: '^react-i18next$',
  message: 'App follows the language for all: use hooks/useTranslate.',
}
const OWNERLESS_STORE = {
  regex: '^zustand$',
  message: 'A store declares its owner: use memoryStore, storedRecord or storedList.',
}
const NOT_THE_APP = {
  group: ['@roadside/mobile*', '**/mobile/**'],
  message: 'Share it through core.',
}
// It lists what is allowed, so that a new feature is covered from its first day.
const API_FEATURES = {
  regex: String.raw`^(\.\./)+(?!(\.\.|http|db|settings)/|(operatorError|paths|services|package\.json)$)`,
  message: 'http/, db/ and settings/ lie below the features, and import none.',
}
const STAFF_ONLY = {
  group: ['@roadside/core/content/**'],
  message: 'The editable shapes of content stay out of the drivers’ bundles. Use contract/.',
}
const NOT_THE_API = {group: ['@roadside/api*', '**/api/src/**'], message: 'Share it through core.'}

const NOT_THE_CONSOLE = {
  group: ['@roadside/staff*', '**/staff/src/**'],
  message: 'Share it through core.',
}

const forbidImports = (...patterns) => ({'no-restricted-imports': ['error', {patterns}]})
const layersAbove = (layer) => ({
  regex: `^(@|(.*/)?\\.\\.)/(${LAYERS.slice(0, LAYERS.indexOf(layer)).join('|')})(/|$)`,
  message: `Imports run one way: ${LAYERS.join(' > ')}.`,
})
/** Also covers `require()` and `import()`, which no-restricted-imports does not see. */
const forbidInApp = (...patterns) => ({
  ...forbidImports(
    ...patterns,
    BELGRADE_TIMES,
    HEAVY_IMPORTS,
    NOT_THE_API,
    NOT_THE_CONSOLE,
    OWN_LISTENER,
    STAFF_ONLY
  ),
  'no-restricted-syntax': [
    'error',
    ...patterns.map(({regex, message}) => ({
      selector: `:matches(ImportExpression, CallExpression[callee.name='require']) > Literal[value=/${regex.replaceAll('/', '\\x2F')}/]`,
      message,
    })),
  ],
})
const missingFromHermes = (names) => ({...names, message: 'Hermes does not have it.'})

export default defineConfig([
  {ignores: ['**/dist/', '**/.expo/', 'mobile/generated/', '**/test-results/', '.data/']},
  expo,
  {files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended]},
  prettier,
  {settings: {react: {version: '19.2'}}},
  {
    rules: {
      // tsc checks these, and far faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {files: ['**/*.{js,mjs,cjs}'], languageOptions: {globals: globals.node}},
  {files: ['mobile/__tests__/**'], languageOptions: {globals: globals.jest}},
  {
    files: ['mobile/**'],
    // Metro finds assets, and Jest its doubles, through require.
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['e2e/**', 'api/**', 'bench/**'],
    rules: {'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off'},
  },
  {
    files: ['core/src/**', 'mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'Segmenter', 'ListFormat'].map((property) =>
          missingFromHermes({object: 'Intl', property})
        ),
        missingFromHermes({property: 'toSorted'}),
        missingFromHermes({object: 'crypto', property: 'randomUUID'}),
        {property: 'localeCompare', message: 'Slow on Hermes: reuse one Intl.Collator.'},
      ],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      ...forbidImports(HEAVY_IMPORTS, {
        group: ['node:*', 'react*', 'expo*', '@roadside/*', '**/mobile/**', '**/api/**'],
        message: 'core is pure: no React, Node or I/O.',
      }),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Time is passed into a rule, never read inside it.',
        },
      ],
    },
  },
  {files: ['api/src/**'], rules: forbidImports(NOT_THE_APP, NOT_THE_CONSOLE)},
  {files: ['staff/src/**'], rules: forbidImports(NOT_THE_APP, NOT_THE_API)},
  {files: ['api/src/{http,db,settings}/**'], rules: forbidImports(NOT_THE_APP, API_FEATURES)},
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: forbidInApp(NATIVE_MODULES, OWNERLESS_STORE),
  },
  ...LAYERS.slice(1).map((layer) => ({
    files: [`mobile/${layer}/**`],
    rules: forbidInApp(
      NATIVE_MODULES,
      layersAbove(layer),
      ...(layer === 'lib' ? [] : [OWNERLESS_STORE])
    ),
  })),
  {
    files: ['mobile/{styles,translations}/**'],
    rules: forbidInApp(NATIVE_MODULES, layersAbove('lib')),
  },
  {files: ['mobile/lib/device/**'], rules: forbidInApp(layersAbove('lib'))},
  {files: ['mobile/app.config.ts'], rules: forbidInApp()},
])
