import type {HelpRequest, HelpType} from '../contract/helpRequests'
import {leastKmBetween} from './fix'
import {carries} from './message'
import {ELSEWHERE_KM, freshFixOf, isStillWaiting} from './request'

/** The calls and messages about one mishap. It is read from the history, and never stored. */
export interface Incident {
  /** The id of its first request. */
  id: string
  /** What the last message asked for; with calls alone, what the driver chose, if anything. */
  type: HelpType | null
  plate: string | null
  latest: HelpRequest
  /** Newest first. */
  requests: HelpRequest[]
}

function continues(request: HelpRequest, {type, plate, latest}: Incident): boolean {
  const [here, there] = [freshFixOf(request), freshFixOf(latest)]
  const isOtherCar = request.plate && plate && request.plate !== plate
  // A breakdown can turn into a tow, but a question is a matter of its own.
  const isOtherMatter = request.type && type && (request.type === 'advice') !== (type === 'advice')
  const isElsewhere = here && there && leastKmBetween(here, there) > ELSEWHERE_KM
  return !isOtherCar && !isOtherMatter && !isElsewhere
}

function incidentOf(latest: HelpRequest, earlier?: Incident): Incident {
  const requests = [latest, ...(earlier?.requests ?? [])]
  const message = requests.find(({channel}) => channel === 'sms')
  return {
    id: earlier?.id ?? latest.id,
    type: message?.type ?? latest.type ?? earlier?.type ?? null,
    plate: latest.plate ?? earlier?.plate ?? null,
    latest,
    requests,
  }
}

/** Both the history and the result are newest first. */
export function incidentsOf(history: readonly HelpRequest[]): Incident[] {
  const incidents: Incident[] = []
  for (const request of [...history].reverse()) {
    const at = Date.parse(request.sentAt)
    const firstClosed = incidents.findIndex(({latest}) => !isStillWaiting(latest, at))
    const open = firstClosed === -1 ? incidents : incidents.slice(0, firstClosed)
    const index = open.findIndex((incident) => continues(request, incident))
    const [earlier] = index === -1 ? [] : incidents.splice(index, 1)
    incidents.unshift(incidentOf(request, earlier))
  }
  return incidents
}

/** The incident that the driver is probably still in. */
export function openIncident(history: readonly HelpRequest[], now: number): Incident | null {
  if (!history[0] || !isStillWaiting(history[0], now)) return null
  return incidentsOf(history)[0] ?? null
}

/** Whether someone may be on their way to the car. */
export const awaitsPatrol = ({type}: Incident): boolean => type !== null && type !== 'advice'

export const isAccident = ({requests}: Incident): boolean =>
  requests.some(({text}) => carries(text, 'accident', {accident: true}))
