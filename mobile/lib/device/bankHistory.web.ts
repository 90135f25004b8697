import * as z from 'zod/mini'

import {parseJson} from '@/lib/parse'

const KEY = 'bank-visit'
const visitSchema = z.object({returnPath: z.string(), entriesBefore: z.int()})

/** Opens the bank's page one history entry after the payment's own screen. */
export function leaveForBank(returnPath: string, pageUrl: string): void {
  history.replaceState(history.state, '', returnPath)
  // Pushing drops any forward entries, so that the length tells where in the history this is.
  history.pushState(null, '', returnPath)
  sessionStorage.setItem(KEY, JSON.stringify({returnPath, entriesBefore: history.length - 1}))
  location.replace(pageUrl)
}

/**
 * When the bank has just sent the browser here, goes back to the entry that it left from, so that
 * Back leads into the app and not through the bank's pages. True if this page is on its way out.
 */
export function rewindPastBank(): boolean {
  const visit = parseJson(sessionStorage.getItem(KEY) ?? undefined, visitSchema)
  sessionStorage.removeItem(KEY)
  const [load] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[]
  const isReturn = visit?.returnPath === location.pathname && load?.type === 'navigate'
  const steps = isReturn ? history.length - visit.entriesBefore : 0
  window.addEventListener('pageshow', ({persisted}) => {
    if (persisted) sessionStorage.removeItem(KEY)
    // A page that left without drawing the app would come out of the back-forward cache empty.
    if (persisted && steps > 0) location.reload()
  })
  if (steps > 0) history.go(-steps)
  return steps > 0
}
