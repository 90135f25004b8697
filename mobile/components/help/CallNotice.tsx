import {formatDegrees, type Position} from '@roadside/core/position'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Card} from '@/components/ui/Card'
import {Notice} from '@/components/ui/Notice'
import {Text} from '@/components/ui/Text'
import type {CallCenter} from '@/hooks/help/useCallCenter'

interface Props {
  center: CallCenter
  position?: Position | null
}

/** After a tap on Call: the number if no dialer opened, and the position to read out. */
export function CallNotice({center: {outcome, phoneNumber}, position}: Props): ReactElement {
  const {t} = useTranslation()
  return (
    <>
      {outcome === 'failed' && (
        <Notice tone="danger" text={t('help.cannotCall', {number: phoneNumber})} />
      )}
      {outcome && position && (
        <Card stripe="brand" testID="help-read-aloud">
          <Text variant="smallStrong" ink="soft">
            {t('help.readAloud')}
          </Text>
          <Text variant="figureHuge" maxFontSizeMultiplier={1.3} selectable>
            {`${formatDegrees(position.lat)}\n${formatDegrees(position.lon)}`}
          </Text>
        </Card>
      )}
    </>
  )
}
