import type {ReactElement, ReactNode} from 'react'
import {Modal, ScrollView} from 'react-native'

import {useTranslate} from '@/hooks/useTranslate'
import {COLUMN_WIDTH, SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'
import {themedStyles} from '@/styles/theme'

import {Button} from './Button'
import {Card} from './Card'
import {Text} from './Text'

interface Props {
  title: string
  text: string
  confirmLabel: string
  tone?: Tone
  onConfirm: () => void
  onCancel: () => void
  /** A field that the answer needs. */
  children?: ReactNode
}

/** A question over the screen; mount it to ask. Alert.alert would do nothing on web. */
export function Confirm({
  title,
  text,
  confirmLabel,
  tone = 'danger',
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const t = useTranslate()
  const styles = useStyles()
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text ink="soft">{text}</Text>
          {children}
          <Button label={confirmLabel} tone={tone} onPress={onConfirm} testID="confirm-yes" />
          <Button label={t('common.back')} look="outlined" onPress={onCancel} testID="confirm-no" />
        </Card>
      </ScrollView>
    </Modal>
  )
}

const useStyles = themedStyles((palette) => ({
  scrim: {backgroundColor: palette.scrim},
  centre: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl},
  dialog: {width: '100%', maxWidth: COLUMN_WIDTH - SPACE.xxxl, gap: SPACE.md, padding: 20},
}))
