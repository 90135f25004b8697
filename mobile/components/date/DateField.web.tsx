import {useState, type ReactElement} from 'react'
import {StyleSheet, useColorScheme, View} from 'react-native'

import {Field} from '@/components/ui/Field'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {CORNER, SPACE, TOUCH_TARGET} from '@/styles/metrics'
import {usePalette} from '@/styles/theme'
import {TYPE} from '@/styles/typography'

import type {DateFieldProps} from './types'

export function DateField({
  value,
  min,
  max,
  onChange,
  testID,
  ...field
}: DateFieldProps): ReactElement {
  const palette = usePalette()
  const colorScheme = useColorScheme() ?? undefined
  const format = useFormat()
  const [typing, setTyping] = useState(false)
  // A browser writes the date in its own language, where 01/06 may be January or June.
  const isSpelledOut = !typing && value !== ''
  return (
    <Field {...field}>
      <View>
        <input
          type="date"
          required
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value}
          min={min}
          max={max}
          onChange={({target}) => onChange(target.value)}
          onClick={({currentTarget}) => currentTarget.showPicker()}
          onKeyDown={() => setTyping(true)}
          onBlur={() => setTyping(false)}
          data-testid={testID}
          style={{
            boxSizing: 'border-box',
            width: '100%',
            minHeight: TOUCH_TARGET,
            padding: `${SPACE.sm}px ${SPACE.md}px`,
            border: `1px solid ${field.error ? palette.danger.text : palette.fieldOutline}`,
            borderRadius: CORNER.control,
            background: palette.card,
            color: isSpelledOut ? 'transparent' : palette.ink.strong,
            colorScheme,
            fontFamily: TYPE.body.fontFamily,
            fontSize: TYPE.body.fontSize,
          }}
        />
        {isSpelledOut && (
          <View aria-hidden style={[styles.cover, {backgroundColor: palette.card}]}>
            <Text numberOfLines={1}>{format.day(value)}</Text>
          </View>
        )}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  // Leaves the browser's calendar button, at the right, in view.
  cover: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: SPACE.md,
    right: TOUCH_TARGET,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
})
