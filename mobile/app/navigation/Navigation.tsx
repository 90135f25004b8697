import {createBottomTabNavigator} from '@react-navigation/bottom-tabs'
import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native'
import {createNativeStackNavigator} from '@react-navigation/native-stack'
import {memo, startTransition, useEffect, useMemo, useState, type ReactElement} from 'react'

import {useTranslate} from '@/hooks/useTranslate'
import {linking} from '@/lib/navigation/linking'
import {navigator} from '@/lib/navigation/navigate'
import {
  isTabRoot,
  PATHS,
  TAB_ROOTS,
  tabOf,
  type RouteName,
  type Routes,
  type TabRoot,
} from '@/lib/navigation/routes'
import {onPersonEnd} from '@/lib/storage/owners'
import {openTappedReminder} from '@/stores/reminders/tapped'
import {PALETTES} from '@/styles/palette'
import {usePalette} from '@/styles/theme'

import {closeOpenTasks, EndsWithPerson} from './EndsWithPerson'
import {preloadLaterScreens} from './laterScreen'
import {screenFor} from './screens'
import {TabBar} from './TabBar'

const Tabs = createBottomTabNavigator()
const Stack = createNativeStackNavigator<Routes>()

const INNER_ROUTES = (Object.keys(PATHS) as RouteName[]).filter((name) => !isTabRoot(name))
// Without `header`, the library's own would be loaded even though it is not shown.
const NO_HEADER = {headerShown: false, header: () => null}

const TabStack = memo(function TabStack({root}: {root: TabRoot}): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={NO_HEADER}
      screenLayout={({children}) => <EndsWithPerson>{children}</EndsWithPerson>}
    >
      {[root, ...INNER_ROUTES].map((name) => (
        <Stack.Screen key={name} name={name} getComponent={() => screenFor(name)} />
      ))}
    </Stack.Navigator>
  )
})

// Late enough not to slow the first screen, and early enough to precede a tap on Help.
const WARM_UP_AFTER_MS = 400

/** True once the other screens are on their way and Help may be drawn behind the first one. */
function useWarmUp(): boolean {
  const [isWarm, setIsWarm] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => {
      preloadLaterScreens()
      startTransition(() => setIsWarm(true))
    }, WARM_UP_AFTER_MS)
    return () => clearTimeout(timer)
  }, [])
  return isWarm
}

export function Navigation(): ReactElement {
  const isWarm = useWarmUp()
  useEffect(() => onPersonEnd(closeOpenTasks), [])
  const t = useTranslate()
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
      onReady={openTappedReminder}
      theme={theme}
      documentTitle={{formatter: (_, route) => titleOf(route?.name)}}
    >
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={NO_HEADER}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TAB_ROOTS.map((root) => (
          <Tabs.Screen key={root} name={tabOf(root)} options={{lazy: root !== 'Help' || !isWarm}}>
            {() => <TabStack root={root} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  )
}
