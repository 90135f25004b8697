import {existsSync, readFileSync} from 'node:fs'

/** How long the process's main thread was ready to run and had no core. Only Linux tells. */
export function starvedMs({pid}: {pid: number | undefined}): number {
  const file = `/proc/${pid}/schedstat`
  return existsSync(file) ? Number(readFileSync(file, 'utf8').split(' ')[1]) / 1e6 : 0
}

/** Reads the milliseconds since now, less those that a busy machine took from the server or the test. */
export function stopwatch(server: {pid: number | undefined}) {
  const read = () => performance.now() - starvedMs(server) - starvedMs(process)
  const started = read()
  return () => read() - started
}

/** For `expect.poll`: long enough for any machine. What must be quick is timed with `stopwatch`. */
export const EVENTUALLY = {timeout: 40_000, interval: 100}
