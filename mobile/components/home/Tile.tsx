import {useNavigation} from '@react-navigation/native'
import {memo, type ReactElement} from 'react'
import {StyleSheet} from 'react-native'

import {Card} from '@/components/ui/Card'
import {IconSquare, type IconName} from '@/components/ui/Icon'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'
import {openTab} from '@/lib/navigation/navigate'
import {isTabRoot} from '@/lib/navigation/routes'
import {SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'

export type TileScreen =
  'Map' | 'Cameras' | 'Parking' | 'Insurance' | 'Membership' | 'Documents' | 'Info'

interface Props {
  screen: TileScreen
  icon: IconName
  tone: Tone
  caption: string
  /** Puts the icon above the words, for a cell too narrow for both. */
  stacked: boolean
}

export const Tile = memo(function Tile({
  screen,
  icon,
  tone,
  caption,
  stacked,
}: Props): ReactElement {
  const t = useTranslate()
  const navigation = useNavigation()
  return (
    <Card
      onPress={() => (isTabRoot(screen) ? openTab(screen) : navigation.navigate(screen))}
      testID={`tile-${screen.toLowerCase()}`}
      style={[styles.tile, !stacked && styles.sideBySide]}
    >
      <IconSquare name={icon} tone={tone} size={stacked ? 32 : 40} />
      <Stack gap="none" fill={!stacked}>
        <Text variant="smallStrong">{t(`screens.${screen}`)}</Text>
        {/* One line, so that a live caption never changes the grid's height. */}
        <Text variant="caption" ink="faint" numberOfLines={1}>
          {caption}
        </Text>
      </Stack>
    </Card>
  )
})

const styles = StyleSheet.create({
  tile: {flexGrow: 1, padding: SPACE.sm + 2},
  sideBySide: {flexDirection: 'row', alignItems: 'center', paddingRight: 2},
})
