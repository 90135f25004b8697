import {useEffect} from 'react'
import {useForm, type UseFormReturn} from 'react-hook-form'

import {changeDraft, currentDraft, useHelpDraft} from '@/stores/help/draft'

import {HELP_FIELDS, type HelpValues} from './schema'

/** A form kept equal to the stored draft, which outlives it and which other screens also change. */
export function useDraftForm(): UseFormReturn<HelpValues> {
  const form = useForm<HelpValues>({defaultValues: currentDraft()})
  const {getValues, setValue, subscribe} = form
  useEffect(() => {
    const differs = (field: keyof HelpValues): boolean => getValues(field) !== currentDraft()[field]
    const showDraft = (): void =>
      HELP_FIELDS.filter(differs).forEach((field) => setValue(field, currentDraft()[field]))
    showDraft()
    const stops = [
      useHelpDraft.subscribe(showDraft),
      subscribe({
        formState: {values: true},
        callback({name}) {
          const field = HELP_FIELDS.find((known) => known === name)
          if (field && differs(field)) changeDraft({[field]: getValues(field)})
        },
      }),
    ]
    return () => stops.forEach((stop) => stop())
  }, [getValues, setValue, subscribe])
  return form
}
