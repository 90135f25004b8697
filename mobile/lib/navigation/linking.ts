import {
  CommonActions,
  findFocusedRoute,
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native'

import {isTabRoot, PATHS, TAB_ROOTS, tabOf, type RouteName} from './routes'

const FLAT = {screens: PATHS}

/** Every tab can show every screen, but a screen has one address, which opens in one tab. */
export const linking: LinkingOptions<ReactNavigation.RootParamList> = {
  prefixes: ['roadside://'],
  // The sign-in provider's answer arrives as a link. Opening it would lose the task that asked.
  filter: (url) => !url.startsWith(`roadside://${PATHS.SignIn}?`),

  getStateFromPath(path) {
    // A mailed link's token is in the fragment, which React Navigation would take for the path.
    const withQuery = path.replace('#token=', '?token=')
    // The first lookup compiles every address, which a launch on Home need not wait for.
    const found = path === '/' ? undefined : getStateFromPath(withQuery, FLAT)
    const {name = 'Home', params} = found?.routes[0] ?? {}
    const section = PATHS[name as RouteName].split('/')[0]
    const root = TAB_ROOTS.find((candidate) => PATHS[candidate] === section) ?? 'Home'
    const routes = isTabRoot(name) ? [{name, params}] : [{name: root}, {name, params}]
    return {routes: [{name: tabOf(root), state: {index: routes.length - 1, routes}}]}
  },

  // By default, a link to a tab's first screen would stack a second one over what the tab shows.
  getActionFromState(state) {
    const {name = 'Home', params} = findFocusedRoute(state) ?? {}
    if (!isTabRoot(name)) return getActionFromState(state)
    return CommonActions.navigate(tabOf(name), {screen: name, params, pop: true})
  },

  getPathFromState(state) {
    const {name = 'Home', params} = findFocusedRoute(state) ?? {}
    // A tab that has not drawn yet has no screen of its own in the state.
    const root = TAB_ROOTS.find((candidate) => tabOf(candidate) === name)
    return getPathFromState({routes: [root ? {name: root} : {name, params}]}, FLAT)
  },
}
