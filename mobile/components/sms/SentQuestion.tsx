import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Grid} from '@/components/ui/Grid'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'

interface Props {
  /** Which message this is about, such as "Towing · 14:05". */
  about: string
  onAnswer: (wasSent: boolean) => void
}

/** A card and never a dialog: an old question must not stand between a driver and Send. */
export function SentQuestion({about, onAnswer}: Props): ReactElement {
  const t = useTranslate()
  return (
    <Card stripe="caution" testID="sms-question" style={{paddingVertical: SPACE.md}}>
      <Stack gap="none" role="alert">
        <Text variant="strong">{t('sms.question')}</Text>
        <Text variant="small" ink="soft">
          {about}
        </Text>
      </Stack>
      <Grid cellWidth={100}>
        <Button label={t('sms.yes')} compact onPress={() => onAnswer(true)} testID="sms-sent" />
        <Button
          label={t('sms.no')}
          look="outlined"
          compact
          onPress={() => onAnswer(false)}
          testID="sms-not-sent"
        />
      </Grid>
    </Card>
  )
}
