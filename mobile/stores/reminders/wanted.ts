import {belgradeDay, belgradeInstant, type Day} from '@roadside/core/calendar'
import {formatDay} from '@roadside/core/format'
import {isRunning, reminderTime, shownUntil} from '@roadside/core/parking'
import {unrenewedPolicies} from '@roadside/core/policy'
import {noticeDays} from '@roadside/core/renewals'

import {knownCopy} from '@/lib/api/resource'
import {MY_MEMBERSHIP, MY_POLICIES, PARKING_ZONES} from '@/lib/api/resources'
import type {ReminderTopic} from '@/lib/device/types'
import {i18n} from '@/lib/i18n'
import {phoneTime} from '@/lib/phoneTime'
import {useParkingSessions} from '@/stores/parking/sessions'
import {asListed, zoneTitle} from '@/stores/parking/zones'
import {useLanguageStore} from '@/stores/settings/language'

const RENEWAL_MINUTE_OF_DAY = 10 * 60
/** In place of a policy's id. */
export const MEMBERSHIP_SUBJECT = 'membership'

export interface Reminder {
  /** Holds the time too, so that a reminder that has moved is another one. */
  id: string
  topic: ReminderTopic
  at: number
  title: string
  body: string
}

export const reminderId = (topic: ReminderTopic, subjectId: string, at: number): string =>
  `${topic}/${subjectId}@${at}`

export function readReminderId(id: string): {topic?: string; subjectId?: string} {
  const [, topic, subjectId] = /^(\w+)\/(.+)@/.exec(id) ?? []
  return {topic, subjectId}
}

function parkingReminders(now: number): Reminder[] {
  return useParkingSessions.getState().flatMap((session) => {
    const at = reminderTime(session)
    if (at === null || !isRunning(session, now)) return []
    return {
      id: reminderId('parking', session.id, at),
      topic: 'parking',
      at,
      title: i18n.t('parking.reminderTitle', {time: phoneTime(shownUntil(session))}),
      body: `${session.plate} · ${zoneTitle(asListed(session.zone, knownCopy(PARKING_ZONES)))}`,
    }
  })
}

function noticesOf(id: string, lastDay: Day, title: string, about: (string | null)[]): Reminder[] {
  const day = formatDay(lastDay, useLanguageStore.getState())
  const body = [...about, i18n.t('home.lastDay', {day})].filter(Boolean).join(' · ')
  return noticeDays(lastDay)
    .map((noticeDay) => belgradeInstant(noticeDay, RENEWAL_MINUTE_OF_DAY))
    .map((at) => ({id: reminderId('renewals', id, at), topic: 'renewals', at, title, body}))
}

function renewalReminders(today: Day): Reminder[] {
  const membership = knownCopy(MY_MEMBERSHIP)
  return [
    ...(membership?.status === 'active'
      ? noticesOf(MEMBERSHIP_SUBJECT, membership.validTo, i18n.t('home.membershipExpiring'), [])
      : []),
    ...unrenewedPolicies(knownCopy(MY_POLICIES) ?? [], today).flatMap(
      ({id, endDate, productName, plate}) =>
        noticesOf(id, endDate, i18n.t('home.policyEnding'), [productName, plate])
    ),
  ]
}

/** Every reminder that the driver's records call for, soonest first, those already due included. */
export function wantedReminders(now: number): Reminder[] {
  return [...parkingReminders(now), ...renewalReminders(belgradeDay(now))].sort(
    (one, other) => one.at - other.at
  )
}
