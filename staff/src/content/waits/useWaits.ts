import type {ItemEdit, WaitRow} from '@roadside/core/contract/staff/content'
import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query'

import {call} from '../../lib/api'

const queryKey = ['waits']

/** It does not poll: that would keep the session of an unattended desk alive. */
export function useWaits(): UseQueryResult<WaitRow[]> {
  return useQuery({
    queryKey,
    queryFn: () => call<WaitRow[]>('GET', '/waits'),
    refetchOnWindowFocus: true,
  })
}

/** Saves readings and shows their rows as they then are. After a failure it reads all again. */
export function useReportWaits(): (readings: ItemEdit[]) => Promise<void> {
  const queries = useQueryClient()
  return async (readings) => {
    try {
      const saved = await call<WaitRow[]>('PATCH', '/waits', {readings})
      const byId = new Map(saved.map((row) => [row.event.id, row]))
      await queries.cancelQueries({queryKey})
      queries.setQueryData<WaitRow[]>(queryKey, (rows) =>
        rows?.map((row) => byId.get(row.event.id) ?? row)
      )
    } catch (error) {
      await queries.invalidateQueries({queryKey})
      throw error
    }
  }
}
