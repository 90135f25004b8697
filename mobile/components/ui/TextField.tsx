import type {ReactElement, ReactNode, Ref} from 'react'
import {TextInput, View, type TextInputProps} from 'react-native'

import {CORNER, SPACE, TOUCH_TARGET} from '@/styles/metrics'
import {themedStyles, usePalette} from '@/styles/theme'
import {TYPE} from '@/styles/typography'

import {Field, type FieldProps} from './Field'

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A control inside the right edge, such as "show password". */
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  counter,
  hint,
  error,
  trailing,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles()
  return (
    <Field label={label} counter={counter} hint={hint} error={error}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          maxFontSizeMultiplier={2}
          placeholderTextColor={usePalette().ink.faint}
          {...input}
          style={[
            styles.box,
            input.multiline && styles.tall,
            !!error && styles.invalid,
            !!trailing && styles.besideTrailing,
          ]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  )
}

export const useFieldStyles = themedStyles((palette) => ({
  // No line height: iOS draws a one-line input's text off centre with one.
  box: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: palette.fieldOutline,
    backgroundColor: palette.card,
    color: palette.ink.strong,
  },
  tall: {minHeight: 84, textAlignVertical: 'top'},
  invalid: {borderColor: palette.danger.text},
  besideTrailing: {paddingRight: TOUCH_TARGET},
  trailing: {position: 'absolute', top: 0, bottom: 0, right: 0, justifyContent: 'center'},
}))
