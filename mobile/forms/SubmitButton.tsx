import type {ReactElement} from 'react'
import type {FieldValues} from 'react-hook-form'

import {Button} from '@/components/ui/Button'
import {FailureNotice} from '@/components/ui/FailureNotice'

import type {ServerForm} from './useServerForm'

interface Props {
  form: Pick<ServerForm<FieldValues>, 'submit' | 'busy' | 'failure'>
  label: string
  testID: string
}

/** For a screen's footer, where the keyboard hides neither the button nor why it failed. */
export function SubmitButton({form: {submit, busy, failure}, ...props}: Props): ReactElement {
  return (
    <>
      <FailureNotice failure={failure} />
      <Button {...props} busy={busy} onPress={submit} />
    </>
  )
}
