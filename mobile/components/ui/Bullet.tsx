import type {ReactElement} from 'react'

import type {Ink} from '@/styles/palette'

import {Icon, type IconName} from './Icon'
import {Inline} from './Stack'
import {Text} from './Text'

interface Props {
  text: string
  icon?: IconName
  ink?: Ink
}

export function Bullet({text, icon = 'check', ink = 'good'}: Props): ReactElement {
  return (
    <Inline align="flex-start" gap="md">
      <Icon name={icon} size={20} ink={ink} />
      <Text variant="small" fill>
        {text}
      </Text>
    </Inline>
  )
}
