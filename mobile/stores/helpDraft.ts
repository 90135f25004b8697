import {
  helpRequestSchema,
  type HelpRequest,
  type HelpType,
} from '@roadside/core/contract/helpRequests'
import {create} from 'zustand'

import {createSmsFlow} from '@/lib/smsFlow'

import {recordHelpRequest} from './helpHistory'

export interface HelpDraft {
  type: HelpType
  /** Undefined until the driver chooses, which stands for their usual vehicle. */
  plate: string | null | undefined
  place: string
  note: string
}

const EMPTY: HelpDraft = {type: 'breakdown', plate: undefined, place: '', note: ''}

/** The Help form. It lives outside its screen, since the history and Home also fill and clear it. */
export const useHelpDraft = create<HelpDraft>(() => EMPTY)

export const clearHelpDraft = (): void => useHelpDraft.setState(EMPTY)

export function draftFrom({type, plate, place, note}: HelpRequest): void {
  useHelpDraft.setState({type, plate, place, note})
}

/** Brings back the form of an unsent SMS after a restart, unless the driver has begun another. */
export function restoreDraft(request: HelpRequest): void {
  const {place, note} = useHelpDraft.getState()
  if (!place && !note) draftFrom(request)
}

export const helpSms = createSmsFlow('help', helpRequestSchema, async (request) => {
  clearHelpDraft()
  await recordHelpRequest(request)
})
