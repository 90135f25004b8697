import {helpRequestSchema, type HelpRequest} from '@roadside/core/contract/helpRequests'
import {BLANK_DRAFT, draftAt, draftFrom, draftHere} from '@roadside/core/help/draft'
import {helpDraftSchema, type HelpDraft} from '@roadside/core/help/draftRecord'
import type {Fix} from '@roadside/core/help/fix'
import type {HelpDetails} from '@roadside/core/help/message'
import {describeHelpRequest} from '@roadside/core/help/request'
import {refTo} from '@roadside/core/vehicleRef'

import {newId} from '@/lib/device/id'
import {storedRecord} from '@/lib/storage/records'
import {createSmsFlow, type SmsAttempt} from '@/stores/sms/smsFlow'
import {rememberVehicle, useLastVehicle, useVehicles} from '@/stores/vehicles/vehicles'

import {recordHelpRequest} from './history'

/** The Help form. It outlives its screen and the app, and ends when it is sent or grows old. */
export const useHelpDraft = storedRecord('help-draft', {
  owner: 'task',
  goesOnAt: 'Help',
  schema: () => helpDraftSchema,
  empty: BLANK_DRAFT,
})

export const currentDraft = (): HelpDraft => draftAt(useHelpDraft.getState(), Date.now())

/** Stores what the time and the fix have done to the draft. It is no change of the driver's. */
export function settleDraft(fix: Fix | null): void {
  const stored = useHelpDraft.getState()
  const settled = draftHere(stored, fix, Date.now())
  if (settled !== stored) void useHelpDraft.save(settled)
}

export function changeDraft(change: Partial<HelpDraft>): void {
  const now = Date.now()
  // New words are about where the car is now, which the next fresh fix shows.
  const newPlace = change.place !== undefined && {placeTypedAt: now, spot: null}
  void useHelpDraft.save({...currentDraft(), sentAs: [], ...change, ...newPlace, touchedAt: now})
}

export function draftAgain(request: HelpRequest): void {
  const saved = request.plate === null ? null : refTo(request.plate, useVehicles.getState())
  // The last vehicle is remembered with the plate that it had then, which may since be corrected.
  const vehicle = [saved, useLastVehicle.getState()].find(
    (ref) => ref?.id && ref.plate === request.plate
  )
  void useHelpDraft.save(draftFrom(request, vehicle ?? null, Date.now()))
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

export const helpSms = createSmsFlow(
  'help',
  () => helpRequestSchema,
  async (request) => {
    const ending = isInForm(request)
      ? [useHelpDraft.save(BLANK_DRAFT), rememberVehicle(request.plate)]
      : []
    await Promise.all([recordHelpRequest(request), ...ending])
  }
)
