import {spawn} from 'node:child_process'
import {once} from 'node:events'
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
