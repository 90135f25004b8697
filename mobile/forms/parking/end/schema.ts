import {belgradeInstant, type Day} from '@roadside/core/calendar'
import {
  END_BEFORE_START,
  likelyEndDay,
  readClockTime,
  TIME_NEEDED,
} from '@roadside/core/parkingHours'
import * as z from 'zod/mini'

export interface EndValues {
  time: string
  /** Null until the driver picks one: it then follows from the time. */
  day: Day | null
}

export const endDayOf = ({time, day}: EndValues, startedAt: string): Day =>
  day ?? likelyEndDay(startedAt, readClockTime(time) ?? 24 * 60)

export const endOf = (values: EndValues, startedAt: string): number =>
  belgradeInstant(endDayOf(values, startedAt), readClockTime(values.time) ?? 0)

export function endSchema(startedAt: string): z.ZodMiniType<EndValues, EndValues> {
  return z.object({time: z.string(), day: z.nullable(z.string())}).check(
    z.superRefine((values, context) => {
      const refuse = (message: string): void =>
        context.addIssue({code: 'custom', path: ['time'], message})
      if (readClockTime(values.time) === null) refuse(TIME_NEEDED)
      else if (endOf(values, startedAt) <= Date.parse(startedAt)) refuse(END_BEFORE_START)
    })
  )
}
