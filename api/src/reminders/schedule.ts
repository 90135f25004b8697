import {addYear, belgradeDay, MINUTE_MS, type Day} from '@roadside/core/calendar'
import {currentNotice} from '@roadside/core/renewals'
import {and, eq, gte, lt} from 'drizzle-orm'

import {hashToken, newToken} from '../accounts/tokens'
import type {Services} from '../services'
import {fingerprint, wantsMail} from './optOuts'
import {reminderMail} from './reminderMail'
import {comingRenewals, type Renewal} from './renewals'
import {reminderOptOuts, renewalReminders} from './tables'

const LOOK_EVERY_MS = 10 * MINUTE_MS
/** Spreads a busy day's reminders out, so that they do not use up the mail server's quota. */
const MAX_PER_LOOK = 250

interface Notice {
  subject: string
  lastDay: Day
  daysBefore: number
}

const noticeFor = ({subject, lastDay}: Renewal, today: Day): Notice => ({
  subject: fingerprint(subject),
  lastDay,
  daysBefore: currentNotice(lastDay, today) ?? 0,
})
const keyOf = ({subject, lastDay, daysBefore}: Notice): string =>
  `${subject} ${lastDay} ${daysBefore}`

export function scheduleReminders({backOffice: db, now, jobs, mail, publicUrl}: Services): void {
  // The mail server may be down for days, so the job asks again whether the mail is still due.
  const send = jobs.define(
    'send-renewal-reminder',
    'unhurried',
    async (job: Notice & {userId: string}) => {
      const today = belgradeDay(now())
      const renewal = (await comingRenewals(db, today, job.userId)).find(
        (coming) => keyOf(noticeFor(coming, today)) === keyOf(job)
      )
      if (!renewal) return
      const addressHash = fingerprint(renewal.email)
      if (!(await wantsMail(db, addressHash))) return
      const token = newToken()
      const {subject, lastDay, daysBefore} = renewalReminders
      await db
        .update(renewalReminders)
        .set({addressHash, tokenHash: hashToken(token)})
        .where(
          and(eq(subject, job.subject), eq(lastDay, job.lastDay), eq(daysBefore, job.daysBefore))
        )
      await mail.deliver(reminderMail(renewal, publicUrl(), token))
    }
  )

  jobs.every('find-renewals', 'unhurried', LOOK_EVERY_MS, async () => {
    const today = belgradeDay(now())
    // A year on, the next reminder has brought a new link to stop them.
    await db.delete(renewalReminders).where(lt(renewalReminders.lastDay, addYear(today, -1)))
    const queued = await db
      .select()
      .from(renewalReminders)
      .where(gte(renewalReminders.lastDay, today))
    const done = new Set(queued.map(keyOf))
    const optOuts = await db.select().from(reminderOptOuts)
    const unwilling = new Set(optOuts.map(({addressHash}) => addressHash))
    const due = (await comingRenewals(db, today))
      .map((renewal) => ({
        userId: renewal.userId,
        notice: noticeFor(renewal, today),
        addressHash: fingerprint(renewal.email),
      }))
      .filter(({notice, addressHash}) => !done.has(keyOf(notice)) && !unwilling.has(addressHash))
      .sort((one, other) => one.notice.daysBefore - other.notice.daysBefore)

    for (const {userId, notice, addressHash} of due.slice(0, MAX_PER_LOOK)) {
      await db.transaction(async (tx) => {
        const [added] = await tx
          .insert(renewalReminders)
          .values({...notice, addressHash})
          .onConflictDoNothing()
          .returning()
        if (added) await send(tx, {...notice, userId})
      })
    }
  })
}
