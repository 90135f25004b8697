import {spawnSync, type SpawnSyncOptions} from 'node:child_process'
import {fileURLToPath} from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))

/** Runs a command line in the checkout with its output shown, and throws if it fails. */
export function sh(command: string, options: SpawnSyncOptions = {}): void {
  const {status} = spawnSync(command, {shell: true, stdio: 'inherit', cwd: ROOT, ...options})
  if (status !== 0) throw new Error(`Failed: ${command}`)
}
