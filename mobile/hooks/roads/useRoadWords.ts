import {DAY_MS, HOUR_MS, MINUTE_MS} from '@roadside/core/calendar'
import {formatMinutes, formatNumber} from '@roadside/core/format'
import {endOf, hasStarted, startOf, type Validity} from '@roadside/core/validity'
import {useMemo} from 'react'

import {useTranslate} from '@/hooks/useTranslate'
import {phoneMoment} from '@/lib/phoneTime'
import {useLanguageStore} from '@/stores/settings/language'

export interface RoadWords {
  /** "45 min", "2 h 10 min", "No wait" for zero and "Unknown" for null. */
  wait: (minutes: number | null) => string
  /** "just now", "12 min ago", "5 h ago" or "3 days ago" */
  age: (ms: number) => string
  /** "2,4 km" or "118 km" */
  distance: (km: number) => string
  /** "Until 18:00", or when a future event starts. Null for one in force with no end. */
  validity: (item: Validity, now: number) => string | null
}

export function useRoadWords(): RoadWords {
  const t = useTranslate()
  const language = useLanguageStore()
  return useMemo(
    () => ({
      wait(total) {
        if (total === null) return t('roads.waitUnknown')
        if (total === 0) return t('roads.noWait')
        return formatMinutes(total)
      },
      age(ms) {
        if (ms < MINUTE_MS) return t('roads.justNow')
        if (ms >= 2 * DAY_MS) return t('roads.daysAgo', {count: Math.floor(ms / DAY_MS)})
        const step = ms < 2 * HOUR_MS ? MINUTE_MS : HOUR_MS
        return t('roads.ago', {time: formatMinutes((ms - (ms % step)) / MINUTE_MS)})
      },
      distance: (km) => `${formatNumber(km, language, km < 9.95 ? 1 : 0)} km`,
      validity(item, now) {
        const time = (instant: number): string => phoneMoment(instant, now, language)
        if (!hasStarted(item, now)) return t('roads.starts', {time: time(startOf(item))})
        return item.validTo && t('roads.until', {time: time(endOf(item))})
      },
    }),
    [t, language]
  )
}
