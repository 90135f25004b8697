import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {FailureNotice} from '@/components/ui/FailureNotice'
import type {IconName} from '@/components/ui/Icon'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'
import {useSingleMutation} from '@/hooks/useSingleMutation'

import {Finished} from './Finished'

interface Props {
  icon: IconName
  title: string
  text: string
  label: string
  doneTitle: string
  doneText?: string
  onConfirm: () => Promise<void>
}

/** A link does nothing until this button is pressed: mail scanners open links, and strangers ask for them. */
export function LinkQuestion(props: Props): ReactElement {
  const {label, doneTitle, doneText, onConfirm, ...question} = props
  const {mutate, isPending, isSuccess, error} = useSingleMutation({mutationFn: onConfirm})
  if (isSuccess) return <Finished title={doneTitle} text={doneText} />
  return (
    <Screen
      footer={
        <>
          <FailureNotice failure={error} />
          <Button label={label} busy={isPending} onPress={() => mutate()} testID="link-confirm" />
        </>
      }
    >
      <Outcome {...question} />
    </Screen>
  )
}
