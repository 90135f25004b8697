import type {ReactElement, ReactNode} from 'react'
import {StyleSheet} from 'react-native'

import {Button, IconButton} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import type {Action} from '@/components/ui/Notice'
import {Inline} from '@/components/ui/Stack'
import {Touchable} from '@/components/ui/Touchable'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'
import {useTextScale} from '@/styles/typography'

interface Props {
  stripe: Tone
  /** What a screen reader calls the card, on its close button. */
  name: string
  children: ReactNode
  action?: Action
  onOpen: () => void
  onDismiss: () => void
  testID: string
}

/** A task on Home. Its words open it, beside its next step and a way to be done with it. */
export function TaskCard({
  stripe,
  name,
  children,
  action,
  onOpen,
  onDismiss,
  testID,
}: Props): ReactElement {
  const t = useTranslate()
  const flexBasis = 120 * useTextScale()
  return (
    <Card stripe={stripe} style={styles.card} testID={testID}>
      <Inline gap="none">
        <Inline fill wrap>
          <Touchable onPress={onOpen} style={[styles.words, {flexBasis}]} testID={`${testID}-open`}>
            {children}
          </Touchable>
          {action && <Button look="outlined" compact testID={`${testID}-action`} {...action} />}
        </Inline>
        <IconButton
          icon="close"
          tone="neutral"
          label={t('home.dismiss', {name})}
          onPress={onDismiss}
          testID={`${testID}-dismiss`}
        />
      </Inline>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {minHeight: 64, justifyContent: 'center', paddingVertical: SPACE.xs + 3, paddingRight: 0},
  words: {flexGrow: 1, flexShrink: 1},
})
