import {describeHelpRequest} from '@roadside/core/help/request'

import {connectApp, startBackgroundWork} from '@/app/backgroundWork'
import {queryClient} from '@/lib/api/queryClient'
import {newId} from '@/lib/device/id'
import {openStorage} from '@/lib/storage/records'
import {useHelpHistory} from '@/stores/help/history'
import {useVehicles} from '@/stores/vehicles/vehicles'

import {callAs} from './accounts'
import {wipeMemory} from './phone/memory'

let stops = []

function kill() {
  stops.forEach((stop) => stop())
  queryClient.clear()
  wipeMemory()
}

afterEach(kill)

/** Starts the app without its screens, killing it first. The disk survives. */
export async function boot() {
  kill()
  await openStorage()
  stops = [connectApp(), startBackgroundWork()]
}

export const helpRequest = (note) =>
  describeHelpRequest(
    {type: 'towing', fix: null, place: '', plate: null, note},
    {id: newId(), text: null, now: Date.now()}
  )

const summary = (vehicles, history) => ({
  vehicles: vehicles.map(({plate, nickname}) => [plate, nickname].join(' ').trim()).sort(),
  notes: history.map(({note}) => note).sort(),
})

export const onPhone = () => summary(useVehicles.getState(), useHelpHistory.getState())

export const onServer = async (session) =>
  summary(await callAs(session, 'GET', '/vehicles'), await callAs(session, 'GET', '/help-requests'))

export const vehicleWith = (plate) => useVehicles.getState().find((saved) => saved.plate === plate)
