import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {zoneFromSign} from '@roadside/core/parkingZones'
import {useCallback, useEffect, useMemo} from 'react'
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form'

import {builtOnCheck} from '@/forms/builtOnCheck'
import {useTranslate} from '@/hooks/useTranslate'
import {OTHER_TOWN, useParkingTown, useSpotToRepeat} from '@/stores/parking/sessions'
import {useUsualPlate} from '@/stores/vehicles/vehicles'

import {parkingSchema, USUAL_VEHICLE, type ParkingValues, type Ticket} from './schema'

export interface ParkingFormState extends UseFormReturn<ParkingValues>, Ticket {
  fromSign: boolean
  townZones: ParkingZone[]
  /** A zone is chosen, or a sign's number is being typed. */
  isBegun: boolean
  chooseTown: (cityKey: string | null) => void
}

// The zone is never remembered: yesterday's would be paid by mistake.
const EMPTY: ParkingValues = {zoneId: null, number: '', dayTicket: false, plate: USUAL_VEHICLE}

const NO_ZONES: ParkingZone[] = []

/** Its answer keeps its identity until something in it changes. */
export function useParkingForm(zones = NO_ZONES): ParkingFormState {
  const t = useTranslate()
  const town = useParkingTown()
  const usualPlate = useUsualPlate()
  const fromSign = town === OTHER_TOWN
  const townZones = useMemo(() => zones.filter(({cityKey}) => cityKey === town), [zones, town])
  const ticketOf = useCallback(
    ({zoneId, plate, ...sign}: ParkingValues): Ticket => ({
      zone: fromSign
        ? zoneFromSign(zones, sign)
        : (townZones.find(({id}) => id === zoneId) ?? null),
      plate: plate === USUAL_VEHICLE ? usualPlate : plate,
    }),
    [zones, townZones, fromSign, usualPlate]
  )
  const form = useForm<ParkingValues>({
    resolver: builtOnCheck(() => parkingSchema(ticketOf, t('parking.choosePlate'))),
    defaultValues: EMPTY,
    shouldFocusError: false,
  })
  const spot = useSpotToRepeat()
  const {reset} = form
  useEffect(() => {
    if (!spot) return
    const {id, cityKey, shortNumber, ticket} = spot.zone
    const zone = cityKey ? {zoneId: id} : {number: shortNumber, dayTicket: ticket === 'day'}
    reset({...EMPTY, ...zone, plate: spot.plate}, {keepDefaultValues: true})
    void useParkingTown.save(cityKey || OTHER_TOWN)
    useSpotToRepeat.setState(null, true)
  }, [spot, reset])
  const watched = useWatch({control: form.control})
  return useMemo(() => {
    const values = {...EMPTY, ...watched}
    const ticket = ticketOf(values)
    return {
      ...form,
      ...ticket,
      fromSign,
      townZones,
      isBegun: ticket.zone !== null || values.number !== '',
      chooseTown(cityKey) {
        form.reset({...EMPTY, plate: values.plate}, {keepDefaultValues: true})
        void useParkingTown.save(cityKey)
      },
    }
  }, [form, watched, ticketOf, fromSign, townZones])
}
