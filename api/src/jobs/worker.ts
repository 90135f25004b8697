import type {Services} from '../services'

const POLL_MS = 500
/** Several, so that a slow mail server does not hold up a payment. */
const MAX_RUNNERS = 4

/** Runs due jobs until the returned function is called, which waits for those under way. */
export function startWorker({jobs, log}: Services): () => Promise<void> {
  const runners = new Set<Promise<void>>()
  let stopped = false

  async function drain(): Promise<void> {
    while (!stopped && (await jobs.runNext()));
  }

  const timer = setInterval(() => {
    if (runners.size >= MAX_RUNNERS) return
    const runner = drain()
      .catch((err: unknown) => log.warn({err}, 'jobs are out of reach'))
      .finally(() => runners.delete(runner))
    runners.add(runner)
  }, POLL_MS)

  return async () => {
    stopped = true
    clearInterval(timer)
    await Promise.all(runners)
  }
}
