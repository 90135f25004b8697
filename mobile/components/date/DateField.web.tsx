import type {ReactElement} from 'react'
import {useColorScheme} from 'react-native'

import {Field} from '@/components/ui/Field'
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
  return (
    <Field {...field}>
      <input
        type="date"
        required
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value}
        min={min}
        max={max}
        onChange={({target}) => onChange(target.value)}
        data-testid={testID}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: TOUCH_TARGET,
          padding: `${SPACE.sm}px ${SPACE.md}px`,
          border: `1px solid ${field.error ? palette.danger.text : palette.fieldOutline}`,
          borderRadius: CORNER.control,
          background: palette.card,
          color: palette.ink.strong,
          colorScheme,
          fontFamily: TYPE.body.fontFamily,
          fontSize: TYPE.body.fontSize,
        }}
      />
    </Field>
  )
}
