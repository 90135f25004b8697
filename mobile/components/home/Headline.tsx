import type {ReactElement, ReactNode} from 'react'
import {StyleSheet} from 'react-native'

import {Card} from '@/components/ui/Card'
import {Inline, Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'
import {useTextScale} from '@/styles/typography'

export interface Words {
  title: string
  /** Joined with dots; absent ones are left out. */
  details: (string | null | undefined)[]
}

export function HeadlineWords({title, details}: Words): ReactElement {
  return (
    <>
      <Text variant="smallStrong">{title}</Text>
      <Text variant="caption" ink="soft">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </>
  )
}

interface Props extends Words {
  stripe: Tone
  /** A figure to show with the words, such as a wait. */
  children?: ReactNode
  onPress?: () => void
  testID: string
}

/** A low card on Home: a title, a line of details and a coloured stripe. */
export function Headline({title, details, children, ...card}: Props): ReactElement {
  return (
    <Card {...card} style={styles.card}>
      <Inline wrap spread>
        <Stack gap="none" style={[styles.words, {flexBasis: 130 * useTextScale()}]}>
          <HeadlineWords title={title} details={details} />
        </Stack>
        {children}
      </Inline>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    minHeight: 64,
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.md,
  },
  words: {flexGrow: 1, flexShrink: 1},
})
