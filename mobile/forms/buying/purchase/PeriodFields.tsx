import {addDays, daysBetween, type Day} from '@roadside/core/calendar'
import {
  daysCovered,
  latestStart,
  latestTripEnd,
  type PeriodRefusal,
} from '@roadside/core/policyPeriod'
import type {ReactElement} from 'react'
import {useController, type Control} from 'react-hook-form'

import {DateField} from '@/components/date/DateField'
import {Grid} from '@/components/ui/Grid'
import {useTranslate} from '@/hooks/useTranslate'

import {isDay, type PurchaseValues} from './schema'

interface Props {
  control: Control<PurchaseValues>
  today: Day
  /** Shown as soon as the dates are chosen, not only after Continue. */
  refusal: PeriodRefusal | null
}

export function PeriodFields({control, today, refusal}: Props): ReactElement {
  const t = useTranslate()
  const start = useController({control, name: 'startDate', rules: {deps: 'endDate'}})
  const end = useController({control, name: 'endDate'})
  const [startDate, endDate] = [start.field.value, end.field.value]
  const departure = isDay(startDate) ? startDate : today
  const count = isDay(endDate) ? daysCovered({startDate: departure, endDate}) : 0

  const refusalOf = (field: PeriodRefusal['field']): string | undefined =>
    refusal?.field === field ? refusal.message : undefined

  function changeStart(day: Day): void {
    // A departure moved past the return takes the trip along, at the same length.
    if (isDay(day) && isDay(endDate) && day > endDate && day <= latestStart(today)) {
      end.field.onChange(addDays(day, Math.max(0, daysBetween(departure, endDate))))
    }
    start.field.onChange(day)
  }

  return (
    <Grid cellWidth={150}>
      <DateField
        label={t(endDate === null ? 'insurance.start' : 'insurance.departure')}
        value={startDate}
        min={today}
        max={latestStart(today)}
        onChange={changeStart}
        error={refusalOf('startDate') ?? start.fieldState.error?.message}
        testID="purchase-start"
      />
      {endDate !== null && (
        <DateField
          label={t('insurance.return')}
          counter={count > 0 ? t('insurance.days', {count}) : undefined}
          value={endDate}
          min={departure}
          max={latestTripEnd(departure)}
          onChange={end.field.onChange}
          error={refusalOf('endDate') ?? end.fieldState.error?.message}
          testID="purchase-end"
        />
      )}
    </Grid>
  )
}
