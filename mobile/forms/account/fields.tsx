import {DISPLAY_NAME_MAX_LENGTH, PASSWORD_MIN_LENGTH} from '@roadside/core/contract/account'
import {useState, type ReactElement} from 'react'
import type {FieldValues, Path} from 'react-hook-form'
import type {TextInputProps} from 'react-native'

import {IconButton} from '@/components/ui/Button'
import {FormTextField} from '@/forms/FormTextField'
import type {ServerForm} from '@/forms/useServerForm'
import {useTranslate} from '@/hooks/useTranslate'

interface Props<Values extends FieldValues> {
  form: ServerForm<Values>
  name: Path<Values>
  /** The field to which the return key moves. Without one it sends the form. */
  next?: Path<Values>
}

function returnKey<Values extends FieldValues>({form, next}: Props<Values>): TextInputProps {
  if (!next) return {enterKeyHint: 'done', onSubmitEditing: form.submit}
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(next),
  }
}

export function NameField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const t = useTranslate()
  return (
    <FormTextField
      control={props.form.control}
      name={props.name}
      label={t('account.name')}
      autoComplete="name"
      autoCapitalize="words"
      maxLength={DISPLAY_NAME_MAX_LENGTH}
      {...returnKey(props)}
      testID="account-name"
    />
  )
}

export function EmailField<Values extends FieldValues>(
  props: Props<Values> & {label?: string}
): ReactElement {
  const t = useTranslate()
  return (
    <FormTextField
      control={props.form.control}
      name={props.name}
      label={props.label ?? t('account.email')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...returnKey(props)}
      testID="account-email"
    />
  )
}

interface PasswordProps<Values extends FieldValues> extends Props<Values> {
  label: string
  isNew?: boolean
}

/** It can be shown, which saves typing a new one twice. */
export function PasswordField<Values extends FieldValues>(
  props: PasswordProps<Values>
): ReactElement {
  const t = useTranslate()
  const [visible, setVisible] = useState(false)
  const {form, name, label, isNew} = props
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={label}
      hint={isNew ? t('account.passwordHint', {length: PASSWORD_MIN_LENGTH}) : undefined}
      secureTextEntry={!visible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={visible ? 'eye-off-outline' : 'eye-outline'}
          label={t(visible ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setVisible(!visible)}
        />
      }
      {...returnKey(props)}
      testID={isNew ? 'account-new-password' : 'account-password'}
    />
  )
}
