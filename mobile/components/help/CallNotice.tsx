import type {ReactElement} from 'react'

import {Notice} from '@/components/ui/Notice'
import type {CallCenter} from '@/hooks/help/useCallCenter'
import {useTranslate} from '@/hooks/useTranslate'

/** After a tap on Call: the number if no dialer opened, and the other one to try from abroad. */
export function CallNotice({center}: {center: CallCenter}): ReactElement | null {
  const t = useTranslate()
  const {lastCall, abroadNumber} = center
  if (!lastCall) return null
  return (
    <>
      {!lastCall.opened && (
        <Notice tone="danger" text={t('help.cannotCall', {number: lastCall.number})} />
      )}
      {abroadNumber && abroadNumber !== lastCall.number && (
        <Notice
          text={t('help.notConnected')}
          action={{
            label: abroadNumber,
            onPress: () => void center.call(lastCall.details, abroadNumber),
            testID: 'call-again-abroad',
          }}
        />
      )}
    </>
  )
}
