import type {ReactElement, ReactNode} from 'react'

import {Inline, Stack} from './Stack'
import {Text} from './Text'

interface Props {
  title: string
  /** Stands opposite the title. */
  aside?: ReactNode
  children: ReactNode
}

export function Section({title, aside, children}: Props): ReactElement {
  return (
    <Stack gap="sm">
      <Inline spread wrap>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        {aside}
      </Inline>
      {children}
    </Stack>
  )
}
