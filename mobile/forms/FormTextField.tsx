import type {ReactElement} from 'react'
import {useController, type Control, type FieldValues, type Path} from 'react-hook-form'

import {TextField, type TextFieldProps} from '@/components/ui/TextField'

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>
  name: Path<Values>
}

/** A TextField bound to a form. A keystroke redraws only this field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>): ReactElement {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState: {error},
  } = useController({control, name})
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  )
}
