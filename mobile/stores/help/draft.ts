import {helpRequestSchema, type HelpRequest} from '@roadside/core/contract/helpRequests'
import {
  BLANK_DRAFT,
  draftAt,
  draftFrom,
  helpDraftSchema,
  type HelpDraft,
} from '@roadside/core/help/draft'
import type {HelpDetails} from '@roadside/core/help/message'
import {describeHelpRequest} from '@roadside/core/help/request'

import {newId} from '@/lib/device/id'
import {storedRecord} from '@/lib/storage/records'
import {createSmsFlow, type SmsAttempt} from '@/stores/sms/smsFlow'
import {rememberVehicle, useVehicles} from '@/stores/vehicles/vehicles'

import {recordHelpRequest} from './history'

/** The Help form. It outlives its screen and the app, and ends when it is sent or grows old. */
export const useHelpDraft = storedRecord('help-draft', {
  owner: 'task',
  goesOnAt: 'Help',
  schema: helpDraftSchema,
  empty: BLANK_DRAFT,
})

export const currentDraft = (): HelpDraft => draftAt(useHelpDraft.getState(), Date.now())

export const endDraft = (): Promise<void> => useHelpDraft.save(BLANK_DRAFT)

export function changeDraft(change: Partial<HelpDraft>): void {
  void useHelpDraft.save({...currentDraft(), sentAs: [], ...change, touchedAt: Date.now()})
}

export function draftAgain(request: HelpRequest): void {
  const vehicle = useVehicles.getState().find(({plate}) => plate === request.plate)
  const ref = vehicle ? {id: vehicle.id, plate: vehicle.plate} : null
  void useHelpDraft.save(draftFrom(request, ref, Date.now()))
}

/** A new attempt at the form's message, which the form remembers as its own. */
export function attemptFromForm(
  details: HelpDetails,
  text: string,
  number: string
): SmsAttempt<HelpRequest> {
  const kept = describeHelpRequest(details, {id: newId(), text, now: Date.now()})
  changeDraft({sentAs: [...currentDraft().sentAs, kept.id]})
  return {number, text, kept}
}

/** Whether the form still holds that message. An answer about any other must not touch the form. */
export const isInForm = ({id}: HelpRequest): boolean => currentDraft().sentAs.includes(id)

export const helpSms = createSmsFlow('help', helpRequestSchema, async (request) => {
  const ending = isInForm(request) ? [endDraft(), rememberVehicle(request.plate)] : []
  await Promise.all([recordHelpRequest(request), ...ending])
})
