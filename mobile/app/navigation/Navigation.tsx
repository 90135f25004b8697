import {createBottomTabNavigator} from '@react-navigation/bottom-tabs'
import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native'
import {createNativeStackNavigator} from '@react-navigation/native-stack'
import {useMemo, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {PALETTES} from '@/styles/palette'
import {usePalette} from '@/styles/theme'

import {preloadLaterScreens} from './laterScreen'
import {linking} from './linking'
import {navigator} from './navigate'
import {
  isTabRoot,
  PATHS,
  TAB_ROOTS,
  tabOf,
  type RouteName,
  type Routes,
  type TabRoot,
} from './routes'
import {screenFor} from './screens'
import {TabBar} from './TabBar'

const Tabs = createBottomTabNavigator()
const Stack = createNativeStackNavigator<Routes>()

const INNER_ROUTES = (Object.keys(PATHS) as RouteName[]).filter((name) => !isTabRoot(name))
const NO_HEADER = {headerShown: false}

function TabStack({root}: {root: TabRoot}): ReactElement {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      {[root, ...INNER_ROUTES].map((name) => (
        <Stack.Screen key={name} name={name} getComponent={() => screenFor(name)} />
      ))}
    </Stack.Navigator>
  )
}

export function Navigation(): ReactElement {
  const {t} = useTranslation()
  const palette = usePalette()
  const theme = useMemo(() => {
    const base = palette === PALETTES.dark ? DarkTheme : DefaultTheme
    return {...base, colors: {...base.colors, background: palette.page}}
  }, [palette])
  const titleOf = (name = ''): string =>
    t(`screens.${name in PATHS ? (name as RouteName) : 'Home'}`)
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      onReady={preloadLaterScreens}
      theme={theme}
      documentTitle={{formatter: (_, route) => titleOf(route?.name)}}
    >
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={NO_HEADER}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TAB_ROOTS.map((root) => (
          <Tabs.Screen key={root} name={tabOf(root)}>
            {() => <TabStack root={root} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  )
}
