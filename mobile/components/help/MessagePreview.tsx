import {SMS_SEPTETS} from '@roadside/core/contract/helpRequests'
import type {HelpMessage} from '@roadside/core/help/message'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Card} from '@/components/ui/Card'
import {Inline} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {SPACE} from '@/styles/metrics'
import {usePalette} from '@/styles/theme'

interface Props {
  number: string
  message: HelpMessage
}

export function MessagePreview({number, message: {text, septets, trimmed}}: Props): ReactElement {
  const {t} = useTranslation()
  const {well} = usePalette()
  return (
    <Card style={{backgroundColor: well, gap: SPACE.xs, paddingVertical: SPACE.md}}>
      <Inline spread wrap>
        <Text variant="caption" ink="soft">
          {t('help.message', {number})}
        </Text>
        <Text variant="figureSmall" ink="soft">{`${septets}/${SMS_SEPTETS}`}</Text>
      </Inline>
      <Text variant="figureSmall" selectable testID="help-sms-text">
        {text}
      </Text>
      {trimmed && (
        <Text role="alert" variant="small" ink="caution">
          {t(`help.${trimmed}Trimmed`)}
        </Text>
      )}
    </Card>
  )
}
