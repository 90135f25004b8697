import type {ParkingSession} from '@roadside/core/parkingRecords'
import type {ReactElement} from 'react'

import {Confirm} from '@/components/ui/Confirm'
import {useTranslate} from '@/hooks/useTranslate'
import {endParking} from '@/stores/parking/sessions'

interface Props {
  session: ParkingSession
  onCancel: () => void
}

export function EndQuestion({session: {id, plate}, onCancel}: Props): ReactElement {
  const t = useTranslate()
  return (
    <Confirm
      title={t('parking.endTitle', {plate})}
      text={t('parking.endText')}
      confirmLabel={t('parking.end')}
      tone="brand"
      onConfirm={() => void endParking(id)}
      onCancel={onCancel}
    />
  )
}
