import {spawn} from 'node:child_process'
import {once} from 'node:events'
import {cp, mkdtemp, rm, symlink, writeFile} from 'node:fs/promises'
import {tmpdir} from 'node:os'
import {dirname, join} from 'node:path'
import {createInterface} from 'node:readline'

export interface Served {
  url: string
  stop: () => Promise<void>
}

/** Starts `roadside demo --memory` on a free port. `command` is what Node runs. */
export async function startDemo(command: string[], {env = {}, port = 0} = {}): Promise<Served> {
  const child = spawn(process.execPath, [...command, 'demo', '--memory', '--port', String(port)], {
    env: {...process.env, ...env},
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const exited = once(child, 'exit')
  const url = await new Promise<string>((resolve, reject) => {
    createInterface({input: child.stdout}).on('line', (line) => {
      const address = /running at (\S+)/.exec(line)?.[1]
      if (address) resolve(address)
    })
    void exited.then(() => reject(new Error('The demo server did not start.')))
  })
  const stop = async () => {
    child.kill()
    await exited
  }
  return {url, stop}
}

/** Starts the demo from a copy of the package at the full path `cli`, once `change` has edited its web build. */
export async function startChangedDemo(
  cli: string,
  change: (web: string) => Promise<void>,
  env = {}
): Promise<Served & {web: string}> {
  const root = await mkdtemp(join(tmpdir(), 'roadside-'))
  const web = join(root, 'dist/web')
  await cp(dirname(cli), join(root, 'dist'), {recursive: true})
  await symlink(join(cli, '../../node_modules'), join(root, 'node_modules'))
  await writeFile(join(root, 'package.json'), '{"type": "module"}')
  await change(web)
  const {url, stop} = await startDemo([join(root, 'dist/cli.js')], {env})
  return {url, web, stop: () => stop().then(() => rm(root, {recursive: true}))}
}
