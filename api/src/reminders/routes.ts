import {reminderChoiceSchema, reminderStopSchema} from '@roadside/core/contract/reminders'
import {eq} from 'drizzle-orm'

import {hashToken} from '../accounts/tokens'
import {getUser} from '../accounts/users'
import {NO_CONTENT, type Feature} from '../http/api'
import {problem} from '../http/problem'
import {chooseMail, fingerprint, wantsMail} from './optOuts'
import {scheduleReminders} from './schedule'
import {renewalReminders} from './tables'

const unknownLink = problem(400, 'invalid-reminder-link', {
  sr: 'Линк није исправан. Отворите га из последњег подсетника или се пријавите.',
  en: 'The link is not valid. Open it from the latest reminder, or sign in.',
})

export const reminders: Feature = (api, services) => {
  const {db} = services
  const addressOf = async (userId: string): Promise<string> =>
    fingerprint((await getUser(db, userId)).email)

  scheduleReminders(services)

  api.get(
    '/me/reminders',
    {schema: {summary: 'Whether reminders come by mail', response: {200: reminderChoiceSchema}}},
    async ({userId}) => ({byMail: await wantsMail(db, await addressOf(userId))})
  )

  api.put(
    '/me/reminders',
    {
      schema: {
        summary: 'Switch reminders by mail on or off',
        body: reminderChoiceSchema,
        response: {200: reminderChoiceSchema},
      },
    },
    async ({userId, body}) => {
      await chooseMail(db, await addressOf(userId), body.byMail)
      return body
    }
  )

  api.post(
    '/reminders/stop',
    {
      config: {public: true},
      schema: {
        summary: 'Stop reminders to the address that this link was mailed to',
        body: reminderStopSchema,
        response: NO_CONTENT,
      },
    },
    async ({body}, reply) => {
      const [mailed] = await db
        .select()
        .from(renewalReminders)
        .where(eq(renewalReminders.tokenHash, hashToken(body.token)))
      if (!mailed) throw unknownLink()
      await chooseMail(db, mailed.addressHash, false)
      return reply.code(204).send()
    }
  )
}
