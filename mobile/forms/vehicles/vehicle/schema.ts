import {vehicleInputSchema} from '@roadside/core/contract/vehicles'
import * as z from 'zod/mini'

import {vehicleConflict} from '@/stores/vehicles/vehicles'

export const vehicleFormSchema = vehicleInputSchema.check(
  z.superRefine((vehicle, context) => {
    const message = vehicleConflict(vehicle)
    if (message) context.addIssue({code: 'custom', path: ['plate'], message})
  })
)
