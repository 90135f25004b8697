import {Children, type ReactElement, type ReactNode} from 'react'
import {View} from 'react-native'

import {SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'
import {themedStyles} from '@/styles/theme'
import type {TextVariant} from '@/styles/typography'

import {Card} from './Card'
import {Icon, IconSquare, type IconName} from './Icon'
import {Inline, Stack} from './Stack'
import {Text} from './Text'
import {Touchable} from './Touchable'

interface RowProps {
  title: string
  titleVariant?: TextVariant
  caption?: string | null
  icon?: IconName
  tone?: Tone
  /** Stands before the chevron: a badge or a figure. */
  trailing?: ReactNode
  onPress?: () => void
  testID?: string
}

export function Row({
  title,
  titleVariant = 'strong',
  caption,
  icon,
  tone = 'brand',
  trailing,
  onPress,
  testID,
}: RowProps): ReactElement {
  const styles = useStyles()
  const Frame = onPress ? Touchable : View
  const words = (
    <Stack gap="none" style={styles.words}>
      <Text variant={titleVariant}>{title}</Text>
      {caption ? (
        <Text variant="small" ink="soft">
          {caption}
        </Text>
      ) : null}
    </Stack>
  )
  return (
    <Frame testID={testID} {...(onPress && {onPress})} style={styles.row}>
      {icon && <IconSquare name={icon} tone={tone} />}
      {trailing ? (
        <Inline fill wrap spread>
          {words}
          {trailing}
        </Inline>
      ) : (
        words
      )}
      {onPress && <Icon name="chevron-right" size={20} ink="faint" />}
    </Frame>
  )
}

/** Rows on one card, with hairlines between them. */
export function RowList({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles()
  return (
    <Card style={styles.list}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  )
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 120},
  list: {padding: 0, gap: 0},
  divided: {borderTopWidth: 1, borderTopColor: palette.line},
}))
