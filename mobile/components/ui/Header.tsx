import {useNavigation, useRoute} from '@react-navigation/native'
import {memo, type ReactElement, type ReactNode} from 'react'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {useTranslate} from '@/hooks/useTranslate'
import {isTabRoot} from '@/lib/navigation/routes'
import {SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'

import {IconButton} from './Button'
import {Inline} from './Stack'
import {Text} from './Text'

interface Props {
  title: string
  accessory?: ReactNode
  /** Replaces Back with a cross. */
  onClose?: () => void
}

export const Header = memo(function Header({title, accessory, onClose}: Props): ReactElement {
  const t = useTranslate()
  const styles = useStyles()
  const navigation = useNavigation()
  const isRoot = isTabRoot(useRoute().name)
  return (
    <Inline gap="none" style={[styles.bar, {paddingTop: useSafeAreaInsets().top}]}>
      {!isRoot && (
        <IconButton
          icon={onClose ? 'close' : 'arrow-left'}
          label={t(onClose ? 'common.close' : 'common.back')}
          onPress={onClose ?? navigation.goBack}
          testID="header-back"
        />
      )}
      <Inline fill wrap spread gap="none" style={[styles.middle, isRoot && styles.indented]}>
        <Text role="heading" aria-level={1} variant="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {accessory}
      </Inline>
      {isRoot && (
        <IconButton
          icon="account-outline"
          tone="brand"
          label={t('screens.Account')}
          onPress={() => navigation.navigate('Account')}
          testID="header-account"
        />
      )}
    </Inline>
  )
})

const useStyles = themedStyles((palette) => ({
  bar: {
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
    backgroundColor: palette.card,
  },
  middle: {minHeight: 55, alignContent: 'center', columnGap: SPACE.sm},
  indented: {paddingLeft: SPACE.md},
}))
