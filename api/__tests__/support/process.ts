import {spawn} from 'node:child_process'
import {once} from 'node:events'

import {apiClient} from './client'

/** The production bundle, which globalSetup.ts builds. It starts several times faster than the source. */
const BUILT = [process.env.TEST_CLI ?? '']

/** All that `roadside serve` requires, except DATABASE_URL and SMTP_URL. */
export const PRODUCTION_ENV = {
  PUBLIC_URL: 'https://app.example.com',
  TRUSTED_PROXIES: '127.0.0.1',
  MAIL_FROM: 'help@example.com',
  CENTER_SMS_NUMBER: '0000',
  CENTER_PHONE_NUMBER: '0001',
  CENTER_INTERNATIONAL_NUMBER: '+381110000002',
}

/** Runs the command line in a process of its own, with only the given environment. */
export function roadside(args: string[], env: Record<string, string> = {}, entry = BUILT) {
  const child = spawn(process.execPath, [...entry, ...args], {env})
  const leaveNoOrphan = () => child.kill('SIGKILL')
  process.once('exit', leaveNoOrphan)
  child.once('exit', () => process.off('exit', leaveNoOrphan))
  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => {
      output += chunk
      child.emit('output')
    })
  }
  const exitCode = once(child, 'close').then(([code]) => code)

  return {
    pid: child.pid,
    exitCode,
    output: () => output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal)
      return exitCode
    },
    async printed(pattern: RegExp) {
      while (!pattern.test(output)) {
        const hasEnded = await Promise.race([
          once(child, 'output').then(() => false),
          exitCode.then(() => true),
        ])
        if (hasEnded) throw new Error(`Ended before printing ${pattern}:\n${output}`)
      }
      return pattern.exec(output)!
    },
  }
}

/** Starts `serve` or `demo` on a free port, and waits until it listens. */
export async function startProcess(args: string[], env?: Record<string, string>, entry?: string[]) {
  const running = roadside([...args, '--port=0'], env, entry)
  const [, url = ''] = await running.printed(/(?:listening|running) at (http:[\w/.:]+)["\n]/)
  return {...running, url, guest: apiClient(() => url)}
}
