import {createHash} from 'node:crypto'
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import {join} from 'node:path'

export interface Part {
  name: string
  /** The files and folders that it is made from. */
  sources: string[]
  /** Whatever else changes the result. */
  variant?: string
  outputs: string[]
  build(): Promise<void>
}

const STAMPS = 'dist/.stamps'
const NOT_A_SOURCE =
  /^(node_modules|dist|__tests__|\.expo|generated|coverage|android|ios)$|\.tsbuildinfo$/

function filesIn(path: string): string[] {
  if (!existsSync(path)) return []
  if (!statSync(path).isDirectory()) return [path]
  return readdirSync(path)
    .filter((name) => !NOT_A_SOURCE.test(name))
    .sort()
    .flatMap((name) => filesIn(join(path, name)))
}

function fingerprint({sources, variant = ''}: Part): string {
  const hash = createHash('sha256').update(variant)
  for (const file of sources.flatMap(filesIn)) hash.update(file).update(readFileSync(file))
  return hash.digest('hex')
}

/** Goes by content, because a checkout or a pull changes file times and nothing else. */
export async function buildIfStale(part: Part): Promise<void> {
  const stamp = join(STAMPS, part.name)
  const current = fingerprint(part)
  const isBuilt = [stamp, ...part.outputs].every(existsSync)
  if (isBuilt && readFileSync(stamp, 'utf8') === current) return

  console.error(`Building the ${part.name}`)
  for (const path of [stamp, ...part.outputs]) rmSync(path, {recursive: true, force: true})
  mkdirSync(STAMPS, {recursive: true})
  await part.build()
  writeFileSync(stamp, current)
}
