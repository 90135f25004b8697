import type {ReactElement} from 'react'
import {View} from 'react-native'

import {Button} from '@/components/ui/Button'
import {Icon} from '@/components/ui/Icon'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {Touchable} from '@/components/ui/Touchable'
import {useIsCramped} from '@/hooks/useIsCramped'
import {useTranslate} from '@/hooks/useTranslate'
import {openTab} from '@/lib/navigation/navigate'
import {CORNER, SPACE} from '@/styles/metrics'
import {themedStyles, usePalette} from '@/styles/theme'
import {useTextScale} from '@/styles/typography'

export function HelpBlock({onCall}: {onCall: () => void}): ReactElement {
  const t = useTranslate()
  const styles = useStyles()
  const color = usePalette().danger.onFill
  return (
    <Inline wrap gap="none" style={styles.block}>
      <Touchable
        onPress={() => openTab('Help')}
        style={[styles.help, {flexBasis: 150 * useTextScale()}]}
        testID="tile-help"
      >
        {!useIsCramped() && (
          <View style={styles.square}>
            <Icon name="tow-truck" size={32} color={color} />
          </View>
        )}
        <Stack gap="none" fill>
          <Text variant="title" style={{color}}>
            {t('screens.Help')}
          </Text>
          <Text variant="small" style={{color}}>
            {t('home.helpCaption')}
          </Text>
        </Stack>
      </Touchable>
      <Button
        label={t('help.call')}
        icon="phone"
        look="outlined"
        tone="danger"
        onPress={onCall}
        style={styles.call}
        testID="home-call"
      />
    </Inline>
  )
}

const useStyles = themedStyles((palette) => ({
  block: {borderRadius: CORNER.card, backgroundColor: palette.danger.fill},
  help: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 100,
    flexShrink: 1,
    gap: SPACE.md,
    minHeight: 104,
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  square: {padding: 10, borderRadius: CORNER.card, backgroundColor: 'rgba(255, 255, 255, 0.2)'},
  call: {flexGrow: 1, flexShrink: 1, margin: SPACE.md, borderWidth: 0},
}))
