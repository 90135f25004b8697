import {StackActions} from '@react-navigation/native'

import {derivedStore} from '@/lib/derivedStore'
import {clearHelpDraft} from '@/stores/help/draft'
import {signedInId, useExpiredUserId, useUser} from '@/stores/account/session'

import {navigator} from '@/lib/navigation/navigate'
import {PATHS, type RouteName} from '@/lib/navigation/routes'

// After a 401 the phone is presumably in the same hands, until someone else signs in.
const useHolder = derivedStore(
  [useUser, useExpiredUserId],
  () => signedInId() ?? useExpiredUserId.getState()
)

/** A tab would keep its half-filled form. The one where someone is signing in or out stays. */
function closeOpenTasks(): void {
  const tabs = navigator.isReady() ? navigator.getRootState()?.routes : []
  for (const {state: stack} of tabs ?? []) {
    const [, ...opened] = stack?.routes ?? []
    const front = opened.at(-1)
    if (front && !PATHS[front.name as RouteName].startsWith(PATHS.Account)) {
      navigator.dispatch({...StackActions.popToTop(), target: stack?.key})
    }
  }
}

/** Drops what the last person left on the screens, in every browser tab. Returns its stop. */
export function watchChangeOfHands(): () => void {
  return useHolder.subscribe((_holder, previous) => {
    if (!previous) return
    clearHelpDraft()
    closeOpenTasks()
  })
}
