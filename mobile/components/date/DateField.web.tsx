import {useState, type ReactElement} from 'react'
import {useColorScheme, View} from 'react-native'

import {Afterwards} from '@/components/ui/Afterwards'
import {Field} from '@/components/ui/Field'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {CORNER, SPACE, TOUCH_TARGET} from '@/styles/metrics'
import {themedStyles, usePalette} from '@/styles/theme'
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
  const styles = useStyles()
  const palette = usePalette()
  const colorScheme = useColorScheme() ?? undefined
  const format = useFormat()
  const [typing, setTyping] = useState(false)
  // A browser writes the date in its own language, where 01/06 may be January or June.
  const isSpelledOut = !typing && value !== ''
  return (
    <Field {...field}>
      <View style={[styles.box, Boolean(field.error) && styles.refused]}>
        <Text aria-hidden numberOfLines={1} style={isSpelledOut && styles.cover}>
          {isSpelledOut ? format.day(value) : '\u00a0'}
        </Text>
        {/* A browser is slow to make its first date input, and this one shows only a button. */}
        <Afterwards>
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
              position: 'absolute',
              inset: 0,
              boxSizing: 'border-box',
              width: '100%',
              height: '100%',
              padding: `0 ${SPACE.md}px`,
              border: 0,
              borderRadius: CORNER.control,
              background: 'none',
              color: isSpelledOut ? 'transparent' : palette.ink.strong,
              colorScheme,
              fontFamily: TYPE.body.fontFamily,
              fontSize: TYPE.body.fontSize,
            }}
          />
        </Afterwards>
      </View>
    </Field>
  )
}

const useStyles = themedStyles((palette) => ({
  box: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
    // The browser's calendar button stands here.
    paddingRight: TOUCH_TARGET,
    borderWidth: 1,
    borderColor: palette.fieldOutline,
    borderRadius: CORNER.control,
    backgroundColor: palette.card,
  },
  // Over the input, which highlights its focused part whatever its own colour is.
  cover: {zIndex: 1, backgroundColor: palette.card, pointerEvents: 'none'},
  refused: {borderColor: palette.danger.text},
}))
