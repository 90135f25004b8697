import type {Day} from '@roadside/core/calendar'
import {formatAmount, formatDay, formatMoney} from '@roadside/core/format'
import type {Period} from '@roadside/core/policyPeriod'
import {useMemo} from 'react'

import {phoneDayAndTime, phoneMoment} from '@/lib/phoneTime'
import {useLanguageStore} from '@/stores/settings/language'

/** An ISO string from the server, or milliseconds. */
type Instant = string | number

export interface Format {
  day: (day: Day) => string
  period: (period: Period) => string
  dayAndTime: (instant: Instant) => string
  /** The time alone today, and with its date on any other day. */
  moment: (instant: Instant) => string
  money: (dinars: number) => string
  amount: (dinars: number) => string
}

export function useFormat(): Format {
  const language = useLanguageStore()
  return useMemo(
    () => ({
      day: (day) => formatDay(day, language),
      // A line may break between the two dates, and not inside one.
      period: ({startDate, endDate}) =>
        [startDate, endDate]
          .map((day) => formatDay(day, language).replace(/ /g, '\u00a0'))
          .join(' – '),
      dayAndTime: (instant) => phoneDayAndTime(new Date(instant).getTime(), language),
      moment: (instant) => phoneMoment(new Date(instant).getTime(), Date.now(), language),
      money: (dinars) => formatMoney(dinars, language),
      amount: (dinars) => formatAmount(dinars, language),
    }),
    [language]
  )
}
