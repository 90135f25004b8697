import type {ReactElement} from 'react'

import {Icon} from './Icon'
import {Inline} from './Stack'
import {Text} from './Text'
import {Touchable} from './Touchable'

interface Props {
  label: string
  checked: boolean
  onChange: (checked: boolean) => void
  testID?: string
}

export function Checkbox({label, checked, onChange, testID}: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      testID={testID}
    >
      <Inline gap="md">
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          ink={checked ? 'brand' : 'soft'}
          size={26}
        />
        <Text variant="small" fill>
          {label}
        </Text>
      </Inline>
    </Touchable>
  )
}
