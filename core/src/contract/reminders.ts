import * as z from 'zod/mini'

/** `GET` and `PUT /me/reminders`: whether renewal reminders go to the account's address. */
export const reminderChoiceSchema = z.object({byMail: z.boolean()})

/** `POST /reminders/stop`, with the token from a reminder's link. It needs no account. */
export const reminderStopSchema = z.object({token: z.string().check(z.regex(/^[\w-]{1,100}$/))})
