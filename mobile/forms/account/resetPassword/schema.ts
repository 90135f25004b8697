import {passwordResetSchema} from '@roadside/core/contract/account'
import * as z from 'zod/mini'

export const newPasswordSchema = z.omit(passwordResetSchema, {token: true})
