import {withSms, type Spot} from '@roadside/core/parking'
import {
  parkingSessionSchema,
  parkingSmsSchema,
  type ParkingSession,
} from '@roadside/core/parkingRecords'
import * as z from 'zod/mini'

import {memoryStore} from '@/lib/storage/owners'
import {storedList, storedRecord} from '@/lib/storage/records'
import {createSmsFlow} from '@/stores/sms/smsFlow'
import {rememberVehicle} from '@/stores/vehicles/vehicles'

const withMessages = ({smsIds, ...session}: {smsIds: string[]; startedAt: string}): object => ({
  ...session,
  endSetAt: null,
  messages: smsIds.map((id, index) => ({id, sentAt: index === 0 ? session.startedAt : null})),
})

/** The history, running sessions included. Reminders follow it by themselves. */
export const useParkingSessions = storedList('parking', {
  owner: 'person',
  item: () => parkingSessionSchema,
  migrations: [withMessages],
})

/** In place of a `cityKey`, which has no capitals: the driver types the number from the sign. */
export const OTHER_TOWN = 'OTHER'
export const useParkingTown = storedRecord('parking-town', {
  owner: 'person',
  schema: () => z.nullable(z.string()),
  empty: null,
})

/** What Pay again hands to the form. */
export const useSpotToRepeat = memoryStore<Spot | null>({owner: 'task', empty: null})

export const parkingSms = createSmsFlow(
  'parking',
  () => parkingSmsSchema,
  async (sms) => {
    void rememberVehicle(sms.plate)
    await useParkingSessions.save(withSms(useParkingSessions.getState(), sms))
  }
)

function change(id: string, fields: Partial<ParkingSession>): Promise<void> {
  return useParkingSessions.save(
    useParkingSessions.getState().map((held) => (held.id === id ? {...held, ...fields} : held))
  )
}

export const endParking = (id: string): Promise<void> => change(id, {status: 'ended'})

export const resumeParking = (id: string): Promise<void> => change(id, {status: 'active'})

/** Takes the end that the operator's reply names in place of our estimate. */
export const setParkingEnd = (id: string, endsAt: number): Promise<void> =>
  change(id, {endsAt: new Date(endsAt).toISOString(), endSetAt: new Date().toISOString()})
