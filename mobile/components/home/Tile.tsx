import type {ReactElement} from 'react'
import {StyleSheet} from 'react-native'

import {Card} from '@/components/ui/Card'
import {IconSquare, type IconName} from '@/components/ui/Icon'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'

interface Props {
  icon: IconName
  tone: Tone
  title: string
  caption: string
  /** Puts the icon above the words, for a cell too narrow for both. */
  stacked: boolean
  onPress: () => void
  testID: string
}

export function Tile({icon, tone, title, caption, stacked, ...card}: Props): ReactElement {
  return (
    <Card {...card} style={[styles.tile, !stacked && styles.sideBySide]}>
      <IconSquare name={icon} tone={tone} size={stacked ? 32 : 40} />
      <Stack gap="none" fill={!stacked}>
        <Text variant="smallStrong">{title}</Text>
        {/* One line, so that a live caption never changes the grid's height. */}
        <Text variant="caption" ink="faint" numberOfLines={1}>
          {caption}
        </Text>
      </Stack>
    </Card>
  )
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, padding: SPACE.sm + 2},
  sideBySide: {flexDirection: 'row', alignItems: 'center', paddingRight: 2},
})
