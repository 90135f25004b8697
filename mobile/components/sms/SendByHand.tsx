import {useState, type ReactElement} from 'react'

import {Button, IconButton} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {Inline} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'
import {copyText} from '@/lib/device/share'
import {SPACE} from '@/styles/metrics'

/** `cannotText` is certain; `notOpened` is a guess, since a link reports nothing back. */
export type ByHandReason = 'cannotText' | 'notOpened'

interface Props {
  reason: ByHandReason
  number: string
  text: string
  /** The driver says that it has gone from another phone or app. */
  onSent?: () => void
  onClose?: () => void
}

export function SendByHand({reason, number, text, onSent, onClose}: Props): ReactElement {
  const t = useTranslate()
  const [copied, setCopied] = useState<string | null>(null)
  const copy = async (): Promise<void> => setCopied((await copyText(text)) ? text : null)
  return (
    <Card stripe="caution" testID="sms-by-hand">
      <Inline align="flex-start">
        <Text role="alert" variant="smallStrong" fill>
          {t(`sms.${reason}`)}
        </Text>
        {onClose && (
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
            style={{margin: -SPACE.md}}
            testID="sms-by-hand-close"
          />
        )}
      </Inline>
      <Fact label={t('sms.number')} value={number} figure />
      <Text variant="figureSmall" selectable>
        {text}
      </Text>
      <Button
        label={t(copied === text ? 'sms.copied' : 'sms.copy')}
        icon={copied === text ? 'check' : 'content-copy'}
        look="outlined"
        compact
        onPress={() => void copy()}
      />
      {onSent && (
        <Button label={t('sms.sentByHand')} compact onPress={onSent} testID="sms-by-hand-sent" />
      )}
    </Card>
  )
}
