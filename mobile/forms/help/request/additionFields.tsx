import {PEOPLE_COUNTS} from '@roadside/core/help/draftRecord'
import {additionText} from '@roadside/core/help/message'
import {inLanguage} from '@roadside/core/language'
import {allPlaces} from '@roadside/core/places/places'
import {townsAround} from '@roadside/core/places/whereabouts'
import type {Position} from '@roadside/core/position'
import {searchKey} from '@roadside/core/script'
import {memo, useMemo, type ReactElement} from 'react'
import {useController} from 'react-hook-form'

import {Checkbox} from '@/components/ui/Checkbox'
import {Chip} from '@/components/ui/Chip'
import {Field} from '@/components/ui/Field'
import {Inline, Stack} from '@/components/ui/Stack'
import {useTranslate} from '@/hooks/useTranslate'
import {useLanguageStore} from '@/stores/settings/language'

import type {HelpFieldProps} from './schema'

export const AccidentChip = memo(function AccidentChip({
  control,
  onOpen,
}: HelpFieldProps & {onOpen: () => void}): ReactElement {
  const t = useTranslate()
  const {value: isOn, onChange} = useController({control, name: 'accident'}).field
  return (
    <Chip
      role="checkbox"
      label={t('accident.chip')}
      icon="alert-outline"
      chosen={isOn}
      onPress={() => {
        onChange(!isOn)
        if (!isOn) onOpen()
      }}
      testID="help-accident"
    />
  )
})

/** To about ten kilometres, so that a wandering fix does not shuffle the towns under the thumb. */
const roughly = (degrees: number): number => Math.round(degrees * 10) / 10

export const DirectionChoice = memo(function DirectionChoice({
  control,
  fix,
}: HelpFieldProps & {fix: Position | null}): ReactElement | null {
  const t = useTranslate()
  const language = useLanguageStore()
  const {value: towards, onChange} = useController({control, name: 'towards'}).field
  const [lat, lon] = fix ? [roughly(fix.lat), roughly(fix.lon)] : []
  const towns = useMemo(() => {
    const around = townsAround(lat === undefined || lon === undefined ? null : {lat, lon})
    const chosen = allPlaces().filter(({name}) => name.sr === towards)
    return [...new Set([...around, ...chosen])]
  }, [lat, lon, towards])
  if (towns.length === 0) return null
  return (
    <Field label={t('help.towards')}>
      <Inline wrap gap="xs" role="group" aria-label={t('help.towards')}>
        {towns.map(({name}) => (
          <Chip
            key={name.sr}
            role="checkbox"
            label={inLanguage(name, language)}
            variant="small"
            chosen={name.sr === towards}
            onPress={() => onChange(name.sr === towards ? null : name.sr)}
            style={{flexGrow: 1}}
            testID={`help-towards-${searchKey(name.sr)}`}
          />
        ))}
      </Inline>
    </Field>
  )
})

export const PeopleChoice = memo(function PeopleChoice({control}: HelpFieldProps): ReactElement {
  const t = useTranslate()
  const {value: people, onChange} = useController({control, name: 'people'}).field
  return (
    <Field label={t('help.people')}>
      <Inline wrap gap="xs" role="group" aria-label={t('help.people')}>
        {PEOPLE_COUNTS.map((count) => (
          <Chip
            key={count}
            role="checkbox"
            label={count}
            variant="figure"
            chosen={count === people}
            onPress={() => onChange(count === people ? null : count)}
            style={{flexGrow: 1}}
            testID={`help-people-${count}`}
          />
        ))}
      </Inline>
    </Field>
  )
})

interface KnownProps extends HelpFieldProps {
  member: string | null
  car: string | null
}

/** What the app adds by itself, each with a tick that takes it off. */
export const KnownFacts = memo(function KnownFacts({
  control,
  ...known
}: KnownProps): ReactElement | null {
  const t = useTranslate()
  const ticks = {
    member: useController({control, name: 'withMember'}).field,
    car: useController({control, name: 'withCar'}).field,
  }
  const names = (['member', 'car'] as const).filter((name) => additionText(name, known))
  if (names.length === 0) return null
  return (
    <Stack gap="none">
      {names.map((name) => (
        <Checkbox
          key={name}
          label={t(`help.${name}Addition`)}
          checked={ticks[name].value}
          onChange={ticks[name].onChange}
          testID={`help-with-${name}`}
        />
      ))}
    </Stack>
  )
})
