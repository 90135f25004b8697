import {Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle} from '@mui/material'
import {useId, useState, type ReactElement, type ReactNode} from 'react'
import {Form, RecordContextProvider, useTranslate} from 'react-admin'
import {useFormState, type FieldValues} from 'react-hook-form'
import * as z from 'zod/mini'

import {fieldRefusalsOf, refusalsOf} from '../lib/forms'

interface FormProps<Values> {
  schema: z.ZodMiniType<Values>
  defaults?: FieldValues
  send(values: Values): Promise<unknown>
  children: ReactNode
}

/** react-admin holds an emptied field as null, which the schemas know as absent. */
const filledIn = (values: FieldValues): FieldValues =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null))

/** A form checked by the schema that the server runs. A failure shows in it, and loses nothing. */
export function SchemaForm<Values>({
  schema,
  defaults,
  send,
  children,
}: FormProps<Values>): ReactElement {
  const [failure, setFailure] = useState<string>()

  async function submit(values: FieldValues): Promise<FieldValues | undefined> {
    setFailure(undefined)
    try {
      await send(z.parse(schema, filledIn(values)))
    } catch (error) {
      const refusals = fieldRefusalsOf(error)
      if (!refusals) setFailure((error as Error).message)
      return refusals
    }
  }

  return (
    // Otherwise a form in a table's row would start with that row's values.
    <RecordContextProvider value={undefined}>
      <Form
        noValidate
        disableInvalidFormNotification
        defaultValues={defaults}
        validate={(values) => refusalsOf(schema, filledIn(values))}
        onSubmit={submit}
      >
        {failure && (
          <Alert severity="error" sx={{mb: 1}}>
            {failure}
          </Alert>
        )}
        {children}
      </Form>
    </RecordContextProvider>
  )
}

interface SubmitProps {
  label: string
  destructive?: boolean
  fullWidth?: boolean
}

export function SubmitButton({label, destructive, fullWidth}: SubmitProps): ReactElement {
  const {isSubmitting} = useFormState()
  const color = destructive ? 'error' : 'primary'
  return (
    <Button
      type="submit"
      variant="contained"
      color={color}
      loading={isSubmitting}
      fullWidth={fullWidth}
    >
      {label}
    </Button>
  )
}

interface DialogProps<Values> extends FormProps<Values>, SubmitProps {
  title: string
  onClose(): void
}

/** Closes once `send` has succeeded. A tap beside it does not, since that would lose the text. */
export function FormDialog<Values>(props: DialogProps<Values>): ReactElement {
  const {title, label, destructive, onClose, send, children, ...form} = props
  const translate = useTranslate()
  const titleId = useId()
  return (
    <Dialog
      open
      maxWidth="xs"
      aria-labelledby={titleId}
      onClose={(_, how) => how === 'escapeKeyDown' && onClose()}
    >
      <DialogTitle id={titleId}>{title}</DialogTitle>
      <SchemaForm {...form} send={(values) => send(values).then(onClose)}>
        <DialogContent sx={{pt: 0}}>{children}</DialogContent>
        <DialogActions>
          <Button onClick={onClose}>{translate('ra.action.cancel')}</Button>
          <SubmitButton label={label} destructive={destructive} />
        </DialogActions>
      </SchemaForm>
    </Dialog>
  )
}
