import type {Day} from '@roadside/core/calendar'

import type {FieldProps} from '@/components/ui/Field'

export interface DateFieldProps extends FieldProps {
  /** Empty while a browser's input is half typed. */
  value: Day
  min: Day
  max: Day
  onChange: (day: Day) => void
  testID: string
}
