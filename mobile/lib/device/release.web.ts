/** True when the server has moved on to another release, and so no longer has this page's files. */
export async function isPageOutdated(): Promise<boolean> {
  const script = document.querySelector('body > script[src]')?.getAttribute('src')
  try {
    const page = await fetch('/', {cache: 'no-cache', signal: AbortSignal.timeout(10_000)})
    return page.ok && !!script && !(await page.text()).includes(script)
  } catch {
    return false
  }
}

/**
 * Failed tries of a script before asking `isPageOutdated`. With one, two servers that take turns
 * could for ever leave the script to the server without it, and the page to the other.
 */
export const TRIES_PER_CHECK = 2

/** One second before the second try, and twice as long each time, up to eight. */
export const waitAfterFailures = (count: number): number => 1000 * 2 ** Math.min(count, 3)

/** Call it once every script has arrived, so that the worker finds them in the browser's cache. */
export function keepForOffline(): void {
  // A plain-http page has no service workers, and simply does not open offline.
  const register = (): void => void navigator.serviceWorker?.register('/sw.js').catch(() => {})
  register()
  // An installation that the link cut short starts again.
  window.addEventListener('online', register)
}
