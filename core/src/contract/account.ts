import * as z from 'zod/mini'

import {refusal} from '../refusal'
import {LANGUAGES} from '../language'
import {idField, instantField, openEnum, typedText} from './fields'

export const PASSWORD_MIN_LENGTH = 8
export const PASSWORD_MAX_LENGTH = 128
export const DISPLAY_NAME_MAX_LENGTH = 80

const INVALID_EMAIL = refusal('account.invalidEmail', {
  sr: 'Унесите исправну адресу е-поште.',
  en: 'Enter a valid e-mail address.',
})
const PASSWORD_TOO_LONG = refusal('account.passwordTooLong', {
  sr: `Лозинка може да има највише ${PASSWORD_MAX_LENGTH} знакова.`,
  en: `A password has at most ${PASSWORD_MAX_LENGTH} characters.`,
})

/** The same address whatever its case or surrounding spaces. */
export const emailField = z
  .string()
  .check(
    z.trim(),
    z.toLowerCase(),
    z.maxLength(254, {error: INVALID_EMAIL, abort: true}),
    z.email(INVALID_EMAIL)
  )

const currentPasswordField = z
  .string()
  .check(
    z.minLength(
      1,
      refusal('account.passwordMissing', {sr: 'Унесите лозинку.', en: 'Enter your password.'})
    ),
    z.maxLength(PASSWORD_MAX_LENGTH, PASSWORD_TOO_LONG)
  )

export const newPasswordField = z.string().check(
  z.minLength(
    PASSWORD_MIN_LENGTH,
    refusal('account.passwordTooShort', {
      sr: `Лозинка мора да има најмање ${PASSWORD_MIN_LENGTH} знакова.`,
      en: `A password needs at least ${PASSWORD_MIN_LENGTH} characters.`,
    })
  ),
  z.maxLength(PASSWORD_MAX_LENGTH, PASSWORD_TOO_LONG)
)

export const displayNameField = typedText(DISPLAY_NAME_MAX_LENGTH).check(
  z.minLength(
    1,
    refusal('account.nameMissing', {sr: 'Унесите име и презиме.', en: 'Enter your name.'})
  )
)

const languageField = z.enum(LANGUAGES)

export const userSchema = z.object({
  id: idField,
  email: z.string(),
  /** Whether a mailed link or the provider has proved the address. Absent from an older copy. */
  emailConfirmed: z.optional(z.boolean()),
  displayName: z.string(),
  memberNumber: z.nullable(z.string()),
  language: openEnum(LANGUAGES),
  /** False for someone who has only ever signed in through the provider. */
  hasPassword: z.boolean(),
  createdAt: instantField,
})
export type User = z.infer<typeof userSchema>

export const sessionSchema = z.object({token: z.string(), user: userSchema})
export type Session = z.infer<typeof sessionSchema>

export const registrationSchema = z.object({
  email: emailField,
  password: newPasswordField,
  displayName: displayNameField,
  /** The request's language when absent. */
  language: z.optional(languageField),
})
export type Registration = z.infer<typeof registrationSchema>

export const passwordSignInSchema = z.object({email: emailField, password: currentPasswordField})
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>

const providerSignInSchema = z.object({
  /** The ID token of the configured OpenID Connect issuer. */
  providerToken: z.string().check(z.minLength(1), z.maxLength(8192)),
  /** The secret whose SHA-256, in hex, is the token's `nonce`. Absent only if the token has none. */
  nonce: z.optional(z.string().check(z.minLength(1), z.maxLength(200))),
})
export type ProviderSignIn = z.infer<typeof providerSignInSchema>

export const signInSchema = z.union([passwordSignInSchema, providerSignInSchema])
export type SignIn = z.infer<typeof signInSchema>

/** `PUT /me/password`, which ends every session and answers a new one. */
export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordField,
  newPassword: newPasswordField,
})
export type PasswordChange = z.infer<typeof passwordChangeSchema>

/** `POST /auth/password-reset`, which answers 204 whether or not the address has an account. */
export const resetRequestSchema = z.object({email: emailField})
export type ResetRequest = z.infer<typeof resetRequestSchema>

/** The token from the fragment of a mailed link. */
export const linkSchema = z.object({token: z.string().check(z.minLength(1), z.maxLength(100))})

/** The address that a mailed link is about. */
export const linkAddressSchema = z.object({email: z.string()})

/** `PUT /me/email`, which changes nothing until the link that it mails is opened. */
export const emailChangeSchema = z.object({
  email: emailField,
  currentPassword: currentPasswordField,
})
export type EmailChange = z.infer<typeof emailChangeSchema>

/** `GET /auth/accounts/:id` */
export const accountStatusSchema = z.object({deleted: z.boolean()})

/** `POST /auth/password-reset/confirm`, which ends every session and answers a new one. */
export const passwordResetSchema = z.extend(linkSchema, {password: newPasswordField})
export type PasswordReset = z.infer<typeof passwordResetSchema>

/** `PATCH /me` */
export const profileChangeSchema = z.partial(
  z.object({displayName: displayNameField, language: languageField})
)
