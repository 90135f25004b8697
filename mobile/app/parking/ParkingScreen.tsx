import type {ReactElement} from 'react'

import {ParkingForm} from '@/forms/parking/ticket/ParkingForm'
import {useRunningParking} from '@/hooks/parking/useRunningParking'
import {useResource} from '@/hooks/useResource'
import {PARKING_ZONES} from '@/lib/api/resources'

export function ParkingScreen(): ReactElement {
  const catalogue = useResource(PARKING_ZONES)
  const sessions = useRunningParking()
  return <ParkingForm catalogue={catalogue} sessions={sessions} />
}
