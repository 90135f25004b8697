import type {Services} from '../services'
import type {Lane} from './jobs'

const POLL_MS = 500

/** How many jobs of a lane one server runs at once. */
const RUNNERS: Record<Lane, number> = {payments: 1, links: 3, receipts: 3, unhurried: 2}

/** Runs due jobs until the returned function is called, which waits for those under way. */
export function startWorker({jobs, log}: Services): () => Promise<void> {
  const lanes = (Object.keys(RUNNERS) as Lane[]).map((lane) => ({
    lane,
    runners: new Set<Promise<void>>(),
  }))
  let stopped = false
  let isFailing = false

  async function drain(lane: Lane): Promise<void> {
    try {
      while (!stopped && (await jobs.runNext(lane)));
      isFailing = false
    } catch (err) {
      if (!isFailing) log.warn({err}, 'jobs are out of reach')
      isFailing = true
    }
  }

  const timer = setInterval(() => {
    for (const {lane, runners} of lanes) {
      if (runners.size >= RUNNERS[lane]) continue
      const runner = drain(lane).finally(() => runners.delete(runner))
      runners.add(runner)
    }
  }, POLL_MS)

  return async () => {
    stopped = true
    clearInterval(timer)
    await Promise.all(lanes.flatMap(({runners}) => [...runners]))
  }
}
