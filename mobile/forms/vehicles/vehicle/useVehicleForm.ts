import {standardSchemaResolver} from '@hookform/resolvers/standard-schema'
import type {Vehicle, VehicleInput} from '@roadside/core/contract/vehicles'
import {useForm, type UseFormReturn} from 'react-hook-form'

import {saveVehicle} from '@/stores/vehicles/vehicles'

import {vehicleFormSchema} from './schema'

export interface VehicleFormState extends UseFormReturn<VehicleInput> {
  submit: () => void
}

export function useVehicleForm(
  onSaved: (plate: string) => void,
  vehicle?: Vehicle
): VehicleFormState {
  const form = useForm<VehicleInput>({
    resolver: standardSchemaResolver(vehicleFormSchema),
    defaultValues: {
      id: vehicle?.id,
      plate: vehicle?.plate ?? '',
      nickname: vehicle?.nickname ?? '',
      description: vehicle?.description ?? '',
      foreign: vehicle?.foreign ?? false,
    },
  })
  const submit = form.handleSubmit(async (input) => {
    await saveVehicle(input, vehicle)
    onSaved(input.plate)
  })
  return {...form, submit: () => void submit()}
}
