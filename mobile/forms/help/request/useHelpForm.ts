import {locationState, staleMinutes, type LocationState} from '@roadside/core/help/fix'
import {writeHelpMessage, type HelpDetails, type HelpMessage} from '@roadside/core/help/message'
import {describeHelpRequest} from '@roadside/core/help/request'
import {useEffect} from 'react'
import {useForm, type UseFormReturn} from 'react-hook-form'

import {useLocating} from '@/hooks/help/useLocating'
import {useNow} from '@/hooks/useNow'
import {newId} from '@/lib/device/id'
import type {ComposerResult} from '@/lib/device/types'
import {helpSms, useHelpDraft} from '@/stores/help/draft'
import {useConfig} from '@/stores/settings/config'
import {useLastPlate, useUsualPlate} from '@/stores/vehicles/vehicles'

import {HELP_FIELDS, type HelpValues} from './schema'

export interface HelpFormState {
  form: UseFormReturn<HelpValues>
  details: HelpDetails
  message: HelpMessage
  location: {state: LocationState; minutesOld: number; onRetry: () => void}
  send: () => Promise<ComposerResult | 'repeat'>
}

/** A form kept equal to the stored draft, which outlives it and which other screens also change. */
function useDraftForm(): UseFormReturn<HelpValues> {
  const form = useForm<HelpValues>({defaultValues: useHelpDraft.getState()})
  const {getValues, setValue, subscribe} = form
  useEffect(() => {
    const differs = (field: keyof HelpValues): boolean =>
      getValues(field) !== useHelpDraft.getState()[field]
    const showDraft = (draft: HelpValues): void =>
      HELP_FIELDS.filter(differs).forEach((field) => setValue(field, draft[field]))
    showDraft(useHelpDraft.getState())
    const stops = [
      useHelpDraft.subscribe(showDraft),
      subscribe({
        formState: {values: true},
        callback({name}) {
          const field = HELP_FIELDS.find((known) => known === name)
          if (field && differs(field)) useHelpDraft.setState({[field]: getValues(field)})
        },
      }),
    ]
    return () => stops.forEach((stop) => stop())
  }, [getValues, setValue, subscribe])
  return form
}

/** The draft, the position and the time, as the one message that is both shown and sent. */
export function useHelpForm(): HelpFormState {
  const form = useDraftForm()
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
    return helpSms.send({number: smsNumber, text, kept})
  }

  const minutesOld = (locating.fix && staleMinutes(locating.fix, now)) ?? 0
  const location = {state: locationState(locating, now), minutesOld, onRetry: locating.retry}
  return {form, details, message, location, send}
}
