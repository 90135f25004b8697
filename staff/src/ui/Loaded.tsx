import {Alert, Button, Skeleton} from '@mui/material'
import type {ReactElement, ReactNode} from 'react'

import {say} from '../lib/language'

interface Props<Data> {
  query: {data?: Data; error?: Error | null; refetch(): unknown}
  children(data: Data): ReactNode
}

/** A skeleton, then the data. A failure shows with Retry, above any older data. */
export function Loaded<Data>({query, children}: Props<Data>): ReactElement {
  const {data, error} = query
  const retry = (
    <Button size="small" color="inherit" onClick={() => query.refetch()}>
      {say({sr: 'Покушај поново', en: 'Retry'})}
    </Button>
  )
  return (
    <>
      {error && (
        <Alert severity="error" action={retry}>
          {error.message}
        </Alert>
      )}
      {data === undefined
        ? !error && <Skeleton variant="rounded" height={160} animation={false} />
        : children(data)}
    </>
  )
}
