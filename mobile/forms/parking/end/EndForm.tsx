import type {ParkingSession} from '@roadside/core/parkingRecords'
import {possibleEndDays} from '@roadside/core/parkingHours'
import type {ReactElement} from 'react'

import {SessionSummary} from '@/components/parking/SessionSummary'
import {Button} from '@/components/ui/Button'
import {Card} from '@/components/ui/Card'
import {Chip} from '@/components/ui/Chip'
import {Field} from '@/components/ui/Field'
import {Grid} from '@/components/ui/Grid'
import {Screen} from '@/components/ui/Screen'
import {FormTextField} from '@/forms/FormTextField'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'

import {useEndForm} from './useEndForm'

interface Props {
  session: ParkingSession
  onSaved: () => void
}

export function EndForm({session, onSaved}: Props): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const {control, setValue, chosenDay, submit} = useEndForm(session, onSaved)
  return (
    <Screen footer={<Button label={t('common.save')} onPress={submit} testID="parking-end-save" />}>
      <Card stripe="brand">
        <SessionSummary session={session} />
      </Card>
      <FormTextField
        control={control}
        name="time"
        label={t('parking.endTime')}
        placeholder="08:00"
        // This keypad has no colon, but has the point or comma that does as well.
        inputMode="decimal"
        autoComplete="off"
        maxLength={10}
        onSubmitEditing={submit}
        testID="parking-end-time"
      />
      <Field label={t('parking.endDay')}>
        <Grid role="radiogroup" aria-label={t('parking.endDay')}>
          {possibleEndDays(session.startedAt).map((possible) => (
            <Chip
              key={possible}
              label={format.day(possible)}
              chosen={possible === chosenDay}
              onPress={() => setValue('day', possible)}
              testID={`parking-end-day-${possible}`}
            />
          ))}
        </Grid>
      </Field>
    </Screen>
  )
}
