import {createNavigationContainerRef, useRoute} from '@react-navigation/native'

import {tabOf, type RouteName, type Routes, type TabRoot} from './routes'

export const navigator = createNavigationContainerRef()

/** Switches to a tab's first screen. Other screens open with `useNavigation().navigate`. */
export function openTab<Root extends TabRoot>(root: Root, params?: Routes[Root]): void {
  navigator.navigate(tabOf(root), {screen: root, params, pop: true})
}

/** The current screen's parameters. They come from a URL, so check them before use. */
export function useParams<Name extends RouteName>(): Partial<NonNullable<Routes[Name]>> {
  return (useRoute().params ?? {}) as Partial<NonNullable<Routes[Name]>>
}
