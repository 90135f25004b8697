/** A script takes less than this on one bar of signal. It doubles with each stall. */
let patienceMs = 15_000

/** A script element tells nothing of its progress. This request shares its download, and does. */
async function follow(url: string, signal: AbortSignal, onBytes: () => void): Promise<void> {
  const reader = (await fetch(url, {signal})).body?.getReader()
  while (reader && !(await reader.read()).done) onBytes()
}

/** Turns a download that has gone silent, for which a browser waits for minutes, into a failed one. */
export function failWhenStalled(script: Node): void {
  // Only the app's own: the page's config is a script element too, and never loads.
  if (!(script instanceof HTMLScriptElement && script.src.includes('/_expo/'))) return
  const ended = new AbortController()

  let timer = setTimeout(() => {
    keepWaiting()
    follow(script.src, ended.signal, keepWaiting).catch(() => {})
  }, patienceMs)

  function keepWaiting(): void {
    clearTimeout(timer)
    timer = setTimeout(giveUp, patienceMs)
  }

  function giveUp(): void {
    patienceMs *= 2
    // Nothing else cancels a script, and a second try would only join the silent one.
    window.stop()
    if (!ended.signal.aborted) script.dispatchEvent(new Event('error'))
  }

  function end(): void {
    clearTimeout(timer)
    ended.abort()
  }
  script.addEventListener('load', end)
  script.addEventListener('error', end)
}
