import type {Day} from '@roadside/core/calendar'
import {calendarDay} from '@roadside/core/content/fields/dates'
import {Refusal} from '@roadside/core/content/fields/field'
import type {DayRange} from '@roadside/core/contract/staff/accounting'
import {explainRefusal} from '@roadside/core/refusal'
import {InvalidArgumentError, Option, type Command} from 'commander'

import {membersCsv} from '../members/exportMembers'
import {OperatorError} from '../operatorError'
import {paymentsCsv, policiesCsv} from '../sales/exports'
import {exportKind, type ExportOptions} from './export'

function parseDay(text: string): Day {
  const day = calendarDay.read(text.trim())
  if (day instanceof Refusal)
    throw new InvalidArgumentError(explainRefusal(day.message, 'en') ?? day.message)
  return day
}

const dayOption = (flags: string, description: string, fallback: Day, meaning: string): Option =>
  new Option(flags, description).argParser(parseDay).default(fallback, meaning)

function byDayRange(name: string, render: typeof policiesCsv): Command {
  return exportKind<ExportOptions & DayRange>(name, ['csv'], (db, range) => {
    if (range.to < range.from) throw new OperatorError('--to is a day before --from.')
    return render(db, range)
  })
    .addOption(dayOption('--from <day>', 'the first day, as 1.3.2027.', '1970-01-01', 'the start'))
    .addOption(dayOption('--to <day>', 'the last day, which is included', '2199-12-31', 'no end'))
}

export const salesExports = [
  byDayRange('members', membersCsv).description('what the register must hear from the app, as CSV'),
  byDayRange('policies', policiesCsv).description('those issued or refunded in a range, as CSV'),
  byDayRange('payments', paymentsCsv).description(
    'those started, paid or refunded in a range, as CSV'
  ),
]
