import * as z from 'zod/mini'

import {refusal} from '../../refusal'
import {displayNameField, emailField, newPasswordField, passwordSignInSchema} from '../account'
import {idField, instantField} from '../fields'

/** A person holds any of them, and none includes another. */
export const STAFF_ROLES = ['content', 'support', 'admin'] as const
export type StaffRole = (typeof STAFF_ROLES)[number]

const STAFF_PASSWORD_MIN_LENGTH = 12

const rolesField = z.array(z.enum(STAFF_ROLES)).check(
  z.overwrite((roles) => STAFF_ROLES.filter((role) => roles.includes(role))),
  z.minLength(
    1,
    refusal('staff.noRole', {sr: 'Изаберите бар једну улогу.', en: 'Choose at least one role.'})
  )
)

/** Authenticator apps show it as "123 456". */
const codeField = z.string().check(
  z.overwrite((code) => code.replace(/\s/g, '')),
  z.regex(
    /^\d{6}$/,
    refusal('staff.codeFormat', {sr: 'Код има шест цифара.', en: 'The code has six digits.'})
  )
)

export const staffPersonSchema = z.object({
  id: idField,
  email: z.string(),
  /** Empty until the invitation is accepted. */
  name: z.string(),
  roles: z.array(z.enum(STAFF_ROLES)),
  isInvited: z.boolean(),
  signedInAt: z.nullable(instantField),
})
export type StaffPerson = z.infer<typeof staffPersonSchema>

/** Only the demo's own account signs in without a code. */
export const staffSignInSchema = z.extend(passwordSignInSchema, {code: z.optional(codeField)})
export type StaffSignIn = z.infer<typeof staffSignInSchema>

export const newStaffSchema = z.object({email: emailField, roles: rolesField})
export type NewStaff = z.infer<typeof newStaffSchema>
export const rolesChangeSchema = z.object({roles: rolesField})

export const invitationSchema = z.object({email: z.string(), link: z.string()})
export type Invitation = z.infer<typeof invitationSchema>

export const invitationTokenSchema = z.object({token: z.string().check(z.maxLength(100))})

/** What an authenticator app needs: `uri` for its camera, or `secret` to type. */
export const enrolmentSchema = z.object({email: z.string(), uri: z.string(), secret: z.string()})
export type Enrolment = z.infer<typeof enrolmentSchema>

export const joiningSchema = z.extend(invitationTokenSchema, {
  name: displayNameField,
  password: z.string().check(
    z.minLength(STAFF_PASSWORD_MIN_LENGTH, {
      abort: true,
      error: refusal('staff.passwordTooShort', {
        sr: `Лозинка мора да има најмање ${STAFF_PASSWORD_MIN_LENGTH} знакова.`,
        en: `A password needs at least ${STAFF_PASSWORD_MIN_LENGTH} characters.`,
      }),
    }),
    ...(newPasswordField.def.checks as z.core.$ZodCheck<string>[])
  ),
  code: codeField,
})
export type Joining = z.infer<typeof joiningSchema>
