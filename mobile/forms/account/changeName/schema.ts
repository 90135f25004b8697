import {displayNameField} from '@roadside/core/contract/account'
import * as z from 'zod/mini'

export const changeNameSchema = z.object({displayName: displayNameField})
