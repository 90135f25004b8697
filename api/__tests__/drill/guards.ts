import {mkdir, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises'
import {join} from 'node:path'

import {bundleServer} from '../../../scripts/build/server'
import {ROOT} from '../../../scripts/shell'

/** What to cut from the drill's own copy of the server, to see whether the drill notices. */
export const GUARDS = {
  'forward-only': {'cli.js': /if \(!isOpen\d*\(payment\d*\)\) return void 0;/},
  'automatic-refund': {'cli.js': /(?<=(approved|captured): )"refund"/g, by: '"none"'},
  'settling-job': {'cli.js': /jobs\d*\.every\("sweep-payments".*/},
  'buyer-lock': {
    'cli.js': /(?<=userId \? await tx\.select\(\)\.from\(users\).*)\.for\("update"\)/,
    'migrations/0000_initial.sql': /(?<=CREATE )UNIQUE(?= INDEX "payments_one_)/g,
  },
} satisfies Record<string, Record<string, RegExp | string>>
export type Guard = keyof typeof GUARDS

/** The production bundle, in a folder from which the libraries that it leaves out still resolve. */
export async function buildServer(without?: Guard) {
  const cache = join(ROOT, 'node_modules/.cache')
  await mkdir(cache, {recursive: true})
  const folder = await mkdtemp(join(cache, 'drill-'))
  await bundleServer(folder)
  await writeFile(join(folder, 'package.json'), '{"type": "module"}')
  // `serve` reads both web builds at start, and the drill has no use for the real ones.
  for (const build of ['web', 'staff']) await mkdir(join(folder, build))
  await writeFile(join(folder, 'web/index.html'), '')

  const {by = '', ...cuts}: Record<string, RegExp | string> = without ? GUARDS[without] : {}
  for (const [file, pattern] of Object.entries(cuts)) {
    const whole = await readFile(join(folder, file), 'utf8')
    const cut = whole.replace(pattern, String(by))
    if (cut === whole) throw new Error(`${file} no longer holds ${pattern}`)
    await writeFile(join(folder, file), cut)
  }
  return {cli: join(folder, 'cli.js'), close: () => rm(folder, {recursive: true})}
}
