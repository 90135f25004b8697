import * as z from 'zod/mini'

import {parseJson} from '@/lib/parse'

const KEY = 'bank-visit'
const STEP_WAIT_MS = 1500

/** Opens the bank's page one history entry after the payment's own screen. */
export function leaveForBank(returnPath: string, pageUrl: string): void {
  history.replaceState(history.state, '', returnPath)
  // Pushing drops any forward entries, so that the length tells where in the history this is.
  history.pushState(null, '', returnPath)
  sessionStorage.setItem(KEY, JSON.stringify({returnPath, entriesBefore: history.length - 1}))
  location.replace(pageUrl)
}

/** How far this page stands from the entry that left for the bank, if the bank has just sent it. */
function stepsPastBank(): number {
  const visit = parseJson(sessionStorage.getItem(KEY) ?? undefined, () =>
    z.object({returnPath: z.string(), entriesBefore: z.int()})
  )
  const [load] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[]
  const isReturn = visit?.returnPath === location.pathname && load?.type === 'navigate'
  return isReturn ? history.length - visit.entriesBefore : 0
}

/** Steps back over the bank's pages first, so that Back leads into the app and not through them. */
export function startAfterSkippingBankPages(start: () => void): void {
  const steps = stepsPastBank()
  sessionStorage.removeItem(KEY)
  window.addEventListener('pageshow', ({persisted}) => persisted && sessionStorage.removeItem(KEY))
  if (steps <= 0) return start()

  // Usually the step unloads this page. It stays if the bank answered with a bare redirect, and it
  // can come back from the back-forward cache, so it must never be left empty.
  void new Promise((resolve) => {
    window.addEventListener('popstate', resolve, {once: true})
    setTimeout(resolve, STEP_WAIT_MS)
  }).then(start)
  history.go(-steps)
}
