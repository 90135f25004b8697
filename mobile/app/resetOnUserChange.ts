import {StackActions} from '@react-navigation/native'

import {derivedStore} from '@/lib/derivedStore'
import {navigator} from '@/lib/navigation/navigate'
import {PATHS, type RouteName} from '@/lib/navigation/routes'
import {signedInId, useExpiredUserId, useUser} from '@/stores/account/session'
import {clearHelpDraft} from '@/stores/help/draft'

// An expired session is no change of user: that takes a sign-out or someone else's sign-in.
const useLastUserId = derivedStore(
  [useUser, useExpiredUserId],
  () => signedInId() ?? useExpiredUserId.getState()
)

/** Takes each tab back to its first screen, except the one where someone is signing in or out. */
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

/** Clears the previous user's open forms on each change of user, until the result is called. */
export function resetOnUserChange(): () => void {
  return useLastUserId.subscribe((_current, previous) => {
    if (!previous) return
    clearHelpDraft()
    closeOpenTasks()
  })
}
