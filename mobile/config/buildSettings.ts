import {DEMO_CENTER, type Center} from '@roadside/core/contract/config'
import {
  readCenter,
  readEnvironment,
  rule,
  type Environment,
  type Reader,
} from '@roadside/core/settings'
import * as z from 'zod/mini'

export interface BuildSettings {
  /** Absent only in development and demos, where the app looks for the API on Metro's machine. */
  apiUrl: string | undefined
  center: Center
  demo: boolean
  bundleIds: {android: string; ios: string}
  buildNumber: number
  mapsKeys: {android: string | undefined; ios: string | undefined}
}

export const CENTER_NUMBERS = ['CENTER_SMS_NUMBER', 'CENTER_PHONE_NUMBER']
export const SETTING_NAMES = [
  'ROADSIDE_DEMO',
  'API_URL',
  ...CENTER_NUMBERS,
  'CENTER_INTERNATIONAL_NUMBER',
  'ANDROID_PACKAGE',
  'IOS_BUNDLE_ID',
  'BUILD_NUMBER',
  'GOOGLE_MAPS_ANDROID_KEY',
  'GOOGLE_MAPS_IOS_KEY',
]
const BUNDLER_FLAGS = ['EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH', 'EXPO_UNSTABLE_TREE_SHAKING']

const matching = (pattern: RegExp, error: string): z.ZodMiniString<string> =>
  z.string().check(z.regex(pattern, error))
const withoutSlash = z.overwrite<string>((url) => url.replace(/\/$/, ''))

const anyOrigin = matching(/^https?:\/\/[^\s/]+\/?$/, 'must be an address with no path').check(
  withoutSlash
)
const secureOrigin = matching(
  /^https:\/\/[^\s/]+\/?$/,
  'must be an https address with no path'
).check(withoutSlash)
const wholeNumber = matching(/^[1-9]\d{0,8}$/, 'must be a whole number from 1')

const DEMO_BUNDLE_ID = 'rs.example.roadside'
const androidPackage = matching(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must look like rs.association.app')
const iosBundleId = matching(/^[a-z][a-z\d-]*(\.[a-z\d-]+)+$/i, 'must look like rs.association.app')
// A store never lets an app change its id, and Google Play refuses com.example.
const isOwnId = rule(
  (id) => id !== DEMO_BUNDLE_ID && !id.startsWith('com.example.'),
  "is an example, and must be the association's own"
)

type Kind = 'development' | 'demo' | 'release'

function readAs(kind: Kind, read: Reader): BuildSettings {
  const demo = kind === 'demo' || (kind === 'development' && !read.hasAny(...CENTER_NUMBERS))
  const readId = (name: string, shape: z.ZodMiniString<string>): string =>
    kind === 'release'
      ? read.required(name, shape.check(isOwnId))
      : (read.optional(name, shape) ?? DEMO_BUNDLE_ID)
  // Android blocks http in all but a development build.
  const origin = kind === 'development' ? anyOrigin : secureOrigin
  return {
    apiUrl: read[kind === 'release' ? 'required' : 'optional']('API_URL', origin),
    center: demo ? DEMO_CENTER : readCenter(read),
    demo,
    bundleIds: {
      android: readId('ANDROID_PACKAGE', androidPackage),
      ios: readId('IOS_BUNDLE_ID', iosBundleId),
    },
    buildNumber: Number(read.optional('BUILD_NUMBER', wholeNumber) ?? 1),
    mapsKeys: {
      android: read.optional('GOOGLE_MAPS_ANDROID_KEY', z.string()),
      ios: read.optional('GOOGLE_MAPS_IOS_KEY', z.string()),
    },
  }
}

/**
 * Only Expo's development commands set NODE_ENV=development. Gradle and Xcode embed these settings
 * with it unset, also around a bundle kept from an earlier build, and must fail without real ones.
 * ROADSIDE_DEMO=1 always gives the demo's numbers, and that app says so in its name and on Help.
 */
export function readBuildSettings(env: Environment): BuildSettings {
  const kind =
    env.ROADSIDE_DEMO === '1' ? 'demo' : env.NODE_ENV === 'development' ? 'development' : 'release'
  return readEnvironment(env, (read) => readAs(kind, read))
}

/** The same for a build that is handed out, which also refuses what would be a surprise in it. */
export function readReleaseSettings(env: Environment): BuildSettings {
  return readEnvironment(env, (read) => {
    const refuse = (names: string[], reason: string): void =>
      names.forEach((name) => read.optional(name, z.string().check(rule(() => false, reason))))
    refuse(BUNDLER_FLAGS, 'must be unset: the bundle would not be the one that is tested')
    if (env.ROADSIDE_DEMO !== '1') return readAs('release', read)

    refuse(CENTER_NUMBERS, 'must be unset with ROADSIDE_DEMO=1: a demo reaches no center')
    read.required('API_URL', z.string())
    return readAs('demo', read)
  })
}
