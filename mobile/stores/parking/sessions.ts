import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import {
  parkingSessionSchema,
  parkingSmsSchema,
  reminderTime,
  sessionAfter,
  shownUntil,
  withSession,
  type ParkingSession,
} from '@roadside/core/parking'
import * as z from 'zod/mini'

import {notifier} from '@/lib/device/notifier'
import {phoneTime} from '@/lib/phoneTime'
import type {ComposerResult} from '@/lib/device/types'
import {i18n} from '@/lib/i18n'
import {newId} from '@/lib/device/id'
import {createSmsFlow} from '@/stores/sms/smsFlow'
import {storedList, storedRecord} from '@/lib/storage/records'

import {useLastPlate} from '@/stores/vehicles/vehicles'

/** Soonest end first, finished ones included: `useRunningParking` has those to show. */
export const useParkingSessions = storedList('parking', {
  owner: 'person',
  item: parkingSessionSchema,
  onEnd: (sessions) => Promise.all(sessions.map(({reminderId}) => cancelReminder(reminderId))),
})

/** In place of a `cityKey`, which has no capitals: the driver types the number from the sign. */
export const OTHER_TOWN = 'OTHER'
export const useParkingTown = storedRecord('parking-town', {
  owner: 'person',
  schema: z.nullable(z.string()),
  empty: null,
})

export function zoneTitle({city, zoneName, shortNumber}: ParkingZone): string {
  return city ? `${city}, ${zoneName}` : i18n.t('parking.signZone', {number: shortNumber})
}

const sessionWithId = (id: string): ParkingSession | undefined =>
  useParkingSessions.getState().find((session) => session.id === id)

const saveSession = (session: ParkingSession): Promise<void> =>
  useParkingSessions.save(withSession(useParkingSessions.getState(), session, Date.now()))

async function cancelReminder(id: string | null): Promise<void> {
  if (id) await notifier.cancel(id)
}

async function moveReminder(session: ParkingSession): Promise<void> {
  const at = reminderTime(session)
  if (at === null || session.status === 'ended') return
  const reminderId = await notifier.schedule(
    at,
    i18n.t('parking.reminderTitle', {time: phoneTime(shownUntil(session))}),
    `${session.plate} · ${zoneTitle(session.zone)}`
  )
  // The session may have been ended, extended or forgotten while the system asked for permission.
  const current = sessionWithId(session.id)
  if (current?.status !== 'active' || current.endsAt !== session.endsAt) {
    return cancelReminder(reminderId)
  }
  await Promise.all([saveSession({...current, reminderId}), cancelReminder(current.reminderId)])
}

export const parkingSms = createSmsFlow('parking', parkingSmsSchema, async (sms) => {
  const session = sessionAfter(useParkingSessions.getState(), sms)
  await saveSession(session)
  // Not awaited: paying must not hang on the permission dialog.
  void moveReminder(session)
})

/** The body is the plate exactly: with its accents folded it would pay for another town's car. */
export function textOperator(zone: ParkingZone, plate: string): Promise<ComposerResult | 'repeat'> {
  void useLastPlate.save(plate)
  const kept = {id: newId(), plate, zone, sentAt: new Date().toISOString()}
  return parkingSms.send({number: zone.shortNumber, text: plate, kept})
}

export async function endParking(id: string): Promise<void> {
  const session = sessionWithId(id)
  if (!session) return
  await Promise.all([
    saveSession({...session, status: 'ended', reminderId: null}),
    cancelReminder(session.reminderId),
  ])
}
