/// <reference lib="dom.iterable" />
// Written into the page itself, because it has to work when no script has arrived.
import {isPageOutdated, TRIES_PER_CHECK, waitAfterFailures} from '@/lib/device/release.web'

import {failWhenStalled} from './failWhenStalled'

const pause = (failures: number): Promise<void> =>
  new Promise((resume) => setTimeout(resume, waitAfterFailures(failures)))

let scriptFailures = 0

async function retryFirstScript(failed: HTMLScriptElement): Promise<void> {
  await pause(scriptFailures++)
  if (scriptFailures % TRIES_PER_CHECK === 0 && (await isPageOutdated())) return location.reload()
  const again = document.createElement('script')
  again.setAttribute('src', failed.getAttribute('src') ?? '')
  failed.replaceWith(again)
  failWhenStalled(again)
}

/** A browser never asks twice for a font, and without one of them every icon is an empty box. */
async function retryFont({family}: FontFace, failures = 0): Promise<void> {
  await pause(failures)
  // Firefox gives the name as the style sheet has it, in quotes.
  const name = family.replace(/"/g, '')
  const preload = document.querySelector<HTMLLinkElement>(`link[href*="/${name}."]`)
  const again = new FontFace(name, `url("${preload?.href}")`)
  await again.load().then(
    () => document.fonts.add(again),
    () => retryFont(again, failures + 1)
  )
}

window.addEventListener(
  'error',
  ({target}) => {
    const isFirstScript = target instanceof HTMLScriptElement && target.parentNode === document.body
    if (isFirstScript) void retryFirstScript(target)
  },
  {capture: true}
)

// The page is now parsed, and its first script has yet to run.
document.addEventListener(
  'readystatechange',
  () => {
    document.querySelectorAll('body > script').forEach(failWhenStalled)
    document.fonts.forEach((font) => void font.loaded.catch(() => retryFont(font)))
  },
  {once: true}
)

// The app puts its second script in the head, and retries that one itself.
new MutationObserver((changes) =>
  changes.forEach(({addedNodes}) => addedNodes.forEach(failWhenStalled))
).observe(document.head, {childList: true})
