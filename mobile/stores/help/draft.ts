import {storableText} from '@roadside/core/contract/fields'
import {
  helpRequestSchema,
  type HelpRequest,
  type HelpType,
} from '@roadside/core/contract/helpRequests'
import {isStillWaiting} from '@roadside/core/help/request'

import {memoryStore} from '@/lib/storage/owners'
import {createSmsFlow} from '@/stores/sms/smsFlow'

import {recordHelpRequest} from './history'

export interface HelpDraft {
  type: HelpType
  /** Undefined until the driver chooses, which stands for their usual vehicle. */
  plate: string | null | undefined
  place: string
  note: string
}

const EMPTY: HelpDraft = {type: 'breakdown', plate: undefined, place: '', note: ''}

/** The Help form. It lives outside its screen, since the history and Home also fill and clear it. */
export const useHelpDraft = memoryStore({owner: 'task', goesOnAt: 'Help', empty: EMPTY})

export const clearHelpDraft = (): void => useHelpDraft.setState(EMPTY)

export function draftFrom(request: HelpRequest): void {
  const {type, plate, note} = request
  // Where the car stood last week would send the tow truck to the wrong road.
  const place = isStillWaiting(request, Date.now()) ? request.place : ''
  useHelpDraft.setState({type, plate, place, note})
}

/** Brings back the form of an unsent SMS after a restart, unless the driver has begun another. */
export function restoreDraft(request: HelpRequest): void {
  const {place, note} = useHelpDraft.getState()
  if (!place && !note) draftFrom(request)
}

export const helpSms = createSmsFlow('help', helpRequestSchema, async (request) => {
  // The answer may be about an earlier message, and must not wipe the one being written.
  const {place, note} = useHelpDraft.getState()
  if (storableText(place) === request.place && storableText(note) === request.note) clearHelpDraft()
  await recordHelpRequest(request)
})
