import type {ReactElement} from 'react'

import {Icon} from './Icon'
import {Inline} from './Stack'
import {Text} from './Text'
import {Touchable} from './Touchable'

interface Props {
  label: string
  /** What a screen reader says, where several boxes share a label. */
  spokenLabel?: string
  checked: boolean
  onChange: (checked: boolean) => void
  testID?: string
}

export function Checkbox({label, spokenLabel, checked, onChange, testID}: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={spokenLabel}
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
