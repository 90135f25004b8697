import {locationState, staleMinutes, type LocationState} from '@roadside/core/help/fix'
import {writeHelpMessage, type HelpDetails, type HelpMessage} from '@roadside/core/help/message'
import {describeHelpRequest} from '@roadside/core/help/request'

import {useLocating} from '@/hooks/help/useLocating'
import {useNow} from '@/hooks/useNow'
import type {ComposerResult} from '@/lib/device/types'
import {newId} from '@/lib/device/id'
import {useConfig} from '@/stores/settings/config'
import {helpSms, subjectOf, useHelpDraft} from '@/stores/help/draft'
import {useLastPlate, useUsualPlate} from '@/stores/vehicles/vehicles'

export interface HelpForm {
  details: HelpDetails
  message: HelpMessage
  location: {state: LocationState; minutesOld: number; onRetry: () => void}
  send: () => Promise<ComposerResult | 'repeat'>
}

/** The draft, the position and the time, as the one message that is both shown and sent. */
export function useHelpForm(): HelpForm {
  const {smsNumber} = useConfig().center
  const usualPlate = useUsualPlate()
  const {plate = usualPlate, ...draft} = useHelpDraft()
  const locating = useLocating()
  const now = useNow(1000)
  const details = {...draft, plate, fix: locating.fix}
  const message = writeHelpMessage(details, now)

  const send = (): Promise<ComposerResult | 'repeat'> => {
    const {text} = message
    if (plate) void useLastPlate.save(plate)
    const kept = describeHelpRequest(details, {id: newId(), text, now: Date.now()})
    return helpSms.send({subject: subjectOf(kept), number: smsNumber, text, kept})
  }

  const minutesOld = (locating.fix && staleMinutes(locating.fix, now)) ?? 0
  const location = {state: locationState(locating, now), minutesOld, onRetry: locating.retry}
  return {details, message, location, send}
}
