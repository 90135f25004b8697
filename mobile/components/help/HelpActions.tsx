import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import type {Action} from '@/components/ui/Notice'
import {Inline} from '@/components/ui/Stack'
import {useTranslate} from '@/hooks/useTranslate'

interface Props {
  send: Action
  call: Omit<Action, 'label'>
}

/** The footer's two buttons: the SMS in red, and Call beside it. */
export function HelpActions({send, call}: Props): ReactElement {
  const t = useTranslate()
  return (
    <Inline wrap align="stretch">
      <Button {...send} icon="message-text-outline" tone="danger" style={{flexGrow: 3}} />
      <Button {...call} label={t('help.call')} icon="phone" look="outlined" style={{flexGrow: 1}} />
    </Inline>
  )
}
