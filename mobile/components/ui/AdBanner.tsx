import {useIsFocused, useRoute} from '@react-navigation/native'
import {HOUR_MS, MINUTE_MS} from '@roadside/core/calendar'
import {isInForce} from '@roadside/core/validity'
import type {ReactElement} from 'react'
import {View} from 'react-native'

import {useNow} from '@/hooks/useNow'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {ADS} from '@/lib/api/resources'
import {openLink} from '@/lib/device/link'
import {SCREENS_WITH_ADS} from '@/lib/navigation/routes'
import {CORNER, SPACE} from '@/styles/metrics'
import {themedStyles} from '@/styles/theme'

import {Icon} from './Icon'
import {Stack} from './Stack'
import {Text} from './Text'
import {Touchable} from './Touchable'

function RunningAd(): ReactElement | null {
  const t = useTranslate()
  const styles = useStyles()
  const now = useNow(MINUTE_MS)
  const isInView = useIsFocused()
  const running = useResource(ADS).data?.filter((ad) => isInForce(ad, now)) ?? []
  // They take turns by the hour, so the banner does not flicker between visits.
  const ad = running[Math.floor(now / HOUR_MS) % running.length]
  if (!ad || !isInView) return null
  return (
    <Touchable
      role="link"
      onPress={() => void openLink(ad.linkUrl)}
      style={styles.banner}
      testID="ad-banner"
    >
      <View style={styles.mark}>
        <Text variant="captionStrong" ink="gold" maxFontSizeMultiplier={1.3}>
          {t('home.ad')}
        </Text>
      </View>
      <Stack gap="none" fill>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {ad.title}
        </Text>
        <Text variant="caption" ink="soft" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {ad.body}
        </Text>
      </Stack>
      <Icon name="open-in-new" size={18} ink="gold" />
    </Touchable>
  )
}

/** Every screen's frame holds this, and it is empty unless the route is listed for ads. */
export function AdBanner(): ReactElement | null {
  const {name} = useRoute()
  return SCREENS_WITH_ADS.some((listed) => listed === name) ? <RunningAd /> : null
}

const useStyles = themedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    backgroundColor: palette.gold.tint,
  },
  mark: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.pill,
    backgroundColor: palette.card,
  },
}))
