import * as z from 'zod/mini'

import {openComposer} from '@/lib/device/composer'
import type {ComposerResult} from '@/lib/device/types'
import type {OnDemand} from '@/lib/parse'
import {memoryStore} from '@/lib/storage/owners'
import {storedList, type StoredList} from '@/lib/storage/records'

/** A message handed to the composer, and what to keep if it turns out to have been sent. */
export interface SmsAttempt<Kept> {
  number: string
  text: string
  kept: Kept
}

export interface SmsFlow<Kept> {
  useAttempts: StoredList<SmsAttempt<Kept>>
  /** The attempts about which to ask "Did you send it?", also after the app was killed. */
  useUnanswered: () => SmsAttempt<Kept>[]
  /** `repeat` answers the second half of a double tap, which does nothing. */
  send: (attempt: SmsAttempt<Kept>) => Promise<ComposerResult | 'repeat'>
  /** Also for a message that the driver sent by hand. */
  answer: (attempt: SmsAttempt<Kept>, wasSent: boolean) => Promise<void>
}

// A lock that waited for the composer's answer would disable Send for good when iOS gives none.
const DOUBLE_TAP_MS = 1500

/**
 * The one way to text from the app. Each attempt is known by `kept.id` and stays until it has its
 * own answer: an earlier one may well have been sent. `keep` may run twice for one, after a crash.
 */
export function createSmsFlow<Kept extends {id: string}>(
  name: string,
  keptSchema: OnDemand<Kept>,
  keep: (kept: Kept) => Promise<void>
): SmsFlow<Kept> {
  const useAttempts = storedList(`sms-attempts/${name}`, {
    owner: 'task',
    item: () =>
      z.object({number: z.string(), text: z.string(), kept: keptSchema()}) as z.ZodMiniType<
        SmsAttempt<Kept>
      >,
  })
  const useComposer = memoryStore<{showing: SmsAttempt<Kept> | null; openedAt: number}>({
    owner: 'task',
    empty: {showing: null, openedAt: 0},
  })

  const others = ({kept}: SmsAttempt<Kept>): SmsAttempt<Kept>[] =>
    useAttempts.getState().filter((attempt) => attempt.kept.id !== kept.id)

  async function answer(attempt: SmsAttempt<Kept>, wasSent: boolean): Promise<void> {
    useComposer.setState({openedAt: 0})
    if (wasSent) await keep(attempt.kept)
    await useAttempts.save(others(attempt))
  }

  async function send(attempt: SmsAttempt<Kept>): Promise<ComposerResult | 'repeat'> {
    if (Math.abs(Date.now() - useComposer.getState().openedAt) < DOUBLE_TAP_MS) return 'repeat'
    useComposer.setState({showing: attempt, openedAt: Date.now()})
    // Stored first, because the system may kill the app while the composer is in front.
    await useAttempts.save([attempt, ...others(attempt)])
    const result = await openComposer(attempt.number, attempt.text)
    if (result !== 'unknown') await answer(attempt, result === 'sent')
    if (useComposer.getState().showing === attempt) useComposer.setState({showing: null})
    return result
  }

  function useUnanswered(): SmsAttempt<Kept>[] {
    const inComposer = useComposer(({showing}) => showing)
    return useAttempts().filter((attempt) => attempt.kept.id !== inComposer?.kept.id)
  }

  return {useAttempts, useUnanswered, send, answer}
}
