import {StackActions, useNavigation, useRoute} from '@react-navigation/native'
import {Fragment, useEffect, useState, type ReactElement, type ReactNode} from 'react'

import {navigator} from '@/lib/navigation/navigate'
import {PATHS, SCREENS_THAT_GO_ON, type RouteName} from '@/lib/navigation/routes'
import {onPersonEnd} from '@/lib/storage/owners'

/** Wraps every screen, and draws it from nothing when the person changes, whatever it held. */
export function EndsWithPerson({children}: {children: ReactNode}): ReactElement {
  const navigation = useNavigation()
  const name = useRoute().name as RouteName
  const [person, setPerson] = useState(0)
  useEffect(
    () =>
      onPersonEnd(() => {
        const goesOn = navigation.isFocused() && SCREENS_THAT_GO_ON.includes(name)
        if (!goesOn) setPerson((previous) => previous + 1)
      }),
    [navigation, name]
  )
  return <Fragment key={person}>{children}</Fragment>
}

/** Takes each tab back to its first screen, except the one where someone is signing in or out. */
export function closeOpenTasks(): void {
  if (!navigator.isReady()) return
  const {routes: tabs = [], index: inFront} = navigator.getRootState() ?? {}
  tabs.forEach(({state: stack}, index) => {
    const top = stack?.routes.slice(1).at(-1)?.name as RouteName | undefined
    if (!top || (index === inFront && PATHS[top].startsWith(PATHS.Account))) return
    navigator.dispatch({...StackActions.popToTop(), target: stack?.key})
  })
}
