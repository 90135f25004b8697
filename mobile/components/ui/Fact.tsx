import type {ReactElement} from 'react'

import {Inline} from './Stack'
import {Text} from './Text'

interface Props {
  label: string
  /** With no value the line is left out. */
  value: string | null | undefined
  /** Monospaced: plates, prices, coordinates and numbers. */
  figure?: boolean
  testID?: string
}

/** One "label … value" line of a summary card. */
export function Fact({label, value, figure, testID}: Props): ReactElement | null {
  if (!value) return null
  return (
    <Inline spread wrap gap="none" style={{columnGap: 16}}>
      <Text variant="small" ink="soft">
        {label}
      </Text>
      <Text variant={figure ? 'figure' : 'smallStrong'} selectable testID={testID}>
        {value}
      </Text>
    </Inline>
  )
}
