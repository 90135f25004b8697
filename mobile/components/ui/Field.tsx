import type {ReactElement, ReactNode} from 'react'

import {useRefusalText} from '@/hooks/useRefusalText'

import {Inline, Stack} from './Stack'
import {Text} from './Text'

export interface FieldProps {
  label: string
  /** Stands opposite the label, such as `25/120`. */
  counter?: string
  hint?: string
  /** A refusal from a core schema, or a sentence already in the driver's language. */
  error?: string
}

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  counter,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  const refusalText = useRefusalText()
  return (
    <Stack gap="xs">
      <Inline spread>
        <Text variant="smallStrong" fill>
          {label}
        </Text>
        {counter ? (
          <Text variant="figureSmall" ink="faint">
            {counter}
          </Text>
        ) : null}
      </Inline>
      {children}
      {error ? (
        <Text role="alert" variant="small" ink="danger">
          {refusalText(error)}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" ink="faint">
          {hint}
        </Text>
      ) : null}
    </Stack>
  )
}
