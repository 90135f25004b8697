import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker'
import type {Day} from '@roadside/core/calendar'
import {endOfDay} from 'date-fns/endOfDay'
import {formatISO} from 'date-fns/formatISO'
import {parseISO} from 'date-fns/parseISO'
import type {ReactElement} from 'react'
import {Platform, type StyleProp, type ViewStyle} from 'react-native'

const MONDAY = 1

export interface DayChoice {
  value: Day
  min: Day
  max: Day
  onChange: (day: Day) => void
}

interface PickerOptions {
  value: Date
  minimumDate: Date
  maximumDate: Date
  onValueChange: (event: unknown, date: Date) => void
}

// The pickers work in the phone's own zone; through UTC, just after midnight would be yesterday.
const pickerOptions = ({value, min, max, onChange}: DayChoice): PickerOptions => ({
  value: parseISO(value),
  minimumDate: parseISO(min),
  maximumDate: endOfDay(parseISO(max)),
  onValueChange: (_event, date) => onChange(formatISO(date, {representation: 'date'})),
})

/** Android has a dialog. iOS has only `Calendar`, and a browser its own date input. */
export const HAS_DATE_DIALOG = Platform.OS === 'android'

export function openDateDialog(choice: DayChoice): void {
  DateTimePickerAndroid.open({...pickerOptions(choice), firstDayOfWeek: MONDAY})
}

interface CalendarProps {
  choice: DayChoice
  locale: string
  accentColor: string
  style: StyleProp<ViewStyle>
}

export function Calendar({choice, ...look}: CalendarProps): ReactElement {
  return <DateTimePicker {...pickerOptions(choice)} {...look} display="inline" />
}
