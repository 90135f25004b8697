import {useState, type ReactElement} from 'react'
import {Keyboard, StyleSheet} from 'react-native'

import {Button} from '@/components/ui/Button'
import {Field} from '@/components/ui/Field'
import {Icon} from '@/components/ui/Icon'
import {Sheet} from '@/components/ui/Sheet'
import {Inline} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useFieldStyles} from '@/components/ui/TextField'
import {Touchable} from '@/components/ui/Touchable'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {Calendar, HAS_DATE_DIALOG, openDateDialog} from '@/lib/device/datePicker'
import {useLanguageStore} from '@/stores/settings/language'
import {SPACE} from '@/styles/metrics'
import {usePalette} from '@/styles/theme'

import type {DateFieldProps} from './types'

/** Android's calendar dialog, or the iOS calendar in a sheet. */
export function DateField({
  value,
  min,
  max,
  onChange,
  testID,
  ...field
}: DateFieldProps): ReactElement {
  const t = useTranslate()
  const box = useFieldStyles()
  const language = useLanguageStore()
  const accent = usePalette().brand.text
  const shown = useFormat().day(value)
  const [sheetOpen, setSheetOpen] = useState(false)
  const close = (): void => setSheetOpen(false)

  const offered = value < min ? min : value > max ? max : value
  const choice = {value: offered, min, max, onChange}
  const open = (): void => {
    Keyboard.dismiss()
    if (HAS_DATE_DIALOG) openDateDialog(choice)
    else setSheetOpen(true)
  }
  const confirm = (): void => {
    // iOS reports no change for the day that it opened on.
    if (offered !== value) onChange(offered)
    close()
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}, ${shown}`}
        onPress={open}
        style={[box.box, !!field.error && box.invalid]}
        testID={testID}
      >
        <Inline>
          <Text fill>{shown}</Text>
          <Icon name="calendar-outline" size={20} />
        </Inline>
      </Touchable>
      {sheetOpen && (
        <Sheet title={field.label} onClose={close}>
          <Calendar
            choice={choice}
            locale={language}
            accentColor={accent}
            style={styles.calendar}
          />
          <Button label={t('payment.done')} onPress={confirm} testID="date-done" />
        </Sheet>
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  // Reaches over the sheet's padding: the calendar needs all 320 points of the narrowest phone.
  calendar: {alignSelf: 'center', marginHorizontal: -SPACE.lg},
})
