import {useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {Text} from '@/components/ui/Text'
import {copyText} from '@/lib/device/share'

/** `cannotText` is certain; `notOpened` is a guess, since a link reports nothing back. */
export type ByHandReason = 'cannotText' | 'notOpened'

interface Props {
  reason: ByHandReason
  number: string
  text: string
}

export function SendByHand({reason, number, text}: Props): ReactElement {
  const {t} = useTranslation()
  const [copied, setCopied] = useState<string | null>(null)
  const copy = async (): Promise<void> => setCopied((await copyText(text)) ? text : null)
  return (
    <Card stripe="caution" testID="sms-by-hand">
      <Text role="alert" variant="smallStrong">
        {t(`sms.${reason}`)}
      </Text>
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
    </Card>
  )
}
