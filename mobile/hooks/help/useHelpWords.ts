import {isKnown} from '@roadside/core/contract/fields'
import {HELP_CHANNELS, type HelpType} from '@roadside/core/contract/helpRequests'
import type {Age, Fix} from '@roadside/core/help/fix'
import {inLanguage} from '@roadside/core/language'
import {whereaboutsOf} from '@roadside/core/places/whereabouts'
import type {Position} from '@roadside/core/position'
import {useMemo} from 'react'

import {useTranslate} from '@/hooks/useTranslate'
import {useLanguageStore} from '@/stores/settings/language'

export interface HelpWords {
  kind: (type: HelpType | null) => string
  channel: (channel: string) => string
  accuracy: (fix: Fix) => string
  /** "Location from 3 days ago". */
  age: (age: Age) => string
  /** The same for a past request: "Location was 3 days old". */
  ageThen: (age: Age) => string
}

export function useHelpWords(): HelpWords {
  const t = useTranslate()
  const worded = (age: Age, key: 'location.stale' | 'location.staleThen'): string =>
    age.unit === 'unknown'
      ? t('location.ageUnknown')
      : t(key, {age: t(`location.${age.unit}`, {count: age.count})})
  return {
    kind: (type) => t(`help.${type ?? 'unnamed'}`),
    channel: (channel) =>
      t(`history.${isKnown(HELP_CHANNELS, channel) ? channel : 'otherChannel'}`),
    accuracy: ({accuracyM}) =>
      accuracyM === null
        ? t('location.accuracyUnknown')
        : t('location.accuracy', {metres: accuracyM}),
    age: (age) => worded(age, 'location.stale'),
    ageThen: (age) => worded(age, 'location.staleThen'),
  }
}

/** "4 km north-east of Jagodina", or null where no place is near. */
export function useWhereabouts(position: Position | null): string | null {
  const t = useTranslate()
  const language = useLanguageStore()
  const found = useMemo(() => position && whereaboutsOf(position), [position])
  if (!found) return null
  const {km, side} = found
  const place = inLanguage(found.place.name, language)
  return km === 0 ? place : t('location.near', {km, side: t(`location.${side}`), place})
}
