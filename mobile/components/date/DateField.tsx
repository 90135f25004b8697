import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker'
import {endOfDay} from 'date-fns/endOfDay'
import {formatISO} from 'date-fns/formatISO'
import {parseISO} from 'date-fns/parseISO'
import {useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'
import {Keyboard, Modal, Platform, Pressable, View} from 'react-native'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {Button} from '@/components/ui/Button'
import {Field} from '@/components/ui/Field'
import {Icon} from '@/components/ui/Icon'
import {Inline} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useFieldStyles} from '@/components/ui/TextField'
import {Touchable} from '@/components/ui/Touchable'
import {useFormat} from '@/hooks/useFormat'
import {useLanguageStore} from '@/stores/settings/language'
import {CORNER, SPACE} from '@/styles/metrics'
import {themedStyles, usePalette} from '@/styles/theme'

import type {DateFieldProps} from './types'

const MONDAY = 1

/** Android's calendar dialog, or the iOS calendar in a sheet. */
export function DateField({
  value,
  min,
  max,
  onChange,
  testID,
  ...field
}: DateFieldProps): ReactElement {
  const {t} = useTranslation()
  const box = useFieldStyles()
  const styles = useStyles()
  const language = useLanguageStore()
  const accent = usePalette().brand.text
  const {bottom} = useSafeAreaInsets()
  const shown = useFormat().day(value)
  const [sheetOpen, setSheetOpen] = useState(false)
  const close = (): void => setSheetOpen(false)

  const offered = value < min ? min : value > max ? max : value
  // The pickers work in the phone's own zone; through UTC, just after midnight would be yesterday.
  const calendar = {
    value: parseISO(offered),
    minimumDate: parseISO(min),
    maximumDate: endOfDay(parseISO(max)),
    onValueChange: (_: unknown, date: Date) => onChange(formatISO(date, {representation: 'date'})),
  }
  const open = (): void => {
    Keyboard.dismiss()
    if (Platform.OS === 'android') DateTimePickerAndroid.open({...calendar, firstDayOfWeek: MONDAY})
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
        <Modal transparent animationType="fade" onRequestClose={close}>
          <View style={styles.scrim}>
            <Pressable aria-hidden onPress={close} style={styles.outside} />
            <View style={[styles.sheet, {paddingBottom: bottom + SPACE.md}]}>
              <Text role="heading" variant="heading" style={styles.inset}>
                {field.label}
              </Text>
              <DateTimePicker
                {...calendar}
                display="inline"
                locale={language}
                accentColor={accent}
                style={styles.calendar}
              />
              <Button
                label={t('payment.done')}
                onPress={confirm}
                style={styles.inset}
                testID="date-done"
              />
            </View>
          </View>
        </Modal>
      )}
    </Field>
  )
}

const useStyles = themedStyles((palette) => ({
  scrim: {flex: 1, backgroundColor: palette.scrim},
  outside: {flex: 1},
  // No side padding: the calendar needs all 320 points of the narrowest phone.
  sheet: {
    paddingTop: SPACE.lg,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: palette.card,
  },
  inset: {marginHorizontal: SPACE.lg},
  calendar: {alignSelf: 'center'},
}))
