import {fileURLToPath} from 'node:url'

/** The build defines this; the bundle lies beside its files, and the source one folder below. */
export const isBundled = process.env.ROADSIDE_BUNDLED === 'true'

/** Where a file of `api/migrations` or `api/assets` is, in the checkout and in the package. */
export function packagedPath(relative: string): string {
  return fileURLToPath(new URL(`${isBundled ? './' : '../'}${relative}`, import.meta.url))
}
