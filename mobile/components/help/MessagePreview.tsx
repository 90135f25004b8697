import {SMS_SEPTETS} from '@roadside/core/contract/helpRequests'
import type {HelpMessage} from '@roadside/core/help/message'
import type {ReactElement, ReactNode} from 'react'

import {Card} from '@/components/ui/Card'
import {Inline} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useTranslate} from '@/hooks/useTranslate'
import {SPACE} from '@/styles/metrics'
import {usePalette} from '@/styles/theme'

interface Props {
  number: string
  message: HelpMessage
  children: ReactNode
}

export function MessagePreview({number, message, children}: Props): ReactElement {
  const {text, septets, trimmed, leftOut} = message
  const t = useTranslate()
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
      {trimmed === 'place' && (
        <Text role="alert" variant="small" ink="caution">
          {t('help.placeTrimmed')}
        </Text>
      )}
      {leftOut.length > 0 && (
        <Text variant="small" ink="caution" testID="help-left-out">
          {t('help.leftOut', {names: leftOut.map((name) => t(`help.${name}Addition`)).join(', ')})}
        </Text>
      )}
      {children}
    </Card>
  )
}
