// Written into the page itself, because it has to work when no script has arrived.
import {isPageOutdated, waitAfterFailures} from '@/lib/device/release.web'

let failures = 0

async function retry(failed: HTMLScriptElement): Promise<void> {
  if (await isPageOutdated()) return location.reload()
  const again = document.createElement('script')
  again.setAttribute('src', failed.getAttribute('src') ?? '')
  failed.replaceWith(again)
}

window.addEventListener(
  'error',
  ({target}) => {
    if (target instanceof HTMLScriptElement && target.parentNode === document.body) {
      setTimeout(() => void retry(target), waitAfterFailures(failures++))
    }
  },
  {capture: true}
)
