import {normalisePlate} from '@roadside/core/plate'
import type {ReactElement} from 'react'
import {useController, useWatch} from 'react-hook-form'
import {useTranslation} from 'react-i18next'

import {Checkbox} from '@/components/ui/Checkbox'
import {Stack} from '@/components/ui/Stack'
import {FormTextField} from '@/forms/FormTextField'

import type {VehicleFormState} from './useVehicleForm'

interface Props {
  form: VehicleFormState
  autoFocus: boolean
}

export function PlateFields({form: {control, submit}, autoFocus}: Props): ReactElement {
  const {t} = useTranslation()
  const plate = normalisePlate(useWatch({control, name: 'plate'}))
  const foreign = useController({control, name: 'foreign', rules: {deps: 'plate'}}).field
  return (
    <Stack gap="none">
      <FormTextField
        control={control}
        name="plate"
        label={t('vehicles.plate')}
        hint={plate && t('vehicles.savedAs', {plate})}
        placeholder="BG 123-AB"
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={30}
        onSubmitEditing={submit}
        testID="vehicle-plate"
      />
      <Checkbox
        label={t('vehicles.foreign')}
        checked={foreign.value ?? false}
        onChange={foreign.onChange}
        testID="vehicle-foreign"
      />
    </Stack>
  )
}
