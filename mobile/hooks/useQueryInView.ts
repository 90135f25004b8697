import {useFocusEffect} from '@react-navigation/native'
import {MINUTE_MS} from '@roadside/core/calendar'
import {
  QueryObserver,
  type QueryObserverOptions,
  type QueryObserverResult,
} from '@tanstack/react-query'
import {useCallback, useMemo, useState} from 'react'

import {queryClient} from '@/lib/api/queryClient'

type Shown<Data> = Pick<QueryObserverResult<Data>, 'data' | 'dataUpdatedAt' | 'error' | 'refetch'>

const looksTheSame = <Data>(a: Shown<Data>, b: Shown<Data>): boolean =>
  a.data === b.data &&
  a.error === b.error &&
  Math.floor(a.dataUpdatedAt / MINUTE_MS) === Math.floor(b.dataUpdatedAt / MINUTE_MS)

/**
 * A query that is run and followed only while its screen is in view. `useQuery` can do that only
 * by redrawing the screen that was just left, which holds up the next one. `options` must keep
 * their identity between renders, and `dataUpdatedAt` is true to the minute.
 */
export function useQueryInView<Data>(options: QueryObserverOptions<Data>): Shown<Data> {
  const observer = useMemo(() => new QueryObserver(queryClient, options), [options])
  const [drawn, setDrawn] = useState({observer, result: observer.getCurrentResult()})
  useFocusEffect(
    useCallback(() => {
      const draw = (result: QueryObserverResult<Data>): void =>
        setDrawn((last) =>
          last.observer === observer && looksTheSame(last.result, result)
            ? last
            : {observer, result}
        )
      const stop = observer.subscribe(draw)
      observer.updateResult()
      draw(observer.getCurrentResult())
      return stop
    }, [observer])
  )
  return drawn.observer === observer ? drawn.result : observer.getCurrentResult()
}
