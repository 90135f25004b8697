import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {zoneFromSign, type Sign} from '@roadside/core/parkingZones'
import {useState} from 'react'

import {OTHER_TOWN, useParkingTown} from '@/stores/parking/sessions'
import {useUsualPlate} from '@/stores/vehicles/vehicles'

interface Choices extends Sign {
  zoneId: string | null
  /** Undefined until the driver chooses, which stands for their usual vehicle. */
  plate: string | null | undefined
  /** Pay was pressed with something missing, so the fields say what. */
  showFaults: boolean
}

export interface ParkingForm extends Omit<Choices, 'plate'> {
  fromSign: boolean
  townZones: ParkingZone[]
  zone: ParkingZone | null
  plate: string | null
  change: (changes: Partial<Choices>) => void
  chooseTown: (cityKey: string | null) => void
  clear: () => void
}

// The zone is never remembered: yesterday's would be paid by mistake.
const EMPTY: Choices = {
  zoneId: null,
  number: '',
  dayTicket: false,
  plate: undefined,
  showFaults: false,
}

export function useParkingForm(zones: ParkingZone[]): ParkingForm {
  const town = useParkingTown()
  const usualPlate = useUsualPlate()
  const [{plate = usualPlate, ...choices}, setChoices] = useState(EMPTY)
  const fromSign = town === OTHER_TOWN
  const townZones = zones.filter(({cityKey}) => cityKey === town)
  return {
    ...choices,
    plate,
    fromSign,
    townZones,
    zone: fromSign
      ? zoneFromSign(zones, choices)
      : (townZones.find(({id}) => id === choices.zoneId) ?? null),
    change: (changes) => setChoices((earlier) => ({...earlier, ...changes})),
    chooseTown(cityKey) {
      setChoices((earlier) => ({...EMPTY, plate: earlier.plate}))
      void useParkingTown.save(cityKey)
    },
    clear: () => setChoices(EMPTY),
  }
}
