import type {Day} from '@roadside/core/calendar'
import type {ParkingSession} from '@roadside/core/parkingRecords'
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form'

import {builtOnCheck} from '@/forms/builtOnCheck'
import {setParkingEnd} from '@/stores/parking/sessions'

import {endDayOf, endOf, endSchema, type EndValues} from './schema'

interface EndFormState extends UseFormReturn<EndValues> {
  chosenDay: Day
  submit: () => void
}

export function useEndForm({id, startedAt}: ParkingSession, onSaved: () => void): EndFormState {
  const form = useForm<EndValues>({
    resolver: builtOnCheck(() => endSchema(startedAt)),
    defaultValues: {time: '', day: null},
  })
  const [time, day] = useWatch({control: form.control, name: ['time', 'day']})
  const submit = form.handleSubmit((values) => {
    void setParkingEnd(id, endOf(values, startedAt))
    onSaved()
  })
  return {...form, chosenDay: endDayOf({time, day}, startedAt), submit: () => void submit()}
}
