import type {BottomTabBarProps} from '@react-navigation/bottom-tabs'
import {findFocusedRoute} from '@react-navigation/native'
import {memo, type ReactElement} from 'react'
import {View} from 'react-native'

import {Icon, type IconName} from '@/components/ui/Icon'
import {Text} from '@/components/ui/Text'
import {Touchable} from '@/components/ui/Touchable'
import {useTranslate} from '@/hooks/useTranslate'
import {navigator, openTab} from '@/lib/navigation/navigate'
import {TAB_ROOTS, tabOf, type TabRoot} from '@/lib/navigation/routes'
import {themedStyles} from '@/styles/theme'

const ICONS: Record<TabRoot, IconName> = {
  Home: 'home-outline',
  Map: 'map-outline',
  Help: 'lifebuoy',
  Insurance: 'shield-car',
}

interface TabProps {
  root: TabRoot
  isCurrent: boolean
}

const Tab = memo(function Tab({root, isCurrent}: TabProps): ReactElement {
  const t = useTranslate()
  const ink = isCurrent ? 'brand' : 'soft'
  // Help always opens on its form. The other tabs keep a half-done task where it was.
  const toRoot = isCurrent || root === 'Help'
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      onPress={() => (toRoot ? openTab(root) : navigator.navigate(tabOf(root)))}
      style={useStyles().tab}
      testID={`tab-${root.toLowerCase()}`}
    >
      <Icon name={ICONS[root]} ink={ink} />
      {/* Four labels share the narrowest phone; the systems' own do not scale either. */}
      <Text variant="captionStrong" ink={ink} maxFontSizeMultiplier={1}>
        {t(`tabs.${root}`)}
      </Text>
    </Touchable>
  )
})

export function TabBar({state, insets}: BottomTabBarProps): ReactElement {
  const styles = useStyles()
  const isPaying = findFocusedRoute(state)?.name === 'Payment'
  return (
    <View role="navigation" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {!isPaying && (
        <View role="tablist" style={styles.tabs}>
          {TAB_ROOTS.map((root, index) => (
            <Tab key={root} root={root} isCurrent={index === state.index} />
          ))}
        </View>
      )}
    </View>
  )
}

const useStyles = themedStyles((palette) => ({
  bar: {backgroundColor: palette.card},
  tabs: {flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.line},
  tab: {flex: 1, height: 63, alignItems: 'center', gap: 4},
}))
