import {DEMO_CENTER, type Center} from '@roadside/core/contract/config'
import {readCenter, readEnvironment, type Environment} from '@roadside/core/settings'
import * as z from 'zod/mini'

export interface BuildSettings {
  /** Absent only in development, where the app looks for the API on Metro's machine. */
  apiUrl: string | undefined
  center: Center
  demo: boolean
  bundleIds: {android: string; ios: string}
  buildNumber: number
  mapsKeys: {android: string | undefined; ios: string | undefined}
}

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
const bundleId = matching(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must look like rs.example.roadside')
const wholeNumber = matching(/^[1-9]\d{0,8}$/, 'must be a whole number from 1')

const DEFAULT_BUNDLE_ID = 'rs.example.roadside'

/**
 * Every release build bundles with NODE_ENV=production, and so fails here without real numbers.
 * Only ROADSIDE_DEMO=1 lets one carry the demo's, and that app says so in its name and on Help.
 */
export function readBuildSettings(env: Environment): BuildSettings {
  return readEnvironment(env, (read) => {
    const isRelease = env.NODE_ENV === 'production' && env.ROADSIDE_DEMO !== '1'
    const demo = !isRelease && !read.hasAny('CENTER_SMS_NUMBER', 'CENTER_PHONE_NUMBER')
    return {
      apiUrl: isRelease
        ? read.required('API_URL', secureOrigin)
        : read.optional('API_URL', anyOrigin),
      center: demo ? DEMO_CENTER : readCenter(read),
      demo,
      bundleIds: {
        android: read.optional('ANDROID_PACKAGE', bundleId) ?? DEFAULT_BUNDLE_ID,
        ios: read.optional('IOS_BUNDLE_ID', bundleId) ?? DEFAULT_BUNDLE_ID,
      },
      buildNumber: Number(read.optional('BUILD_NUMBER', wholeNumber) ?? 1),
      mapsKeys: {
        android: read.optional('GOOGLE_MAPS_ANDROID_KEY', z.string()),
        ios: read.optional('GOOGLE_MAPS_IOS_KEY', z.string()),
      },
    }
  })
}
