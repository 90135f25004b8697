import type {ReactElement, ReactNode} from 'react'
import {StyleSheet, View} from 'react-native'

import {CORNER, SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'
import {usePalette} from '@/styles/theme'

import {Icon, type IconName} from './Icon'
import {Stack} from './Stack'
import {Text} from './Text'

interface Props {
  icon: IconName
  tone?: Tone
  title: string
  text?: string
  /** What to do next. */
  children?: ReactNode
  testID?: string
}

/** A large icon, a title and a sentence: an empty list, a failure or a result. */
export function Outcome({
  icon,
  tone = 'brand',
  title,
  text,
  children,
  testID,
}: Props): ReactElement {
  return (
    <Stack align="center" style={styles.outcome} testID={testID}>
      <View style={[styles.disc, {backgroundColor: usePalette()[tone].tint}]}>
        <Icon name={icon} size={40} ink={tone} />
      </View>
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      {text ? (
        <Text ink="soft" centered>
          {text}
        </Text>
      ) : null}
      {children}
    </Stack>
  )
}

const styles = StyleSheet.create({
  outcome: {paddingTop: SPACE.xl, paddingBottom: SPACE.md},
  disc: {padding: 20, borderRadius: CORNER.pill},
})
