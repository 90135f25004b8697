import {useFocusEffect, useNavigation} from '@react-navigation/native'
import {MINUTE_MS} from '@roadside/core/calendar'
import {
  notifyManager,
  QueryObserver,
  type QueryObserverOptions,
  type QueryState,
} from '@tanstack/react-query'
import {useCallback, useMemo, useState} from 'react'

import {afterFrame} from '@/lib/afterFrame'
import {queryClient} from '@/lib/api/queryClient'

type Shown<Data> = Pick<QueryState<Data>, 'data' | 'dataUpdatedAt' | 'error'>

const looksTheSame = <Data>(a: Shown<Data>, b: Shown<Data>): boolean =>
  a.data === b.data &&
  a.error === b.error &&
  Math.floor(a.dataUpdatedAt / MINUTE_MS) === Math.floor(b.dataUpdatedAt / MINUTE_MS)

/** A query with no data starts afresh once it is followed, so its last failure would only flash. */
function toShow<Data>(observer: QueryObserver<Data>): Shown<Data> {
  const {state} = observer.getCurrentQuery()
  return state.data === undefined && !observer.hasListeners() ? {...state, error: null} : state
}

/**
 * A query that is run and followed only while its screen is in view. `useQuery` can do that only
 * by redrawing the screen that was just left, which holds up the next one. `options` must keep
 * their identity between renders, and `dataUpdatedAt` is true to the minute.
 */
export function useQueryInView<Data>(
  options: QueryObserverOptions<Data>
): Shown<Data> & Pick<QueryObserver<Data>, 'refetch'> {
  const navigation = useNavigation()
  const observer = useMemo(() => new QueryObserver(queryClient, options), [options])
  const newest = toShow(observer)
  const [drawn, setDrawn] = useState({observer, state: newest})
  useFocusEffect(
    useCallback(() => {
      function draw(): void {
        const state = toShow(observer)
        setDrawn((last) =>
          last.observer === observer && looksTheSame(last.state, state) ? last : {observer, state}
        )
      }
      draw()
      // Following it starts a request, which the screen's first frame need not wait for.
      let stop = afterFrame(() => {
        // Later, because another component's first render can be what changed the query.
        stop = observer.subscribe(notifyManager.batchCalls(draw))
        observer.updateResult()
        draw()
      })
      return () => stop()
    }, [observer])
  )
  // A screen that is reopened on another item draws before it hears of the focus, and the list
  // that it last drew may lack that item.
  const isLeft = drawn.observer === observer && !navigation.isFocused()
  const {data, dataUpdatedAt, error} = isLeft ? drawn.state : newest
  return {data, dataUpdatedAt, error, refetch: observer.refetch}
}
