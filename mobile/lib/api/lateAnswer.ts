import {onlineManager} from '@tanstack/react-query'

import {ApiFailure, problemOf} from './client'

/** The server may have done what was asked, and could not be asked whether it has. */
export class OutcomeUnknown extends Error {}

/** What a repeat of a step that has happened is refused with. */
const ECHOES = ['unauthorized', 'invalid-reset-link']
/** After a timeout the server may still be at work. */
const PAUSES_MS = [0, 2000, 4000]

/**
 * For a step that cannot be repeated. If its answer is late or lost, `lookUp` finds out what became
 * of it: the same result, or undefined if it has not happened.
 */
export async function despiteLateAnswer<Result>(
  step: () => Promise<Result>,
  lookUp: () => Promise<Result | undefined>
): Promise<Result> {
  const wasOffline = !onlineManager.isOnline()
  try {
    return await step()
  } catch (failure) {
    if (!(failure instanceof ApiFailure)) throw failure
    if (failure.problem && !ECHOES.some((name) => problemOf(failure, name))) throw failure
    const isLate = failure.kind === 'timeout'
    for (const pause of isLate ? PAUSES_MS : [0]) {
      if (pause) await new Promise((resume) => setTimeout(resume, pause))
      const result = await lookUp().catch(() => {
        throw wasOffline || failure.problem ? failure : new OutcomeUnknown()
      })
      if (result !== undefined) return result
    }
    throw isLate ? new OutcomeUnknown() : failure
  }
}
