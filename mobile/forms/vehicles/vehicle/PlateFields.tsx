import {normalisePlate, plateRefusal} from '@roadside/core/plate'
import type {ReactElement} from 'react'
import {useController, useWatch} from 'react-hook-form'

import {Checkbox} from '@/components/ui/Checkbox'
import {Notice} from '@/components/ui/Notice'
import {Stack} from '@/components/ui/Stack'
import {FormTextField} from '@/forms/FormTextField'
import {useRefusalText} from '@/hooks/useRefusalText'
import {useTranslate} from '@/hooks/useTranslate'

import type {VehicleFormState} from './useVehicleForm'

interface Props {
  form: VehicleFormState
  autoFocus: boolean
  /** What a message will carry, even if it cannot be saved. */
  sentAs?: string | null
}

export function PlateFields({form: {control, submit}, autoFocus, sentAs}: Props): ReactElement {
  const t = useTranslate()
  const refusalText = useRefusalText()
  const typed = useWatch({control, name: 'plate'})
  const foreign = useController({control, name: 'foreign', rules: {deps: 'plate'}}).field
  const plate = normalisePlate(typed, foreign.value)
  const refusal = plateRefusal(plate, foreign.value ?? false)
  const outcome = refusal ? refusalText(refusal) : t('vehicles.savedAs', {plate})
  const otherReading = normalisePlate(typed, !foreign.value)
  const doubt = foreign.value ? 'vehicles.readByShape' : 'vehicles.readBySound'
  return (
    <Stack gap="xs">
      <FormTextField
        control={control}
        name="plate"
        label={t('vehicles.plate')}
        hint={plate && outcome}
        placeholder="BG 123-AB"
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={30}
        onSubmitEditing={submit}
        testID="vehicle-plate"
      />
      {!refusal && otherReading !== plate && (
        <Notice tone="caution" text={t(doubt, {plate, otherReading})} testID="plate-reading" />
      )}
      {refusal && sentAs && (
        <Notice text={t('vehicles.sentAs', {plate: sentAs})} testID="plate-sent-as" />
      )}
      <Checkbox
        label={t('vehicles.foreign')}
        checked={foreign.value ?? false}
        onChange={foreign.onChange}
        testID="vehicle-foreign"
      />
    </Stack>
  )
}
