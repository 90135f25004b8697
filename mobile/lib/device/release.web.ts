/** True when the server has moved on to another release, and so no longer has this page's files. */
export async function isPageOutdated(): Promise<boolean> {
  const script = document.querySelector('body > script[src]')?.getAttribute('src')
  try {
    const page = await fetch('/', {cache: 'no-cache'})
    return page.ok && !!script && !(await page.text()).includes(script)
  } catch {
    return false
  }
}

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
