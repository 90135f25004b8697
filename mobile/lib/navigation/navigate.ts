import {createNavigationContainerRef, useRoute} from '@react-navigation/native'

import {tabOf, type RouteName, type Routes, type TabRoot} from './routes'

export const navigator = createNavigationContainerRef()

/** Switches to a tab's first screen. Other screens open with `useNavigation().navigate`. */
export function openTab<Root extends TabRoot>(root: Root, params?: Routes[Root]): void {
  const stack = navigator.getRootState()?.routes.find(({name}) => name === tabOf(root))?.state
  // Naming the screen redraws it twice, which a tab that already stands there is spared.
  const isThere = !params && stack?.routes.length === 1 && !stack.routes[0]?.params
  navigator.navigate(tabOf(root), isThere ? undefined : {screen: root, params, pop: true})
}

/** The current screen's parameters. They come from a URL, so check them before use. */
export function useParams<Name extends RouteName>(): Partial<NonNullable<Routes[Name]>> {
  return (useRoute().params ?? {}) as Partial<NonNullable<Routes[Name]>>
}
